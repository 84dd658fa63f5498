import type { AmenityKind } from '../amenities';
import type { Point, Size } from '../geometry';

/** Roads, walks and water are SVG paths. The public street runs along the bottom edge. */
export interface Layout extends Size {
  roads: string[];
  walks: string[];
  /** A stroke along the path: short and wide for a lake, long and narrow for a creek. */
  waters?: { path: string; width: number }[];
  /** In the order of their numbers. Each turns to face the nearest road. */
  buildings: Point[];
  footprint: Size;
  /** Houses have a driveway each, in place of a row of stalls. */
  hasDriveways?: boolean;
  amenities: [kind: AmenityKind, x: number, y: number][];
}
