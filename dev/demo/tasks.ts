/**
 * Image encoding shares libuv's four threads with the DNS lookup of each new database connection.
 * Unbounded, it delays connections past the pool's timeout on a loaded machine.
 */
export const MAX_CONCURRENT_TASKS = 3;

/** Rejects only after every running task has settled, so that the caller can close the pool. */
export async function runTasks(tasks: (() => Promise<void>)[]): Promise<void> {
  const queue = [...tasks];

  async function runWorker(): Promise<void> {
    for (let task = queue.shift(); task; task = queue.shift()) await task();
  }

  const workers = Array.from({ length: MAX_CONCURRENT_TASKS }, runWorker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
