export const SECOND = 1000;

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Runs every pending promise callback without advancing the clock. */
export function flushPromises() {
  return advanceTime(0);
}
