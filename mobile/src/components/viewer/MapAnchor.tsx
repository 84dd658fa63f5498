import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { projectPoint } from '@/lib/map/camera';
import type { Point } from '@/lib/map/geometry';

import { useCameraContext } from './useAnimatedCamera';

/** Mirrors an image point in a shared value, which a gesture can move without a React render. */
export function useAnchorPoint({ x, y }: Point): SharedValue<Point> {
  const point = useSharedValue({ x, y });
  useEffect(() => point.set({ x, y }), [point, x, y]);
  return point;
}

interface MapAnchorProps extends PropsWithChildren {
  point: SharedValue<Point>;
  /** The width and height of the box in which `children` are centred. */
  size: number;
  isInteractive?: boolean;
}

/** Centres `children` on an image `point` of the enclosing ZoomableView. */
export function MapAnchor({
  point,
  size,
  isInteractive = false,
  children,
}: MapAnchorProps): ReactNode {
  const { layout, values } = useCameraContext();
  const { x, y, scale, rotation } = values;

  const positionStyle = useAnimatedStyle(() => {
    const camera = { x: x.get(), y: y.get(), scale: scale.get(), rotation: rotation.get() };
    const position = projectPoint(layout, camera, point.get());
    return { transform: [{ translateX: position.x }, { translateY: position.y }] };
  });

  const boxStyle: ViewStyle = {
    position: 'absolute',
    left: -size / 2,
    top: -size / 2,
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: isInteractive ? 'auto' : 'none',
  };
  return <Animated.View style={[boxStyle, positionStyle]}>{children}</Animated.View>;
}
