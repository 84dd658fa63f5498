import { useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Records } from '@/lib/offline/collection';
import type { SingleRecord } from '@/lib/offline/single-record';

interface ObservableRecords<Value> {
  store: StoreApi<Records<Value>>;
}

export function useRecords<Value>({ store }: ObservableRecords<Value>): Records<Value> {
  return useStore(store);
}

export function useRecord<Value>(
  { store }: ObservableRecords<Value>,
  id: string,
): Value | undefined {
  return useStore(store, (records) => records.get(id));
}

export function useSingleRecord<Value>(record: SingleRecord<Value>): Value {
  return useSyncExternalStore(record.subscribe, record.get);
}
