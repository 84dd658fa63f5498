export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function clampValue(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The largest size with the aspect ratio of `content` that fits inside `container`. */
export function fitSize(content: Size, container: Size): Size {
  'worklet';
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Rotates `point` clockwise around the origin. */
export function rotatePoint({ x, y }: Point, degrees: number): Point {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}
