import { getTokenOffset, type Identifier, type Token } from './identifier';

/** Inclusive bounds for each token: "14A-14D" is 14 to 14, then A to D. */
export type UnitRange = { low: Token; high: Token }[];

export function createRange(first: Identifier, last: Identifier = first): UnitRange {
  return first.map((low, index) => ({ low, high: last[index] ?? low }));
}

export function isSingleUnit(range: UnitRange): boolean {
  return range.every(({ low, high }) => low === high);
}

function intersectsRange(left: UnitRange, right: UnitRange): boolean {
  return (
    left.length === right.length &&
    left.every(
      ({ low, high }, index) =>
        getTokenOffset(low, right[index]?.high) >= 0 &&
        getTokenOffset(right[index]?.low, high) >= 0,
    )
  );
}

export function includesUnit(range: UnitRange, unit: Identifier): boolean {
  return unit.length > 0 && intersectsRange(range, createRange(unit));
}

export function findFirstCommonUnit(left: UnitRange, right: UnitRange): Identifier | null {
  if (!intersectsRange(left, right)) return null;
  return left.map(({ low }, index) => {
    const rightLow = right[index]?.low ?? low;
    return getTokenOffset(low, rightLow) > 0 ? rightLow : low;
  });
}
