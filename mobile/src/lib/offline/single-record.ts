import type { Collection } from './collection';

const RECORD_ID = 'value';

export interface SingleRecord<Value> {
  get(): Value;
  update(changes: Partial<Value>): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export function createSingleRecord<Value>(
  collection: Collection<Value>,
  defaultValue: NoInfer<Value>,
): SingleRecord<Value> {
  const getValue = (): Value => collection.get(RECORD_ID) ?? defaultValue;
  return {
    get: getValue,
    update: (changes) => collection.set(RECORD_ID, { ...getValue(), ...changes }),
    subscribe: collection.store.subscribe,
  };
}
