interface AbortTimeout {
  signal: AbortSignal;
  restartTimer(): void;
  clearTimer(): void;
}

/** Returns a signal that aborts after `durationMs`, or when `parentSignal` aborts. */
export function startAbortTimeout(durationMs: number, parentSignal?: AbortSignal): AbortTimeout {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, durationMs);
  if (parentSignal?.aborted) abortRequest();
  parentSignal?.addEventListener('abort', abortRequest);

  return {
    signal: controller.signal,
    restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, durationMs);
    },
    clearTimer() {
      clearTimeout(timer);
      parentSignal?.removeEventListener('abort', abortRequest);
    },
  };
}
