import { UnreachableError } from '../api/failures';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Serialized work with exponential back-off. Tasks are independent: an upload never blocks a note. */
export interface BackgroundTask {
  /** Runs the task now, or once more after the current run. Never rejects. */
  requestRun(): Promise<void>;
}

export function createBackgroundTask(
  runTask: () => Promise<void>,
  signal: AbortSignal,
  maxRetryDelayMs = MAX_RETRY_DELAY_MS,
): BackgroundTask {
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function scheduleRetry(): void {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, maxRetryDelayMs);
    failureCount += 1;
    if (!signal.aborted) retryTimer = setTimeout(requestRun, delayMs);
  }

  async function runUntilIdle(): Promise<void> {
    while (isRunRequested && !signal.aborted) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      try {
        await runTask();
        failureCount = 0;
      } catch {
        scheduleRetry();
      }
    }
    currentRun = null;
  }

  function requestRun(): Promise<void> {
    isRunRequested = true;
    currentRun ??= Promise.resolve().then(runUntilIdle);
    return currentRun;
  }

  return { requestRun };
}

/**
 * Processes `items` in order. A failed item does not block the rest; its error is rethrown at the
 * end so that the task retries. An `UnreachableError` stops the loop immediately.
 */
export async function processSequentially<Item>(
  items: Item[],
  signal: AbortSignal,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    if (signal.aborted) return;
    try {
      await processItem(item);
    } catch (error) {
      if (error instanceof UnreachableError) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
