import type { Position } from '@whichdoor/core/api/fields';
import { toRadians } from '@whichdoor/core/geo';

/** The side of a cell, in degrees. The four cells around a spot reach half that far from it. */
const CELL_DEGREES = { district: 0.1, metro: 0.6, state: 4 };

type Grid = keyof typeof CELL_DEGREES;

// Mercator has no place for the poles.
const MAX_LATITUDE = 89;

function cellAt(grid: Grid, lat: number, lng: number): string {
  const degrees = CELL_DEGREES[grid];
  return `${grid[0]}:${Math.floor(lat / degrees)}:${Math.floor(lng / degrees)}`;
}

export function cellsOf({ lat, lng }: Position): string[] {
  return [cellAt('district', lat, lng), cellAt('metro', lat, lng), cellAt('state', lat, lng)];
}

export function cellsAround({ lat, lng }: Position, grid: Grid): string[] {
  const offsets = [-CELL_DEGREES[grid] / 2, CELL_DEGREES[grid] / 2];
  return offsets.flatMap((north) => offsets.map((east) => cellAt(grid, lat + north, lng + east)));
}

/** A position on the Mercator plane, as PostgreSQL writes a point. */
export function spotOf({ lat, lng }: Position): string {
  const latitude = toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)));
  return `(${toRadians(lng).toFixed(9)},${Math.asinh(Math.tan(latitude)).toFixed(9)})`;
}
