import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Text, TextButton } from '@/components/ui';
import { hideToast, toastStore } from '@/store/toast';
import { DarkPaletteProvider } from '@/theme/palette';
import { GUTTER, SHADOWS } from '@/theme/tokens';

import { useTabBarInset } from './FloatingTabBar';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 6000;

export function ToastHost(): ReactNode {
  const toast = useStore(toastStore);
  const bottom = useTabBarInset();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const pointerEvents = action ? 'auto' : 'none';

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <DarkPaletteProvider>
      <KeyboardStickyView
        style={{ position: 'absolute', bottom, left: GUTTER, right: GUTTER, pointerEvents }}
      >
        <View
          role="status"
          className="min-h-14 w-full max-w-[560px] flex-row items-center gap-2 self-center rounded-card bg-dark-fill pl-4 pr-2"
          style={SHADOWS.floating}
        >
          <Text variant="label" className="flex-1 py-3">
            {message}
          </Text>
          {action && <TextButton label={action.label} onPress={handleActionPress} />}
        </View>
      </KeyboardStickyView>
    </DarkPaletteProvider>
  );
}
