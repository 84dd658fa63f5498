import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlements } from '@/device/services';

import { createBackgroundTask, type BackgroundTask } from '../offline/background-task';
import type { SyncContext } from '../offline/sync-task';

/** Refreshes the stored role, Pro status and support address. */
export interface ProfileSync extends BackgroundTask {
  /** Holds the error of the last entitlement check, or null if it succeeded. */
  entitlementErrorStore: StoreApi<unknown>;
}

export function createProfileSync(
  { api, localData, signal }: SyncContext,
  entitlements: Entitlements,
): ProfileSync {
  const entitlementErrorStore = createStore<unknown>(() => null);

  // A failed check leaves `hasPro` unchanged, so an outage never locks out a Pro user.
  async function refreshEntitlement(): Promise<void> {
    try {
      await localData.profile.update({ hasPro: await entitlements.isProActive(api) });
      entitlementErrorStore.setState(null, true);
    } catch (error) {
      entitlementErrorStore.setState(error, true);
      throw error;
    }
  }

  async function refreshUser(): Promise<void> {
    const [user, { supportEmail }] = await Promise.all([api.getAccount(), api.getConfig()]);
    await localData.profile.update({ user, supportEmail });
  }

  async function refreshProfile(): Promise<void> {
    await Promise.all([refreshEntitlement(), refreshUser()]);
  }

  return { ...createBackgroundTask(refreshProfile, signal), entitlementErrorStore };
}
