import { sessionSchema, type Session, type SignInAddress } from '@whichdoor/core/api/auth';
import { ApiError } from '@whichdoor/core/api/errors';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/device/services';
import { openAccount, type Account } from '@/lib/account/account';
import { clearSessionOnFirstRun } from '@/lib/account/installation';
import { startSyncScheduler } from '@/lib/account/sync-scheduler';
import { parseStoredJson } from '@/lib/offline/parse-stored-json';

import { hideToast, showErrorToast } from './toast';

export interface SessionState {
  isRestored: boolean;
  account: Account | null;
  /** The recipient of the last sign-in code. */
  codeRecipient: SignInAddress | null;
  /** True when the session ended with a 401 rather than a sign-out. */
  hasExpired: boolean;
  restoreSession(): Promise<void>;
  requestCode(address: SignInAddress): Promise<void>;
  signIn(address: SignInAddress, code: string): Promise<void>;
  signOut(account: Account): Promise<void>;
  deleteAccount(account: Account): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  const { secureStorage } = services;
  const publicApi = services.connectApi(null);
  let accountPendingDeletion: Account | null = null;

  return createStore<SessionState>((set) => {
    async function startSession(session: Session): Promise<void> {
      const account = await openAccount(services, session, () => {
        handleUnauthorized(account).catch(showErrorToast);
      });
      startSyncScheduler(account, services.networkMonitor);
      set({ account, codeRecipient: null, hasExpired: false });
    }

    async function endSession(account: Account): Promise<void> {
      account.close();
      hideToast();
      set({ account: null });
      await secureStorage.deleteSession();
    }

    async function endSessionAndDeleteData(account: Account): Promise<void> {
      await endSession(account);
      await Promise.all([account.localData.deleteAll(), Image.clearDiskCache()]);
    }

    function handleUnauthorized(account: Account): Promise<void> {
      // When the response to a deletion is lost, a later 401 is its only confirmation.
      if (account === accountPendingDeletion) return endSessionAndDeleteData(account);

      // Local data is retained, so that queued changes sync at the next sign-in.
      set({ hasExpired: true });
      return endSession(account);
    }

    return {
      isRestored: false,
      account: null,
      codeRecipient: null,
      hasExpired: false,

      async restoreSession() {
        try {
          await clearSessionOnFirstRun(services);
          const session = parseStoredJson(sessionSchema, await secureStorage.readSession());
          if (session) await startSession(session);
        } finally {
          set({ isRestored: true });
        }
      },

      async requestCode(address) {
        await publicApi.requestCode(address);
        set({ codeRecipient: address });
      },

      async signIn(address, code) {
        const session = await publicApi.signIn(address, code);
        await secureStorage.writeSession(JSON.stringify(session));
        await startSession(session);
      },

      signOut(account) {
        // Sign-out must work offline, where the token is left to expire instead of being revoked.
        account.api.signOut().catch(() => undefined);
        return endSessionAndDeleteData(account);
      },

      async deleteAccount(account) {
        accountPendingDeletion = account;
        try {
          await account.api.deleteAccount();
        } catch (error) {
          if (error instanceof ApiError) accountPendingDeletion = null;
          throw error;
        }
        await endSessionAndDeleteData(account);
      },
    };
  });
}
