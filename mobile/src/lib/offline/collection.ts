import { dequal } from 'dequal';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/services';

import { parseStoredJson } from './parse-stored-json';
import { UserFacingError } from '../api/failures';

const WRITE_ERROR_MESSAGE = "Couldn't save on this phone. Free up some space and try again.";

export type Records<Value> = ReadonlyMap<string, Value>;

/** An undefined `value` deletes the record. */
export type Change<Value> = readonly [id: string, value: Value | undefined];

/** An observable in-memory map, persisted with one storage key per record. */
export interface Collection<Value> {
  store: StoreApi<Records<Value>>;
  get(id: string): Value | undefined;
  set(id: string, value: Value): Promise<void>;
  delete(id: string): Promise<void>;
  entries(): [string, Value][];
  /** Updates `store` optimistically. A failed write is rolled back and rejects. */
  applyChanges(changes: Change<Value>[]): Promise<void>;
  /** Resolves when every earlier change has been persisted or rolled back. */
  flushWrites(): Promise<void>;
}

export function mergeChanges<Value>(
  records: Records<Value>,
  changes: Change<Value>[],
): Records<Value> {
  const merged = new Map(records);
  for (const [id, value] of changes) {
    if (value === undefined) merged.delete(id);
    else merged.set(id, value);
  }
  return merged;
}

interface CollectionOptions<Value> {
  storage: KeyValueStorage;
  keyPrefix: string;
  schema: z.ZodType<Value>;
  /** Writes are ignored after `signal` aborts, so a late response cannot undo a sign-out. */
  signal: AbortSignal;
}

async function loadRecords<Value>({
  storage,
  keyPrefix,
  schema,
}: CollectionOptions<Value>): Promise<Records<Value>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  const changes = entries.map(([key, json]): Change<Value> => [
    key.slice(keyPrefix.length),
    parseStoredJson(schema, json),
  ]);
  return mergeChanges(new Map<string, Value>(), changes);
}

async function writeChanges<Value>(
  { storage, keyPrefix }: CollectionOptions<Value>,
  changes: Change<Value>[],
): Promise<void> {
  const upserts = changes.filter(([, value]) => value !== undefined);
  const deletions = changes.filter(([, value]) => value === undefined);
  if (upserts.length > 0) {
    await storage.multiSet(upserts.map(([id, value]) => [keyPrefix + id, JSON.stringify(value)]));
  }
  if (deletions.length > 0) await storage.multiRemove(deletions.map(([id]) => keyPrefix + id));
}

export async function openCollection<Value>(
  options: CollectionOptions<Value>,
): Promise<Collection<Value>> {
  let persistedRecords = await loadRecords(options);
  let writeQueue = Promise.resolve();
  const store = createStore(() => persistedRecords);
  const getRecord = (id: string): Value | undefined => store.getState().get(id);
  const pendingBatches = new Set<Change<Value>[]>();
  const listPendingChanges = (): Change<Value>[] => [...pendingBatches].flat();

  async function persistOrRollBack(changes: Change<Value>[]): Promise<void> {
    try {
      await writeChanges(options, changes).finally(() => pendingBatches.delete(changes));
      persistedRecords = mergeChanges(persistedRecords, changes);
    } catch (cause) {
      store.setState(mergeChanges(persistedRecords, listPendingChanges()), true);
      throw new UserFacingError(WRITE_ERROR_MESSAGE, { cause });
    }
  }

  function omitPersistedChanges(changes: Change<Value>[]): Change<Value>[] {
    // A pending write can still fail, so an equal value for its id must be written too.
    const pendingIds = new Set(listPendingChanges().map(([id]) => id));
    return changes.filter(([id, value]) => pendingIds.has(id) || !dequal(getRecord(id), value));
  }

  async function applyChanges(requestedChanges: Change<Value>[]): Promise<void> {
    const changes = omitPersistedChanges(requestedChanges);
    if (options.signal.aborted || changes.length === 0) return;
    pendingBatches.add(changes);
    const write = writeQueue.then(() => persistOrRollBack(changes));
    writeQueue = write.catch(() => undefined);
    store.setState((records) => mergeChanges(records, changes), true);
    await write;
  }

  return {
    store,
    get: getRecord,
    set: (id, value) => applyChanges([[id, value]]),
    delete: (id) => applyChanges([[id, undefined]]),
    entries: () => [...store.getState()],
    applyChanges,
    flushWrites: () => writeQueue,
  };
}
