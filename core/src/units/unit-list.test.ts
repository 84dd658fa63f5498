import { expect, it } from 'vitest';

import { toLabel } from './label';
import { includesUnit } from './spans';
import { readUnitList } from './unit-list';

function claimed(label, units) {
  const spans = readUnitList(label);
  return units.filter((unit) => spans.some((span) => includesUnit(span, toLabel(unit))));
}

it.each([
  ['1201-1216, 1220', ['1201', '1216', '1220'], ['1200', '1217', '12']],
  ['Units 1201 – 1216', ['1204'], ['1217']],
  ['#101-#116', ['104'], ['117']],
  ['101 to 116 and 201 thru 216', ['104', '204'], ['150']],
  ['0101-0116', ['112', '0112'], ['12']],
  ['1201-16', ['1216'], ['16', '500', '1217']],
  ['116-101', ['104'], ['117']],
  ['108-97', ['99', '104'], ['150']],
  ['97-108', ['99', '104'], ['96']],
  ['A101-A116', ['A104'], ['104', 'B104']],
  ['A101-116', ['A104'], ['104']],
  ['A-101 - A-116', ['A104'], ['A117']],
  ['A-101-116', ['A104'], ['A117']],
  ['A-101', ['A101'], ['A', '101']],
  ['12-101 to 12-116', ['12-104'], ['50', '104']],
  ['12-101, 12-102', ['12-102'], ['50']],
  ['14A-14D', ['14B'], ['14E', '14', '15B']],
  ['14A-D', ['14B'], ['B']],
  ['1A-3D', ['2C'], ['2E', '4A']],
  ['14C-15B', ['14C', '15B'], ['14B', '15C']],
  ['A-D', ['C'], ['E', 'BB']],
  ['109-114 115-120', ['110', '120'], ['121']],
  ['101/103; 105 & 107', ['101', '103', '105', '107'], ['102']],
  ['12 1/2', ['12½'], ['12', '1', '2']],
])('reads "%s"', (units, inside, outside) => {
  expect(claimed({ units }, [...inside, ...outside])).toEqual(inside);
});

it("tells a building's own prefix from the start of a range", () => {
  expect(claimed({ building: '12', units: '12-204' }, ['50', '12-204'])).toEqual(['12-204']);
  expect(claimed({ building: '1', units: '1-120' }, ['50', '1-120'])).toEqual(['50']);
});

it('takes a lot that was typed as a building for a unit too', () => {
  expect(claimed({ building: 'Lot 14' }, ['14'])).toEqual(['14']);
  expect(claimed({ building: '14' }, ['14'])).toEqual([]);
});
