import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A bottom bar for a screen's primary actions. */
export function ActionBar({ children, onLayout }: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-page" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-content gap-2.5 self-center px-gutter py-3" onLayout={onLayout}>
        {children}
      </View>
    </View>
  );
}
