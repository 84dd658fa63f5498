import fc from 'fast-check';

import {
  clampCamera,
  createCameraLayout,
  focusCamera,
  getVisibleCenter,
  INITIAL_CAMERA,
  isZoomedIn,
  panCamera,
  projectPoint,
  rotateCamera,
  unprojectPoint,
  zoomCamera,
} from './camera';

const TOLERANCE = 1e-6;
const IMAGE_CENTER = { x: 0.5, y: 0.5 };
const IMAGE_BOUNDS = { width: 1, height: 1 };

const generateNumber = (min, max) => fc.nat(1000).map((step) => min + ((max - min) * step) / 1000);
const generatePoint = (min, max) =>
  fc.record({ x: generateNumber(min, max), y: generateNumber(min, max) });

const sceneArbitrary = fc
  .record({
    image: fc.record({ width: generateNumber(400, 2400), height: generateNumber(400, 2400) }),
    viewport: fc.record({ width: generateNumber(320, 1366), height: generateNumber(480, 1366) }),
    keyboardHeight: fc.constantFrom(0, 300),
    offset: generatePoint(-2000, 2000),
    scale: generateNumber(0, 8),
    rotation: fc.constantFrom(0, 90, 180, 270, 450),
    imagePoint: generatePoint(0, 1),
  })
  .map(({ image, viewport, keyboardHeight, offset, scale, rotation, imagePoint }) => {
    const layout = createCameraLayout(image, viewport, keyboardHeight);
    const camera = clampCamera(layout, { ...offset, scale, rotation });
    return { layout, camera, offset, imagePoint };
  });

function assertForAllScenes(assertScene) {
  fc.assert(fc.property(sceneArbitrary, assertScene), { seed: 1, numRuns: 1000 });
}

function expectSamePoint(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x, 6);
  expect(actual.y).toBeCloseTo(expected.y, 6);
}

function expectInside({ x, y }, { width, height }) {
  expect(Math.min(x, y, width - x, height - y)).toBeGreaterThan(-TOLERANCE);
}

test('unprojectPoint is the inverse of projectPoint', () => {
  assertForAllScenes(({ layout, camera, imagePoint }) => {
    const viewportPoint = projectPoint(layout, camera, imagePoint);
    expectSamePoint(unprojectPoint(layout, camera, viewportPoint), imagePoint);
  });
});

test('zooming out fully shows the whole image', () => {
  assertForAllScenes(({ layout, camera, imagePoint }) => {
    fc.pre(layout.bottomInset === 0);
    const zoomedOut = zoomCamera(layout, camera, 0, getVisibleCenter(layout));
    expectInside(projectPoint(layout, zoomedOut, imagePoint), layout.viewport);
  });
});

test('an image can be zoomed in at every rotation', () => {
  assertForAllScenes(({ layout, camera }) => {
    const zoomedIn = zoomCamera(layout, camera, 2, getVisibleCenter(layout));
    expect(isZoomedIn(layout, zoomedIn)).toBe(true);
  });
});

test('zooming in on an image that fills the viewport keeps the focal point stationary', () => {
  const layout = createCameraLayout({ width: 1600, height: 2400 }, { width: 400, height: 600 });
  const invariant = fc.property(generatePoint(0, 1), generateNumber(1, 10), (point, factor) => {
    const focalPoint = projectPoint(layout, INITIAL_CAMERA, point);
    const zoomed = zoomCamera(layout, INITIAL_CAMERA, factor, focalPoint);
    expectSamePoint(projectPoint(layout, zoomed, point), focalPoint);
  });
  fc.assert(invariant, { seed: 1 });
});

test('no pan moves the image off the visible centre', () => {
  assertForAllScenes(({ layout, camera, offset }) => {
    const panned = panCamera(layout, camera, offset);
    expectInside(unprojectPoint(layout, panned, getVisibleCenter(layout)), IMAGE_BOUNDS);
  });
});

test('a focused point is visible above the keyboard', () => {
  assertForAllScenes(({ layout, camera, imagePoint }) => {
    const { width, height } = layout.viewport;
    const position = projectPoint(layout, focusCamera(layout, camera, imagePoint), imagePoint);
    expectInside(position, { width, height: height - layout.bottomInset });
  });
});

test('a focused image centre is at the visible centre', () => {
  assertForAllScenes(({ layout, camera }) => {
    const focused = focusCamera(layout, camera, IMAGE_CENTER);
    expectSamePoint(projectPoint(layout, focused, IMAGE_CENTER), getVisibleCenter(layout));
  });
});

test('rotating an unzoomed image leaves it unzoomed', () => {
  assertForAllScenes(({ layout, camera }) => {
    const unzoomed = clampCamera(layout, { ...camera, scale: 0 });
    expect(isZoomedIn(layout, rotateCamera(layout, unzoomed))).toBe(false);
  });
});

test('a rotation moves the top left corner to the top right', () => {
  const layout = createCameraLayout({ width: 800, height: 800 }, { width: 400, height: 400 });
  const rotated = rotateCamera(layout, INITIAL_CAMERA);

  expectSamePoint(projectPoint(layout, rotated, { x: 0, y: 0 }), { x: 400, y: 0 });
});
