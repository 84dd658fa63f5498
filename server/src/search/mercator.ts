import type { Position } from '@whichdoor/core/api/fields';
import { toRadians } from '@whichdoor/core/geo';

// The projection is undefined at the poles.
const MAX_LATITUDE = 89;

/** Returns the Mercator projection of a position as a PostgreSQL point literal. */
export function toMercatorPoint({ lat, lng }: Position): string {
  const latitude = toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)));
  return `(${toRadians(lng).toFixed(9)},${Math.asinh(Math.tan(latitude)).toFixed(9)})`;
}
