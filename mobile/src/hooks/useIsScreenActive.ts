import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { subscribeToAppState } from '@/lib/app-state';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => subscribeToAppState(setIsForeground), []);
  return isFocused && isForeground;
}

/** Calls `callback` each time the screen gains focus or the app returns to the foreground. */
export function useOnScreenActive(callback: () => unknown): void {
  const isActive = useIsScreenActive();
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (isActive) runCallback();
  }, [isActive]);
}
