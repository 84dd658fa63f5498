import { AppState } from 'react-native';

/** Returns the unsubscribe function. The iOS `inactive` state (app switcher) is not foreground. */
export function subscribeToAppState(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
