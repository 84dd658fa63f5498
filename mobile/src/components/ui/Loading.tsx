import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { usePalette } from '@/theme/palette';

import { Card } from './Card';

const REPEAT_INDEFINITELY = -1;

export function Spinner(): ReactNode {
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label="Loading" size="large" color={usePalette().accent} />
    </View>
  );
}

export function CardSkeletons({ count = 4 }: { count?: number }): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), REPEAT_INDEFINITELY, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="mb-3 flex-row items-center gap-3 p-2.5">
          <View className="h-[76px] w-[76px] rounded-control bg-fill" />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-3/4 rounded-full bg-fill" />
            <View className="h-3 w-5/6 rounded-full bg-fill" />
            <View className="h-4 w-2/5 rounded-full bg-fill" />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}
