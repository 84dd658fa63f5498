import { sessionSchema, type Session, type SignInAddress } from '@whichdoor/core/api/auth';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/device/services';
import { openAccount, type Account } from '@/lib/account/account';
import { getInstallation } from '@/lib/account/installation';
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
  const { secureStorage, storage } = services;
  const publicApi = services.connectApi(null);

  return createStore<SessionState>((set) => {
    async function startSession(session: Session): Promise<void> {
      const account = await openAccount(services, session, () => {
        // Local data is retained after a 401, so queued changes sync at the next sign-in.
        set({ hasExpired: true });
        endSession(account).catch(showErrorToast);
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

    return {
      isRestored: false,
      account: null,
      codeRecipient: null,
      hasExpired: false,

      async restoreSession() {
        try {
          // The iOS keychain survives an uninstall, and a new install must not inherit a session.
          const { isFirstRun } = await getInstallation(storage);
          if (isFirstRun) await secureStorage.deleteSession();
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
        await account.api.deleteAccount();
        await endSessionAndDeleteData(account);
      },
    };
  });
}
