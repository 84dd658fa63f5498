import { advanceTime, SECOND } from '@whichdoor/test/app/time';
import { HOUR } from '@whichdoor/test/support/clock';

import { createBackgroundTask } from './background-task';

let controller;
let runTask;
let task;

beforeEach(() => {
  controller = new AbortController();
  runTask = jest.fn().mockRejectedValue(new Error('failed'));
  task = createBackgroundTask(runTask, controller.signal);
});

async function measureRetryDelaySeconds() {
  const startTime = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return (Date.now() - startTime) / SECOND;
}

test('the retry delay doubles from two seconds up to five minutes', async () => {
  await task.requestRun();

  const delays = [];
  while (delays.length < 10) delays.push(await measureRetryDelaySeconds());

  expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a success resets the retry delay', async () => {
  await task.requestRun();
  await advanceTime(HOUR);
  runTask.mockResolvedValueOnce();
  await task.requestRun();

  await task.requestRun();

  expect(await measureRetryDelaySeconds()).toBe(2);
});

test('requests made during a run cause one more run', async () => {
  runTask.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2 * SECOND)));
  task.requestRun();
  await advanceTime(SECOND);

  task.requestRun();
  task.requestRun();
  await advanceTime(HOUR);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('an aborted task is not retried', async () => {
  await task.requestRun();

  controller.abort();
  await advanceTime(HOUR);

  expect(runTask).toHaveBeenCalledTimes(1);
});
