import type { NetworkMonitor } from '@/device/services';

import type { Account } from './account';
import { subscribeToAppState } from '../app-state';
import { createBackgroundTask } from '../offline/background-task';

const MAX_PROBE_INTERVAL_MS = 10_000;
/** The app returns to the foreground at every stop; a full pull each time would waste bandwidth. */
const MIN_PULL_INTERVAL_MS = 5 * 60_000;

/** Runs the background tasks of `account` at start-up, on reconnect and on foreground. */
export function startSyncScheduler(account: Account, networkMonitor: NetworkMonitor): void {
  const { api, onlineStore, queryClient, signal, favoriteSync, noteSync } = account;
  const { profile } = account.localData;
  let lastPulledAt = -Infinity;
  let hadPro = profile.get().hasPro;

  async function probeServer(): Promise<void> {
    if (!onlineStore.getState()) await api.getConfig();
  }
  const probeTask = createBackgroundTask(probeServer, signal, MAX_PROBE_INTERVAL_MS);

  function runSyncTasks(): void {
    if (!profile.get().hasPro) return;

    if (Math.abs(Date.now() - lastPulledAt) >= MIN_PULL_INTERVAL_MS) {
      lastPulledAt = Date.now();
      void favoriteSync.requestPull();
      void noteSync.requestPull();
    }
    for (const task of [noteSync, favoriteSync, account.uploadQueue, account.mapDownloader]) {
      void task.requestRun();
    }
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  }

  function handleAppStateChange(isForeground: boolean): void {
    if (!isForeground) return;
    void probeTask.requestRun();
    void account.profileSync.requestRun();
    runSyncTasks();
  }

  function handleOnlineChange(isOnline: boolean): void {
    if (isOnline) runSyncTasks();
    else void probeTask.requestRun();
  }

  function handleNetworkChange(isConnected: boolean): void {
    // `isConnected` does not imply reachability, so only a response sets the online state to true.
    if (isConnected) void probeTask.requestRun();
    else onlineStore.setState(false);
  }

  function handleProfileChange(): void {
    const { hasPro } = profile.get();
    if (hasPro && !hadPro) runSyncTasks();
    hadPro = hasPro;
  }

  const subscriptions = [
    subscribeToAppState(handleAppStateChange),
    onlineStore.subscribe(handleOnlineChange),
    networkMonitor.subscribe(handleNetworkChange),
    profile.subscribe(handleProfileChange),
  ];
  signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));

  handleAppStateChange(true);
}
