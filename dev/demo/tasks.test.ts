import { setImmediate } from 'node:timers/promises';

import { expect, it, vi } from 'vitest';

import { MAX_CONCURRENT_TASKS, runTasks } from './tasks';

it('limits the number of concurrent tasks', async () => {
  let runningCount = 0;
  let maxRunningCount = 0;
  async function trackConcurrency() {
    runningCount += 1;
    maxRunningCount = Math.max(maxRunningCount, runningCount);
    await setImmediate();
    runningCount -= 1;
  }

  await runTasks(Array(20).fill(trackConcurrency));

  expect(maxRunningCount).toBe(MAX_CONCURRENT_TASKS);
});

it('rejects only after the running tasks have settled', async () => {
  const failingTask = vi.fn().mockRejectedValue(new Error('ENOSPC'));
  const slowTask = vi.fn(() => setImmediate());

  await expect(runTasks([failingTask, slowTask])).rejects.toThrow('ENOSPC');

  expect(slowTask).toHaveResolved();
});
