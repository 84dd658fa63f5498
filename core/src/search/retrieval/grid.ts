import type { Position } from '../../api/fields';

const CELL_SIZE_DEGREES = { district: 0.1, metro: 0.6, state: 4 };

export type GridLevel = keyof typeof CELL_SIZE_DEGREES;

export const GRID_LEVELS: GridLevel[] = ['district', 'metro', 'state'];

export function getCellTerm({ lat, lng }: Position, level: GridLevel): string {
  const size = CELL_SIZE_DEGREES[level];
  return `${level[0]}:${Math.floor(lat / size)}:${Math.floor(lng / size)}`;
}

/** Returns the 2 × 2 cells that cover at least half a cell in every direction from `position`. */
export function getSurroundingCellTerms({ lat, lng }: Position, level: GridLevel): string[] {
  const offsets = [-CELL_SIZE_DEGREES[level] / 2, CELL_SIZE_DEGREES[level] / 2];
  return offsets.flatMap((latOffset) =>
    offsets.map((lngOffset) => getCellTerm({ lat: lat + latOffset, lng: lng + lngOffset }, level)),
  );
}
