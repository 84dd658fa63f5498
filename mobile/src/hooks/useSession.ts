import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SessionState, SessionStore } from '@/store/session';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession(): SessionState {
  const store = use(SessionContext);
  if (!store) throw new Error('useSession requires a SessionContext provider.');
  return useStore(store);
}
