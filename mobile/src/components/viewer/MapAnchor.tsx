import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { projectPoint } from '@/lib/map/camera';
import type { Point } from '@/lib/map/geometry';

import { useCameraContext } from './useAnimatedCamera';

const ANCHOR_SIZE = 240;

/** Mirrors an image point in a shared value, which a gesture can move without a React render. */
export function useAnchorPoint({ x, y }: Point): SharedValue<Point> {
  const point = useSharedValue({ x, y });
  useEffect(() => point.set({ x, y }), [point, x, y]);
  return point;
}

/** Centres `children` on an image `point` of the enclosing ZoomableView. */
export function MapAnchor({
  point,
  children,
}: PropsWithChildren<{ point: SharedValue<Point> }>): ReactNode {
  const { layout, values } = useCameraContext();
  const { x, y, scale, rotation } = values;

  const positionStyle = useAnimatedStyle(() => {
    const camera = { x: x.get(), y: y.get(), scale: scale.get(), rotation: rotation.get() };
    const position = projectPoint(layout, camera, point.get());
    return { transform: [{ translateX: position.x }, { translateY: position.y }] };
  });

  return <Animated.View style={[styles.anchor, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -ANCHOR_SIZE / 2,
    top: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
