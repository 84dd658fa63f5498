import type { Property } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { RoundButton, Text } from '@/components/ui';
import { goBack } from '@/lib/navigation';

export const DETAIL_HEADER_HEIGHT = 68;
const FADE_IN_SCROLL_RANGE = [20, 100];

/** Floating buttons over the map. A title bar fades in behind them as `scrollOffset` grows. */
export function DetailHeader({
  property,
  scrollOffset,
}: {
  property: Property;
  scrollOffset: SharedValue<number>;
}): ReactNode {
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_IN_SCROLL_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View
      className="absolute inset-x-0 top-0 z-10 flex-row items-center justify-between px-4"
      style={{ height: top + DETAIL_HEADER_HEIGHT, paddingTop: top }}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View
          className="flex-1 justify-center border-b border-border bg-page px-[76px]"
          style={{ paddingTop: top }}
        >
          <Text variant="strong" numberOfLines={1} className="text-center">
            {property.name}
          </Text>
        </View>
      </Animated.View>
      <RoundButton isFloating icon="chevron-back" label="Back" onPress={() => goBack()} />
      {property.status === 'active' && <FavoriteButton property={property} />}
    </View>
  );
}
