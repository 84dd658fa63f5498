import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESS_IN_TIMING = { duration: 70 };
const PRESS_OUT_SPRING = { duration: 250, dampingRatio: 0.6 };
const FILL_STYLE = { flexGrow: 1 };

export type ScalingPressableProps = Omit<PressableProps, 'children' | 'style'> &
  Pick<ViewProps, 'children' | 'style'> & {
    /** Layout classes for the Pressable; `className` styles the visible inner view. */
    containerClassName?: string;
  };

/** The base of every control. Reanimated skips the animation when Reduce Motion is enabled. */
export function ScalingPressable({
  children,
  className,
  containerClassName,
  style,
  ...props
}: ScalingPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      className={containerClassName}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_IN_TIMING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_OUT_SPRING))}
      {...props}
    >
      <Animated.View style={[FILL_STYLE, scaleStyle]}>
        <View className={clsx('grow', className)} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
