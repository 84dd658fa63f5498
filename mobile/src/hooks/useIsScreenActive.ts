import { useIsFocused, useNavigation } from 'expo-router';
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
  // Listeners are used instead of `useIsScreenActive`, which re-renders the screen on every blur.
  const navigation = useNavigation();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    let wasActive = false;
    function updateActiveState(isActive: boolean): void {
      if (isActive && !wasActive) runCallback();
      wasActive = isActive;
    }

    updateActiveState(navigation.isFocused());
    const unsubscribeFunctions = [
      navigation.addListener('focus', () => updateActiveState(true)),
      navigation.addListener('blur', () => updateActiveState(false)),
      subscribeToAppState((isForeground) =>
        updateActiveState(isForeground && navigation.isFocused()),
      ),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigation]);
}
