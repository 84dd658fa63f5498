import { clampValue, fitSize, rotatePoint, type Point, type Size } from './geometry';

const MIN_ZOOM_RANGE = 3;
/** The fraction of the viewport that can be panned past an edge, so controls never hide a pin. */
const EDGE_MARGIN_FRACTION = 0.3;
/** The on-screen length of a focused map's long edge, at which nearby buildings stay visible. */
const DEFAULT_FOCUS_LONG_EDGE = 900;
/** The on-screen distance from a focused pin to the next one, so that the ring contains only one. */
const MIN_FOCUS_PIN_SPACING = 110;

/** The transform of an image that is laid out at the centre of the viewport. */
export interface Camera {
  x: number;
  y: number;
  scale: number;
  /** Clockwise degrees. */
  rotation: number;
}

export interface CameraLayout {
  viewport: Size;
  /** The image's on-screen size at `scale` 1. */
  content: Size;
  /** The height at the bottom of `viewport` that the keyboard covers. */
  bottomInset: number;
  maxScale: number;
}

type Range = [min: number, max: number];

export const INITIAL_CAMERA: Camera = { x: 0, y: 0, scale: 1, rotation: 0 };

export function createCameraLayout(image: Size, viewport: Size, bottomInset = 0): CameraLayout {
  const content = fitSize(image, viewport);
  const maxScale = Math.max(image.width / content.width, MIN_ZOOM_RANGE);
  return { viewport, content, bottomInset, maxScale };
}

function getRotatedSize({ content }: CameraLayout, rotation: number): Size {
  'worklet';
  const isQuarterTurn = Math.round(rotation / 90) % 2 === 1;
  return isQuarterTurn ? { width: content.height, height: content.width } : content;
}

/** The scale at which the whole image is visible. */
function getMinScale(layout: CameraLayout, rotation: number): number {
  'worklet';
  const size = getRotatedSize(layout, rotation);
  return fitSize(size, layout.viewport).width / size.width;
}

export function isZoomedIn(layout: CameraLayout, camera: Camera): boolean {
  'worklet';
  return camera.scale > getMinScale(layout, camera.rotation) * 1.01;
}

function getAxisRange(contentLength: number, visibleLength: number, center: number): Range {
  'worklet';
  const overflow = Math.max(0, (contentLength - visibleLength) / 2);
  const limit = overflow + Math.min(overflow, visibleLength * EDGE_MARGIN_FRACTION);
  return [center - limit, center + limit];
}

export function getPanRanges(layout: CameraLayout, camera: Camera): { x: Range; y: Range } {
  'worklet';
  const { viewport, bottomInset } = layout;
  const size = getRotatedSize(layout, camera.rotation);
  return {
    x: getAxisRange(size.width * camera.scale, viewport.width, 0),
    y: getAxisRange(size.height * camera.scale, viewport.height - bottomInset, -bottomInset / 2),
  };
}

function clampScale(layout: CameraLayout, scale: number, rotation: number): number {
  'worklet';
  return clampValue(scale, [getMinScale(layout, rotation), layout.maxScale]);
}

export function clampCamera(layout: CameraLayout, camera: Camera): Camera {
  'worklet';
  const scaled = { ...camera, scale: clampScale(layout, camera.scale, camera.rotation) };
  const ranges = getPanRanges(layout, scaled);
  return { ...scaled, x: clampValue(camera.x, ranges.x), y: clampValue(camera.y, ranges.y) };
}

export function panCamera(layout: CameraLayout, camera: Camera, delta: Point): Camera {
  'worklet';
  return clampCamera(layout, { ...camera, x: camera.x + delta.x, y: camera.y + delta.y });
}

/** Multiplies the scale by `factor`, keeping the image point under `focalPoint` stationary. */
export function zoomCamera(
  layout: CameraLayout,
  camera: Camera,
  factor: number,
  focalPoint: Point,
): Camera {
  'worklet';
  const scale = clampScale(layout, camera.scale * factor, camera.rotation);
  const appliedFactor = scale / camera.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  return clampCamera(layout, {
    x: focalX - (focalX - camera.x) * appliedFactor,
    y: focalY - (focalY - camera.y) * appliedFactor,
    scale,
    rotation: camera.rotation,
  });
}

export function getVisibleCenter({ viewport, bottomInset }: CameraLayout): Point {
  return { x: viewport.width / 2, y: (viewport.height - bottomInset) / 2 };
}

/** Converts `imagePoint` (0 to 1 on both axes) to viewport coordinates. */
export function projectPoint(layout: CameraLayout, camera: Camera, imagePoint: Point): Point {
  'worklet';
  const { viewport, content } = layout;
  const offset = rotatePoint(
    { x: (imagePoint.x - 0.5) * content.width, y: (imagePoint.y - 0.5) * content.height },
    camera.rotation,
  );
  return {
    x: viewport.width / 2 + camera.x + offset.x * camera.scale,
    y: viewport.height / 2 + camera.y + offset.y * camera.scale,
  };
}

/** The inverse of `projectPoint`. A point outside the image gives values outside 0 to 1. */
export function unprojectPoint(layout: CameraLayout, camera: Camera, viewportPoint: Point): Point {
  'worklet';
  const { viewport, content } = layout;
  const offset = rotatePoint(
    {
      x: (viewportPoint.x - viewport.width / 2 - camera.x) / camera.scale,
      y: (viewportPoint.y - viewport.height / 2 - camera.y) / camera.scale,
    },
    -camera.rotation,
  );
  return { x: offset.x / content.width + 0.5, y: offset.y / content.height + 0.5 };
}

function centerCamera(layout: CameraLayout, camera: Camera, imagePoint: Point): Camera {
  const center = getVisibleCenter(layout);
  const current = projectPoint(layout, camera, imagePoint);
  return panCamera(layout, camera, { x: center.x - current.x, y: center.y - current.y });
}

/** Returns the `focusLongEdge` for `pin`: the denser the `pins` around it, the larger. */
export function getFocusLongEdge(image: Size, pins: Point[], pin: Point): number {
  const distances = pins
    .map(({ x, y }) => Math.hypot((x - pin.x) * image.width, (y - pin.y) * image.height))
    .filter((distance) => distance > 0);
  const pixelScale = MIN_FOCUS_PIN_SPACING / Math.min(...distances);
  return Math.max(DEFAULT_FOCUS_LONG_EDGE, pixelScale * Math.max(image.width, image.height));
}

export function focusCamera(
  layout: CameraLayout,
  camera: Camera,
  imagePoint: Point,
  focusLongEdge = DEFAULT_FOCUS_LONG_EDGE,
): Camera {
  const longEdge = Math.max(layout.content.width, layout.content.height);
  const scale = clampScale(layout, focusLongEdge / longEdge, camera.rotation);
  return centerCamera(layout, { ...camera, scale }, imagePoint);
}

/** Rotates by 90 degrees around the visible centre. An unzoomed image is fitted again. */
export function rotateCamera(layout: CameraLayout, camera: Camera): Camera {
  const rotation = camera.rotation + 90;
  const scale = clampScale(layout, isZoomedIn(layout, camera) ? camera.scale : 0, rotation);
  const centeredPoint = unprojectPoint(layout, camera, getVisibleCenter(layout));
  return centerCamera(layout, { ...camera, scale, rotation }, centeredPoint);
}
