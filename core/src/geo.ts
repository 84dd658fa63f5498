import type { Position } from './api/fields';

const EARTH_RADIUS_METERS = 6_371_000;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** As the crow flies, by the haversine formula. */
export function distanceMeters(a: Position, b: Position): number {
  const northward = Math.sin(toRadians(b.lat - a.lat) / 2) ** 2;
  const eastward = Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  const haversine = northward + eastward * Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat));
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
