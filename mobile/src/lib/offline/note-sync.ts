import type { Note } from '@whichdoor/core/api/notes';

import { processSequentially } from './background-task';
import type { Change } from './collection';
import type { LocalNote } from './schemas';
import { createSyncTask, type SyncContext, type SyncTask } from './sync-task';
import type { ApiClient } from '../api/client';
import { isPermanentError } from '../api/failures';

export interface NoteSync extends SyncTask {
  /** An empty `text` deletes the note. */
  saveNote(propertyId: string, text: string): Promise<void>;
}

interface PushResult {
  serverNote: LocalNote | undefined;
  conflictReason: string | null;
}

function toLocalNote({ text, updatedAt }: Note): LocalNote {
  return { text, updatedAt: Date.parse(updatedAt), dirtySince: null };
}

function getConflictReason(sentText: string, serverNote: Note): string | null {
  if (serverNote.text === sentText) return null;
  return serverNote.deleted
    ? 'This note was deleted on another phone after you edited it.'
    : 'A newer version of this note was saved on another phone.';
}

async function sendNote(
  api: ApiClient,
  id: string,
  text: string,
  timestamp: number,
): Promise<PushResult> {
  const updatedAt = new Date(timestamp).toISOString();
  try {
    const note = await (text
      ? api.putNote(id, { text, updatedAt })
      : api.deleteNote(id, updatedAt));
    return { serverNote: toLocalNote(note), conflictReason: getConflictReason(text, note) };
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    return { serverNote: undefined, conflictReason: text ? error.message : null };
  }
}

async function pushNote(context: SyncContext, id: string): Promise<void> {
  const { notes, noteConflicts, profile } = context.localData;
  await notes.flushWrites();
  const note = notes.get(id);
  if (!note || note.dirtySince === null) return;
  const { text, updatedAt, dirtySince } = note;

  // The device clock may have changed before or after the edit. The later of the timestamps under
  // the offset at edit time and under the current offset preserves a fresh edit in both cases.
  function getEditTime(): number {
    // The clock was set back after the edit, so the current offset would date it in the future.
    if (dirtySince > Date.now()) return updatedAt;
    return Math.max(updatedAt, dirtySince + profile.get().clockOffsetMs);
  }
  const sentEditTime = getEditTime();
  const { serverNote, conflictReason } = await sendNote(context.api, id, text, sentEditTime);

  // The response itself can correct `clockOffsetMs`, which invalidates the conflict.
  if (conflictReason && getEditTime() > sentEditTime) return pushNote(context, id);

  const isSuperseded = (): boolean => notes.get(id) !== note;
  if (conflictReason && !isSuperseded()) {
    await noteConflicts.set(id, { text, reason: conflictReason });
  }
  if (!isSuperseded()) await notes.applyChanges([[id, serverNote]]);
}

export function createNoteSync(context: SyncContext): NoteSync {
  const { api, localData, getServerTime, signal } = context;
  const { notes } = localData;
  const isDirty = (id: string): boolean => Boolean(notes.get(id)?.dirtySince);

  function pushChanges(): Promise<void> {
    const dirtyEntries = notes.entries().filter(([id]) => isDirty(id));
    return processSequentially(dirtyEntries, signal, ([id]) => pushNote(context, id));
  }

  async function pullChanges(): Promise<void> {
    const { items } = await api.listNotes();
    const changes = items
      .filter((note) => !isDirty(note.propertyId))
      .map((note): Change<LocalNote> => [note.propertyId, toLocalNote(note)]);
    await notes.applyChanges(changes);
  }

  const task = createSyncTask(pushChanges, pullChanges, signal);

  return {
    ...task,
    async saveNote(id, text) {
      // An edit must be newer than the version it is based on, regardless of clock skew.
      const updatedAt = Math.max(getServerTime(), (notes.get(id)?.updatedAt ?? 0) + 1);
      await notes.set(id, { text, updatedAt, dirtySince: Date.now() });
      void task.requestRun();
    },
  };
}
