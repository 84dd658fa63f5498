import { createContext, use, useMemo } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { INITIAL_CAMERA, type Camera, type CameraLayout } from '@/lib/map/camera';

const CAMERA_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

/** The camera lives in shared values, so gestures and animations cause no React render. */
export interface AnimatedCamera {
  layout: CameraLayout;
  values: Record<keyof Camera, SharedValue<number>>;
  /** `rotation` is the animation's target, so that the pan ranges are well defined. */
  getCamera(): Camera;
  setCamera(camera: Camera): void;
  animateCamera(camera: Camera): void;
}

export const CameraContext = createContext<AnimatedCamera | null>(null);

export function useCameraContext(): AnimatedCamera {
  const camera = use(CameraContext);
  if (!camera) throw new Error('useCameraContext requires a ZoomableView ancestor.');
  return camera;
}

export function useAnimatedCamera(layout: CameraLayout): AnimatedCamera {
  const x = useSharedValue(INITIAL_CAMERA.x);
  const y = useSharedValue(INITIAL_CAMERA.y);
  const scale = useSharedValue(INITIAL_CAMERA.scale);
  const rotation = useSharedValue(INITIAL_CAMERA.rotation);
  const targetRotation = useSharedValue(INITIAL_CAMERA.rotation);

  return useMemo(() => {
    function getCamera(): Camera {
      'worklet';
      return { x: x.get(), y: y.get(), scale: scale.get(), rotation: targetRotation.get() };
    }

    function setCamera(camera: Camera): void {
      'worklet';
      x.set(camera.x);
      y.set(camera.y);
      scale.set(camera.scale);
    }

    function animateCamera(camera: Camera): void {
      'worklet';
      x.set(withTiming(camera.x, CAMERA_TIMING));
      y.set(withTiming(camera.y, CAMERA_TIMING));
      scale.set(withTiming(camera.scale, CAMERA_TIMING));
      rotation.set(withTiming(camera.rotation, CAMERA_TIMING));
      targetRotation.set(camera.rotation);
    }

    return { layout, values: { x, y, scale, rotation }, getCamera, setCamera, animateCamera };
  }, [layout, x, y, scale, rotation, targetRotation]);
}
