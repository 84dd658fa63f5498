import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type MouseWheelEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampCamera,
  createCameraLayout,
  focusCamera,
  getVisibleCenter,
  isZoomedIn,
  rotateCamera,
  unprojectPoint,
  zoomCamera,
} from '@/lib/map/camera';
import type { Point, Size } from '@/lib/map/geometry';

import { CameraContext, useAnimatedCamera } from './useAnimatedCamera';
import { useCameraGestures } from './useCameraGestures';

const WHEEL_DELTA_PER_DOUBLING = 300;

export interface ZoomableViewHandle {
  zoomBy(factor: number): void;
  rotateClockwise(): void;
}

export interface ZoomableViewProps extends PropsWithChildren {
  ref?: Ref<ZoomableViewHandle>;
  imageSize: Size;
  viewport: Size;
  bottomInset?: number;
  /** The camera animates to this image point whenever it changes. */
  focusPoint?: Point;
  focusLongEdge?: number;
  /** `MapAnchor` elements. They follow the image but are not scaled or rotated. */
  overlay?: ReactNode;
  onZoomChange?: (isZoomed: boolean) => void;
  onImageTap?: (imagePoint: Point) => void;
}

export function ZoomableView({
  ref,
  imageSize,
  viewport,
  bottomInset,
  focusPoint,
  focusLongEdge,
  overlay,
  onZoomChange,
  onImageTap,
  children,
}: ZoomableViewProps): ReactNode {
  const { width, height } = imageSize;
  const layout = useMemo(
    () => createCameraLayout({ width, height }, viewport, bottomInset),
    [width, height, viewport, bottomInset],
  );
  const camera = useAnimatedCamera(layout);
  const { getCamera, setCamera, animateCamera } = camera;
  const { x, y, scale, rotation } = camera.values;
  const [isZoomed, setIsZoomed] = useState(false);

  function handleZoomChange(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed);
    onZoomChange?.(isNowZoomed);
  }

  function handleTap(viewportPoint: Point): void {
    const point = unprojectPoint(layout, getCamera(), viewportPoint);
    const isOnImage = point.x >= 0 && point.x <= 1 && point.y >= 0 && point.y <= 1;
    if (isOnImage) onImageTap?.(point);
  }

  function handleWheel({ deltaY, pageX, pageY }: MouseWheelEvent): void {
    const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
    setCamera(zoomCamera(layout, getCamera(), factor, { x: pageX, y: pageY }));
  }

  const gesture = useCameraGestures(camera, {
    isPanEnabled: isZoomed,
    onTap: onImageTap && handleTap,
  });

  useAnimatedReaction(
    () => isZoomedIn(layout, { ...getCamera(), scale: scale.get() }),
    (isNowZoomed, wasZoomed) => {
      if (isNowZoomed !== wasZoomed) scheduleOnRN(handleZoomChange, isNowZoomed);
    },
  );

  useImperativeHandle(
    ref,
    () => ({
      zoomBy(factor) {
        animateCamera(zoomCamera(layout, getCamera(), factor, getVisibleCenter(layout)));
      },
      rotateClockwise: () => animateCamera(rotateCamera(layout, getCamera())),
    }),
    [layout, getCamera, animateCamera],
  );

  const focusX = focusPoint?.x;
  const focusY = focusPoint?.y;
  useEffect(() => {
    if (focusX === undefined || focusY === undefined) {
      animateCamera(clampCamera(layout, getCamera()));
    } else {
      animateCamera(focusCamera(layout, getCamera(), { x: focusX, y: focusY }, focusLongEdge));
    }
  }, [focusX, focusY, focusLongEdge, layout, getCamera, animateCamera]);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() },
      { rotate: `${rotation.get()}deg` },
    ],
  }));

  return (
    <View className="overflow-hidden" style={viewport} onWheel={handleWheel}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.gestureArea}>
          <Animated.View
            testID="zoomable-content"
            style={[styles.content, layout.content, transformStyle]}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <CameraContext value={camera}>{overlay}</CameraContext>
    </View>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { pointerEvents: 'none' },
});
