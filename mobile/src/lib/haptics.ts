import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerHaptic(): void {
  // impactAsync rejects on a device without a haptic engine, which needs no handling.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
