import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/lib/account/account';
import type { Profile } from '@/lib/offline/schemas';
import type { LocationState } from '@/store/location';

import { useSingleRecord } from './useLocalData';
import { useNow } from './useNow';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider.');
  return account;
}

export function useProfile(): Profile {
  return useSingleRecord(useAccount().localData.profile);
}

export function useIsModerator(): boolean {
  return useProfile().user.role === 'moderator';
}

export function useIsOnline(): boolean {
  return useStore(useAccount().onlineStore);
}

export function useLocation(): LocationState {
  return useStore(useAccount().locationStore);
}

export function useServerTime(): number {
  return useNow() + useProfile().clockOffsetMs;
}
