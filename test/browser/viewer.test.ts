import { PHONE_OPTIONS } from './harness/device';
import { expect, test } from './support/fixtures';
import { getDistance, getStableBox, toRelativePoint, toViewportPoint } from './support/geometry';
import { getMapImage, getMapResolution } from './support/inspection';
import { fetchProperty } from './support/server-setup';

const SCREEN_WIDTH = PHONE_OPTIONS.viewport.width;
/** Away from the centre, so that zooming around the centre would move it. */
const FOCAL_POINT = { x: 140, y: 320 };
const MAX_DRIFT_PX = 8;
/** How far a zoomed map can be dragged past its edge. */
const EDGE_MARGIN_PX = 0.3 * SCREEN_WIDTH;
const LEFT_POINT = { x: 20, y: 350 };
const RIGHT_POINT = { x: 370, y: 350 };

const getMapBox = (phone) => getStableBox(getMapImage(phone));
const getMapWidth = async (phone) => Math.round((await getMapBox(phone)).width);

/** Returns how far the part of the map that was at `FOCAL_POINT` has moved. */
function getFocalDrift(boxBefore, boxAfter) {
  const mapPoint = toRelativePoint(boxBefore, FOCAL_POINT);
  return getDistance(toViewportPoint(boxAfter, mapPoint), FOCAL_POINT);
}

/** Zooms until the map overflows on both axes; a smaller map is centred instead of anchored. */
async function zoomPastViewport(phone) {
  for (const minWidth of [1.5 * SCREEN_WIDTH, 3 * SCREEN_WIDTH]) {
    await phone.tapButton('Zoom in');
    await expect.poll(() => getMapWidth(phone)).toBeGreaterThan(minWidth);
  }
  return getMapBox(phone);
}

let phone;

test.beforeEach(async ({ openApp }) => {
  phone = await openApp({ path: '/property/{oakRidge}/map' });
  await expect.poll(() => getMapWidth(phone)).toBe(SCREEN_WIDTH);
});

test('a pinch zooms around the fingers', async () => {
  const boxBefore = await zoomPastViewport(phone);

  await phone.touchscreen.pinchFingers(FOCAL_POINT, 100, 250);

  const boxAfter = await getMapBox(phone);
  expect(boxAfter.width / boxBefore.width).toBeGreaterThan(1.3);
  expect(getFocalDrift(boxBefore, boxAfter)).toBeLessThan(MAX_DRIFT_PX);
});

test('a pinch on the fitted map zooms instead of paging', async () => {
  await phone.touchscreen.pinchFingers(FOCAL_POINT, 60, 240);

  expect(await getMapWidth(phone)).toBeGreaterThan(1.5 * SCREEN_WIDTH);
  await expect(getMapImage(phone)).toBeInViewport();
});

test('a pinch cannot shrink the map below the screen width', async () => {
  await zoomPastViewport(phone);

  await phone.touchscreen.pinchFingers(FOCAL_POINT, 260, 30);

  expect(await getMapWidth(phone)).toBe(SCREEN_WIDTH);
});

test('panning stops at the edge of the map', async () => {
  await zoomPastViewport(phone);

  for (let dragCount = 0; dragCount < 3; dragCount++) {
    await phone.touchscreen.dragFinger(LEFT_POINT, RIGHT_POINT);
  }

  expect((await getMapBox(phone)).left).toBeCloseTo(EDGE_MARGIN_PX, 0);
});

test('a flick pans farther than the finger moved', async () => {
  const { left } = await zoomPastViewport(phone);

  await phone.touchscreen.flickFinger(LEFT_POINT, { ...LEFT_POINT, x: LEFT_POINT.x + 150 });

  expect((await getMapBox(phone)).left - left).toBeGreaterThan(200);
});

test('a double tap zooms in at the tapped point', async () => {
  const mapPoint = toRelativePoint(await getMapBox(phone), FOCAL_POINT);

  await phone.touchscreen.doubleTapPoint(FOCAL_POINT);

  await expect.poll(() => getMapWidth(phone)).toBe(3 * SCREEN_WIDTH);
  expect(toViewportPoint(await getMapBox(phone), mapPoint).x).toBeCloseTo(FOCAL_POINT.x, 0);
});

test('a double tap on a zoomed map fits it again', async () => {
  await zoomPastViewport(phone);

  await phone.touchscreen.doubleTapPoint(FOCAL_POINT);

  await expect.poll(() => getMapWidth(phone)).toBe(SCREEN_WIDTH);
});

test('Zoom out reverses Zoom in', async () => {
  await phone.tapButton('Zoom in');
  await expect.poll(() => getMapWidth(phone)).toBeGreaterThan(SCREEN_WIDTH);

  await phone.tapButton('Zoom out');
  await expect.poll(() => getMapWidth(phone)).toBe(SCREEN_WIDTH);
});

test('Rotate turns the map by 90 degrees and fits it again', async () => {
  const { width, height } = await getMapBox(phone);

  await phone.tapButton('Rotate');

  await expect
    .poll(() => getMapBox(phone))
    .toMatchObject({
      width: expect.closeTo(SCREEN_WIDTH, 0),
      height: expect.closeTo((SCREEN_WIDTH * width) / height, 0),
    });
});

test('the mouse wheel zooms around the pointer', async () => {
  const boxBefore = await zoomPastViewport(phone);

  await phone.page.mouse.move(FOCAL_POINT.x, FOCAL_POINT.y);
  await phone.page.mouse.wheel(0, -200);

  await expect.poll(() => getMapWidth(phone)).toBeGreaterThan(1.3 * boxBefore.width);
  expect(getFocalDrift(boxBefore, await getMapBox(phone))).toBeLessThan(MAX_DRIFT_PX);
});

test('at maximum zoom the full-size image is shown without upscaling', async ({ server }) => {
  const { currentMap } = await fetchProperty(server, 'oakRidge');
  await zoomPastViewport(phone);

  await phone.touchscreen.pinchFingers(FOCAL_POINT, 40, 260);

  expect(await getMapWidth(phone)).toBe(currentMap.width);
  await expect.poll(() => getMapResolution(phone)).toBe(currentMap.width);
});

test('a short flick pages when the map is not zoomed', async () => {
  await phone.touchscreen.flickFinger(RIGHT_POINT, { ...RIGHT_POINT, x: RIGHT_POINT.x - 150 });

  await expect(phone.getText(/^2 \/ 2 · Older/)).toBeVisible();
});

test('a slow drag pages when the map is not zoomed', async () => {
  await phone.touchscreen.dragFinger(RIGHT_POINT, LEFT_POINT);

  await expect(phone.getText(/^2 \/ 2 · Older/)).toBeVisible();
});

test('swipes do not page while the map is zoomed, even at its edge', async () => {
  await zoomPastViewport(phone);

  for (let dragCount = 0; dragCount < 3; dragCount++) {
    await phone.touchscreen.dragFinger(RIGHT_POINT, LEFT_POINT);
  }

  expect((await getMapBox(phone)).right).toBeCloseTo(SCREEN_WIDTH - EDGE_MARGIN_PX, 0);
});
