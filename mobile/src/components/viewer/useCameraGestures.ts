import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPanRanges, isZoomedIn, panCamera, zoomCamera } from '@/lib/map/camera';
import type { Point } from '@/lib/map/geometry';

import type { AnimatedCamera } from './useAnimatedCamera';

const DOUBLE_TAP_ZOOM_FACTOR = 3;
const MAX_TAP_DISTANCE = 16;

interface GestureOptions {
  /** While false, horizontal swipes are left to the parent carousel. */
  isPanEnabled: boolean;
  /** Receives viewport coordinates. It replaces double-tap zoom, so that a tap has no delay. */
  onTap?: (viewportPoint: Point) => void;
}

export function useCameraGestures(
  { layout, values, getCamera, setCamera, animateCamera }: AnimatedCamera,
  { isPanEnabled, onTap }: GestureOptions,
): ComposedGesture {
  const previousFocalPoint = useSharedValue<Point | null>(null);

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(() => previousFocalPoint.set(null))
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // The focal point jumps to the remaining pointer when one is lifted.
      if (numberOfPointers < 2) return previousFocalPoint.set(null);
      const focalPoint = { x: focalX, y: focalY };
      const previous = previousFocalPoint.get() ?? focalPoint;
      const zoomed = zoomCamera(layout, getCamera(), scaleChange, previous);
      setCamera(panCamera(layout, zoomed, { x: focalX - previous.x, y: focalY - previous.y }));
      previousFocalPoint.set(focalPoint);
    });

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isPanEnabled)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      setCamera(panCamera(layout, getCamera(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }, isSuccessful) => {
      if (!isSuccessful) return;
      const ranges = getPanRanges(layout, getCamera());
      values.x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
      values.y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
    });

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .numberOfTaps(onTap ? 1 : 2)
    .maxDistance(onTap ? MAX_TAP_DISTANCE : 3 * MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      if (!isSuccessful) return;
      if (onTap) return scheduleOnRN(onTap, { x, y });
      const factor = isZoomedIn(layout, getCamera()) ? 0 : DOUBLE_TAP_ZOOM_FACTOR;
      animateCamera(zoomCamera(layout, getCamera(), factor, { x, y }));
    });

  return Gesture.Race(tap, Gesture.Simultaneous(pinch, pan));
}
