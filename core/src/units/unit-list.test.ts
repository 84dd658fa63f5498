import { expect, it } from 'vitest';

import { parseIdentifier } from './identifier';
import { includesUnit } from './ranges';
import { parseUnitList } from './unit-list';

function filterListedUnits(label, units) {
  const ranges = parseUnitList(label);
  return units.filter((unit) => ranges.some((range) => includesUnit(range, parseIdentifier(unit))));
}

it.each([
  ['1201-1216, 1220', ['1201', '1216', '1220'], ['1200', '1217', '12']],
  ['Units 1201 – 1216', ['1204'], ['1217']],
  ['#101-#116', ['104'], ['117']],
  ['101 to 116 and 201 thru 216', ['104', '204'], ['150']],
  ['0101-0116', ['112', '0112'], ['12']],
  ['1201-16', ['1216'], ['16', '500', '1217']],
  ['115-8', ['117'], ['110', '119']],
  ['1211-6', ['1214'], ['1208']],
  ['198-02', [], ['150']],
  ['1204-2', ['1204-2'], ['1203']],
  ['101-1, 101-2', ['101-2'], ['102']],
  ['101-108, 101', ['104'], ['109']],
  ['1201 -1216', ['1204'], ['1217']],
  ['1st floor 101-104, 2nd floor 201-204', ['102', '202'], ['1', '150']],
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
])('parses "%s"', (units, included, excluded) => {
  expect(filterListedUnits({ units }, [...included, ...excluded])).toEqual(included);
});

it.each([
  ['a building prefix as part of one unit', { building: '12', units: '12-204' }, ['12-204']],
  ['"1-120" in building 1 as a range', { building: '1', units: '1-120' }, ['14', '50']],
  ['a lot in the building field as a unit', { building: 'Lot 14' }, ['14']],
  ['a plain building number as no unit', { building: '14' }, []],
])('parses %s', (_description, label, expected) => {
  expect(filterListedUnits(label, ['14', '50', '1-120', '12-204'])).toEqual(expected);
});
