import type { Property } from '@whichdoor/core/api/properties';
import type { Resident, ResidentLookup } from '@whichdoor/core/api/residents';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/failures';
import { subscribeToAppState } from '@/lib/app-state';

const PROFILE_TTL_MS = 30 * 60_000;

export type LookupResult =
  | { status: 'idle' | 'pending' | 'not_found' }
  | { status: 'found'; resident: Resident }
  | { status: 'error'; error: unknown };

export type LookupQuota = Omit<ResidentLookup, 'resident'>;

interface LookupState {
  resId: string;
  result: LookupResult;
  quota: LookupQuota | null;
  setResId(resId: string): void;
  submitLookup(): Promise<Resident | null>;
  /** Replaces the displayed resident's property if it has the same id as `property`. */
  updateProperty(property: Property): void;
}

export type LookupStore = StoreApi<LookupState>;

/** The only holder of a resident profile: in memory, for at most `PROFILE_TTL_MS`. */
export function createLookupStore(api: ApiClient, signal: AbortSignal): LookupStore {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let expiresAt = Infinity;

  const store = createStore<LookupState>((set, get) => ({
    resId: '',
    result: { status: 'idle' },
    quota: null,

    setResId(resId) {
      // `result` is reset so that a profile is never displayed under a different `resId`.
      if (resId !== get().resId) set({ resId, result: { status: 'idle' } });
    },

    updateProperty(property) {
      const { result } = get();
      if (result.status !== 'found' || result.resident.propertyId !== property.id) return;
      set({ result: { ...result, resident: { ...result.resident, property } } });
    },

    async submitLookup() {
      const pendingResult: LookupResult = { status: 'pending' };
      function setResultIfCurrent(result: LookupResult): void {
        if (get().result === pendingResult) set({ result });
      }

      set({ result: pendingResult });
      scheduleExpiry();
      try {
        const { resident, ...quota } = await api.lookUpResident(get().resId);
        set({ quota });
        setResultIfCurrent(resident ? { status: 'found', resident } : { status: 'not_found' });
        return resident;
      } catch (error) {
        if (hasErrorCode(error, 'lookup_limit')) {
          set({ quota: { lookupsLeft: 0, nextLookupAt: error.retryAt?.toISOString() ?? null } });
        }
        setResultIfCurrent({ status: 'error', error });
        return null;
      }
    },
  }));

  function resetStore(): void {
    clearTimeout(expiryTimer);
    expiresAt = Infinity;
    store.setState(store.getInitialState());
  }

  function scheduleExpiry(): void {
    clearTimeout(expiryTimer);
    expiresAt = Date.now() + PROFILE_TTL_MS;
    expiryTimer = setTimeout(resetStore, PROFILE_TTL_MS);
  }

  // Timers are suspended in the background, so `expiresAt` is also checked on foreground.
  const unsubscribe = subscribeToAppState(() => {
    if (Date.now() >= expiresAt) resetStore();
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    resetStore();
  });

  return store;
}
