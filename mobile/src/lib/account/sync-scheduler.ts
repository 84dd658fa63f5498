import type { NetworkMonitor } from '@/device/services';

import type { Account } from './account';
import { UnreachableError } from '../api/failures';
import { subscribeToAppState } from '../app-state';
import { createBackgroundTask } from '../offline/background-task';

const MAX_PROBE_INTERVAL_MS = 10_000;
/** The app returns to the foreground at every stop; a full pull each time would waste bandwidth. */
const MIN_PULL_INTERVAL_MS = 5 * 60_000;
const MIN_RESUME_INTERVAL_MS = 60_000;

/** Also true when the device clock was set back by `durationMs`. */
function hasElapsed(durationMs: number, startTime: number): boolean {
  return Math.abs(Date.now() - startTime) >= durationMs;
}

/** Runs the background tasks of `account` at start-up, on reconnect and on foreground. */
export function startSyncScheduler(account: Account, networkMonitor: NetworkMonitor): void {
  const { api, onlineStore, queryClient, signal, favoriteSync, noteSync } = account;
  const { profile } = account.localData;
  let lastPulledAt = -Infinity;
  let lastResumedAt = -Infinity;
  let isOutageConfirmed = false;
  let hadPro = profile.get().hasPro;

  async function probeServer(): Promise<void> {
    if (onlineStore.getState()) return;
    try {
      await api.getConfig();
    } catch (error) {
      isOutageConfirmed = error instanceof UnreachableError;
      throw error;
    }
  }
  const probeTask = createBackgroundTask(probeServer, signal, MAX_PROBE_INTERVAL_MS);

  function runSyncTasks(): void {
    if (!profile.get().hasPro) return;

    if (hasElapsed(MIN_PULL_INTERVAL_MS, lastPulledAt)) {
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

  // One request can fail repeatedly while every probe succeeds, such as an upload that a proxy
  // drops. Resuming after each of those probes would bypass that task's back-off.
  function resumeSyncTasks(): void {
    if (!isOutageConfirmed && !hasElapsed(MIN_RESUME_INTERVAL_MS, lastResumedAt)) return;
    isOutageConfirmed = false;
    lastResumedAt = Date.now();
    runSyncTasks();
  }

  function handleOnlineChange(isOnline: boolean): void {
    if (isOnline) resumeSyncTasks();
    else void probeTask.requestRun();
  }

  function handleNetworkChange(isConnected: boolean): void {
    // `isConnected` does not imply reachability, so only a response sets the online state to true.
    if (isConnected) {
      void probeTask.requestRun();
    } else {
      isOutageConfirmed = true;
      onlineStore.setState(false);
    }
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
