import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findOverlaps } from './overlaps';

const overlapsOf = (...lists) =>
  findOverlaps(lists.map((units) => ({ x: 0, y: 0, building: 'A', units })));

it.each([
  ['101-116', '116-130', '116'],
  ['101-116, 220', '0220', '220'],
  ['14A-14D', '14c to 14f', '14C'],
  ['A101-A116', 'A-110', 'A110'],
  ['12-101 to 12-116', '12-110 to 12-120', '12-110'],
])('finds that "%s" and "%s" both claim %s', (one, other, unit) => {
  expect(overlapsOf(one, '900', other)).toEqual([{ first: 0, second: 2, unit }]);
});

it.each([
  ['101-116', '117-130'],
  ['A101-A116', 'B101-B116'],
  ['14A-14D', '10-20'],
  ['101-116, 110', undefined],
])('finds nothing between "%s" and "%s"', (one, other) => {
  expect(overlapsOf(one, other)).toEqual([]);
});

it('agrees with counting the units out one by one', () => {
  const run = fc
    .tuple(fc.integer({ min: 80, max: 130 }), fc.integer({ min: 1, max: 20 }))
    .map(([start, length]) => Array.from({ length }, (_, index) => `${start + index}`));
  const printed = (units) => `${units[0]}-${units.at(-1)}`;
  const agrees = fc.property(run, run, (one, other) => {
    const [overlap] = overlapsOf(printed(one), printed(other));
    expect(overlap?.unit).toBe(one.find((unit) => other.includes(unit)));
  });
  fc.assert(agrees, { seed: 1204, numRuns: 300 });
});
