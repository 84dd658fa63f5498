import { render, screen } from '@testing-library/react-native';
import { advanceAppTime, performAction } from '@whichdoor/test/app/interactions';
import { SECOND } from '@whichdoor/test/app/time';
import { copyToUiRuntime, fireGesture } from '@whichdoor/test/app/ui-runtime';
import { createRef } from 'react';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';

import { ZoomableView } from './ZoomableView';
import { DraggablePin } from '../pins/DraggablePin';

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    ...actual,
    __esModule: true,
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
    useAnimatedReaction: jest.fn(actual.useAnimatedReaction),
  };
});

// The image fills the viewport at scale 1, and its maximum scale is 6.
const IMAGE_SIZE = { width: 2400, height: 2400 };
const VIEWPORT = { width: 400, height: 400 };
const CENTER = { x: 200, y: 200 };
const PIN = { x: 0.5, y: 0.5, building: '1' };

async function renderView(props) {
  render(<ZoomableView imageSize={IMAGE_SIZE} viewport={VIEWPORT} {...props} />);
  await advanceAppTime();
}

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomable-content')).transform);
}

function performGesture(testId, updates, endEvent = {}) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0, scale: 1 },
    ...updates,
    { ...endEvent, state: State.END },
  ];
  return performAction(() => fireGesture(testId, events));
}

function pinchImage(updates) {
  return performGesture(
    'map-pinch',
    updates.map((update) => ({ numberOfPointers: 2, ...update })),
  );
}

const tapAt = (point) => performAction(() => fireGesture('map-tap', [point]));

test('a pinch zooms about its focal point', async () => {
  await renderView();
  await pinchImage([{ scale: 2, focalX: 100, focalY: 300 }]);

  expect(getTransform()).toMatchObject({ scale: 2, translateX: 100, translateY: -100 });
});

test('a pinch pans with its focal point', async () => {
  await renderView();
  await pinchImage([
    { scale: 2, focalX: 200, focalY: 200 },
    { scale: 2, focalX: 230, focalY: 200 },
  ]);

  expect(getTransform().translateX).toBe(30);
});

test('a pinch does not jump when one pointer is lifted', async () => {
  await renderView();
  await pinchImage([
    { scale: 2, focalX: 200, focalY: 200 },
    { scale: 2, focalX: 300, focalY: 200, numberOfPointers: 1 },
  ]);

  expect(getTransform().translateX).toBe(0);
});

test('a double tap zooms in on the tapped point', async () => {
  await renderView();
  await tapAt({ x: 100, y: 200 });

  expect(getTransform()).toMatchObject({ scale: 3, translateX: 200 });
});

test('a second double tap zooms out', async () => {
  await renderView();
  await tapAt({ x: 100, y: 200 });
  await tapAt(CENTER);

  expect(getTransform()).toMatchObject({ scale: 1, translateX: 0 });
});

test('a pan moves a zoomed image', async () => {
  await renderView();
  await tapAt(CENTER);
  await performGesture('map-pan', [{ translationX: 40, translationY: -25 }], { velocityX: 0 });

  expect(getTransform()).toMatchObject({ translateX: 40, translateY: -25 });
});

test('a fling stops at the same edge as a long pan', async () => {
  await renderView();
  await tapAt(CENTER);
  await performGesture('map-pan', [{ translationX: 0, translationY: 5000 }], { velocityX: 20_000 });
  await advanceAppTime(5 * SECOND);

  const { translateX, translateY } = getTransform();
  expect(translateY).toBeGreaterThan(0);
  expect(translateX).toBe(translateY);
});

test('rotateClockwise turns the image by 90 degrees', async () => {
  const ref = createRef();
  await renderView({ ref });
  await performAction(() => ref.current.rotateClockwise());

  expect(getTransform().rotate).toBe('90deg');
});

test('onImageTap receives image coordinates at any zoom', async () => {
  const onImageTap = jest.fn();
  await renderView({ onImageTap });
  await pinchImage([{ scale: 2, focalX: 200, focalY: 200 }]);
  await tapAt({ x: 400, y: 200 });

  expect(onImageTap).toHaveBeenCalledWith({ x: 0.75, y: 0.5 });
});

test('a dragged pin is clamped to the image', async () => {
  const dispatch = jest.fn();
  await renderView({ overlay: <DraggablePin pin={PIN} index={0} dispatch={dispatch} /> });
  await performGesture('pin-drag-0', [{ translationX: 100, translationY: -900 }]);

  expect(dispatch).toHaveBeenCalledWith({ type: 'move', index: 0, point: { x: 0.75, y: 0 } });
});

test('every animated style and reaction runs on the UI runtime', async () => {
  await renderView({ overlay: <DraggablePin pin={PIN} index={0} dispatch={jest.fn()} /> });
  const worklets = [...useAnimatedStyle.mock.calls, ...useAnimatedReaction.mock.calls].flat();

  expect(worklets.length).toBeGreaterThan(0);
  for (const worklet of worklets) expect(() => copyToUiRuntime(worklet)(false)).not.toThrow();
});
