import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Ignored while a previous call is pending, so a double tap executes once. */
  execute(...args: Args): void;
  isPending: boolean;
  error: unknown;
  clearError(): void;
}

export function useAsyncAction<Args extends unknown[]>(
  performAction: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const isPendingRef = useRef(false);

  function execute(...args: Args): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    performAction(...args)
      .catch(setError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { execute, isPending, error, clearError: () => setError(null) };
}
