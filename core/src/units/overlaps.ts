import type { Identifier } from './identifier';
import { findFirstCommonUnit, type UnitRange } from './ranges';
import { parseUnitList } from './unit-list';
import type { Pin } from '../api/maps';

export interface Overlap {
  /** Indexes into the pins; `first` is less than `second`. */
  first: number;
  second: number;
  /** One unit that both pins list. */
  unit: string;
}

function formatUnit(unit: Identifier): string {
  // Only adjacent numbers need a hyphen: "12-204", but "14B".
  return unit.join('-').replace(/(?<!\d)-|-(?!\d)/g, '');
}

function findCommonUnit(leftRanges: UnitRange[], rightRanges: UnitRange[]): Identifier | null {
  for (const left of leftRanges) {
    for (const right of rightRanges) {
      const unit = findFirstCommonUnit(left, right);
      if (unit) return unit;
    }
  }
  return null;
}

/** Returns each pair of `pins` that list the same unit. */
export function findOverlaps(pins: Pin[]): Overlap[] {
  const rangesByPin = pins.map(parseUnitList);
  const overlaps: Overlap[] = [];
  rangesByPin.forEach((secondRanges, second) => {
    rangesByPin.slice(0, second).forEach((firstRanges, first) => {
      const unit = findCommonUnit(firstRanges, secondRanges);
      if (unit) overlaps.push({ first, second, unit: formatUnit(unit) });
    });
  });
  return overlaps;
}
