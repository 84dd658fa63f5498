import fc from 'fast-check';
import { expect, it } from 'vitest';

import { proposeNextLabel } from './next-label';

/** Labels are written here as "building: units". */
function toLabel(text) {
  const [building, units] = text.split(':').map((half) => half.trim() || undefined);
  return { building, units };
}

const propose = (labels) =>
  proposeNextLabel(labels.map((text) => ({ x: 0, y: 0, ...toLabel(text) })));

it.each([
  [['1'], '2'],
  [['09'], '10'],
  [['01'], '02'],
  [['Bldg 7'], 'Bldg 8'],
  [['2', '4'], '6'],
  [['9', '8'], '7'],
  [['4100', '4200'], '4300'],
  [['11', '12', '14'], '15'],
  [['1', '2', '20', '19'], '18'],
  [['A'], 'B'],
  [['G', 'H', 'J'], 'K'],
  [['1A', '2A'], '3A'],
  [['North 6', 'South 1'], 'South 2'],
  [[': 14'], ': 15'],
  [[': 1', ': 3'], ': 5'],
  [[': Lot 009'], ': Lot 010'],
  [['North: 1', 'North: 2'], 'North: 3'],
  [['3: 301-316'], '4: 401-416'],
  [['9: 901–916'], '10: 1001–1016'],
  [['09: 0901 to 0916'], '10: 1001 to 1016'],
  [['1: 1101-1108, 1201-1208'], '2: 2101-2108, 2201-2208'],
  [['West 3: 301-312'], 'West 4: 401-412'],
  [['A: A101-A116'], 'B: B101-B116'],
  [['14: 14A-14D'], '15: 15A-15D'],
  [['12: 12-101 to 12-116'], '13: 13-101 to 13-116'],
  [['12: 1201-16'], '13: 1301-16'],
  [['1: A-D'], '2: A-D'],
  [['1: 1-8'], '2: 9-16'],
  [['1: 101-116', '2: 117-124'], '3: 125-132'],
  [['J: 109-114, 115-120'], 'K: 121-126, 127-132'],
  [['A: 101-104, 201-204'], 'B: 105-108, 205-208'],
  [['A: 101-116', 'B: 201-212'], 'C: 301-312'],
  [['1: 101-116', '2: 101-116'], '3: 101-116'],
  [['A: 101-116', 'B: 101-112'], 'C: 101-112'],
  [[': A101-A116', ': B101-B116'], ': C101-C116'],
])('after %j proposes "%s"', (labels, expected) => {
  expect(propose(labels)).toEqual(toLabel(expected));
});

it.each([[[]], [['Office']], [['Z']], [['2', '1']], [['5', '3', '4']], [['7', '7']]])(
  'proposes nothing after %j',
  (labels) => {
    expect(propose(labels)).toBeNull();
  },
);

it('labels the rest of any regular site from its first two pins', () => {
  const styles = fc.constantFrom(
    (n) => `${n}`,
    (n) => `: ${n}`,
    (n, size) => `${n}: ${n * 100 + 1}-${n * 100 + size}`,
    (n, size) => `${n}: ${n * size + 1}-${n * size + size}`,
    (n, size) => `East ${n}: 101-${100 + size}`,
  );
  const upTo30 = fc.integer({ min: 2, max: 30 });
  const site = fc.property(styles, upTo30, upTo30, (style, size, count) => {
    const labels = Array.from({ length: count }, (_, index) => style(index + 1, size));
    expect(propose(labels)).toEqual(toLabel(style(count + 1, size)));
  });
  fc.assert(site, { seed: 1204, numRuns: 500 });
});
