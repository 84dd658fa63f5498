import { svgPathProperties } from 'svg-path-properties';

export interface Point {
  x: number;
  y: number;
}

/** A point and a direction, in degrees clockwise from east. */
export interface Pose extends Point {
  angle: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle, centered on its pose and turned by it. */
export type Box = Pose & Size;

/** The distance between the poses of a traced path. */
export const TRACE_STEP = 4;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** `count` evenly spaced points, from one end of an SVG path to the other. */
export function along(path: string, count: number): Point[] {
  const curve = new svgPathProperties(path);
  const spacing = curve.getTotalLength() / (count - 1);
  return Array.from({ length: count }, (_, index) => curve.getPointAtLength(index * spacing));
}

/** Directions come from neighboring points, since the library's tangents point backward on arcs. */
export function trace(path: string): Pose[] {
  const length = new svgPathProperties(path).getTotalLength();
  return along(path, Math.round(length / TRACE_STEP) + 1).map((point, index, points) => {
    const behind = points[index - 1] ?? point;
    const ahead = points[index + 1] ?? point;
    const angle = Math.atan2(ahead.y - behind.y, ahead.x - behind.x) / RADIANS_PER_DEGREE;
    return { ...point, angle };
  });
}

/** Steps ahead and to the right, without turning. */
export function step({ x, y, angle }: Pose, ahead: number, right: number): Pose {
  const cos = Math.cos(angle * RADIANS_PER_DEGREE);
  const sin = Math.sin(angle * RADIANS_PER_DEGREE);
  return { x: x + ahead * cos - right * sin, y: y + ahead * sin + right * cos, angle };
}

export function around(center: Point, radius: number, angles: number[]): Point[] {
  return angles.map((angle) => step({ ...center, angle }, radius, 0));
}

/** Where a point lies for one who stands at the pose: x is ahead, y is to the right. */
export function seenFrom(pose: Pose, point: Point): Point {
  return step({ x: 0, y: 0, angle: -pose.angle }, point.x - pose.x, point.y - pose.y);
}

export function distance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Zero inside the box. */
export function distanceToBox(point: Point, box: Box): number {
  const { x, y } = seenFrom(box, point);
  const beyondEnds = Math.max(Math.abs(x) - box.width / 2, 0);
  const beyondSides = Math.max(Math.abs(y) - box.height / 2, 0);
  return Math.sqrt(beyondEnds ** 2 + beyondSides ** 2);
}

export function nearest(poses: Pose[], point: Point): Pose {
  return poses.reduce((best, pose) =>
    distance(pose, point) < distance(best, point) ? pose : best,
  );
}
