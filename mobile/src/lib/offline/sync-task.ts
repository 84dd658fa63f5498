import { createBackgroundTask, type BackgroundTask } from './background-task';
import type { LocalData } from './local-data';
import type { ApiClient } from '../api/client';

export interface SyncContext {
  api: ApiClient;
  localData: LocalData;
  /** Device time corrected by the last known offset from the server's clock. */
  getServerTime(): number;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

export interface SyncTask extends BackgroundTask {
  /** Pushes local changes like `requestRun`, then pulls remote changes. */
  requestPull(): Promise<void>;
}

/** Push and pull never overlap, so a pulled list cannot predate a change that was just pushed. */
export function createSyncTask(
  pushChanges: () => Promise<void>,
  pullChanges: () => Promise<void>,
  signal: AbortSignal,
): SyncTask {
  let isPullRequested = false;

  async function pullIfRequested(): Promise<void> {
    if (!isPullRequested) return;
    // Cleared first, so that a `requestPull` during this pull causes another one.
    isPullRequested = false;
    try {
      await pullChanges();
    } catch (error) {
      isPullRequested = true;
      throw error;
    }
  }

  const { requestRun } = createBackgroundTask(() => pushChanges().finally(pullIfRequested), signal);
  return {
    requestRun,
    requestPull() {
      isPullRequested = true;
      return requestRun();
    },
  };
}
