import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findUnit, toUnitQuery } from './match';

const pin = (building, units) => ({ x: 0.5, y: 0.5, building, units });
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const withRanges = (count) => upTo(count).map((n) => pin(`${n}`, `${n}01-${n}16`));

const MAPS = {
  ranges: withRanges(13),
  numbers: upTo(59).map((n) => pin(`${n}`)),
  letters: [pin('H', '101-108'), pin('J', '109-114, 115-120'), pin('K')],
  lots: upTo(120).map((n) => pin(undefined, `${n}`)),
  sections: [pin('North 3', '301-312'), pin('North 4', '401-412'), pin('South 3', '301-312')],
  repeats: [pin('A', '101-116'), pin('B', '101-116'), pin('Bldg. 12', '101-116, 201-216')],
  doors: [pin('14', '14A-14D'), pin('15', '15A-15D'), pin(undefined, 'C101-C116')],
  layered: [pin('7'), pin('A', '1-20'), pin('Office', '9'), pin('9'), pin('30')],
};

function answer(map, text) {
  const match = findUnit(MAPS[map], text);
  const labels = match?.pins.map(({ building, units }) => building ?? units);
  return match && `${match.kind}: ${labels.join(', ')}`;
}

describe('findUnit', () => {
  it.each([
    ...['1204', ' #1204 ', 'apt 1204', 'APT. #1204', 'Apt1204', 'Unit No. 1204', '01204', '1204,'],
    ...['Bldg 12, 1204', 'building #12 apt 1204', 'apt 1204 bldg 12', '1204 (Bldg 12)'],
    ...['bldg 12 1204', '12-1204', '12–04', '12 #1204', 'Apt 1204, 2nd floor', 'fl 2 apt 1204'],
  ])('finds unit 1204 from "%s"', (text) => {
    expect(answer('ranges', text)).toBe('unit: 12');
  });

  it.each([
    ['ranges', '0112', 'unit: 1'],
    ['ranges', '12', 'building: 12'],
    ['ranges', 'bldg 12', 'building: 12'],
    ['numbers', '12-204', 'building: 12'],
    ['numbers', 'apt 12-204', 'building: 12'],
    ['numbers', 'lot 14', 'building: 14'],
    ['letters', 'j', 'building: J'],
    ['letters', 'J building', 'building: J'],
    ['letters', '117', 'unit: J'],
    ['letters', 'J117', 'unit: J'],
    ['letters', '117-J', 'unit: J'],
    ['letters', 'Bldg J, J-117', 'unit: J'],
    ['letters', 'K-121', 'building: K'],
    ['lots', 'Space 0112', 'unit: 112'],
    ['doors', '14b', 'unit: 14'],
    ['doors', 'Bldg 14, B', 'unit: 14'],
    ['doors', 'c-104', 'unit: C101-C116'],
    ['sections', 'north 3', 'building: North 3'],
    ['sections', 'South Building 3', 'building: South 3'],
  ])('on a map of %s, reads "%s"', (map, text, expected) => {
    expect(answer(map, text)).toBe(expected);
  });

  it('puts an exact unit before a range, and a range before a building', () => {
    expect(answer('layered', '9')).toBe('unit: Office');
    expect(answer('layered', '7')).toBe('unit: A');
    expect(answer('layered', '30')).toBe('building: 30');
    expect(answer('layered', 'bldg 7')).toBe('building: 7');
  });

  it.each([
    ['repeats', '104', 'unit: A, B, Bldg. 12'],
    ['repeats', 'B104', 'unit: B'],
    ['repeats', '12-104', 'unit: Bldg. 12'],
    ['sections', '3', 'building: North 3, South 3'],
    ['sections', '304', 'unit: North 3, South 3'],
    ['sections', 'north', 'building: North 3, North 4'],
    ['sections', 'south 304', 'unit: South 3'],
    ['sections', '304 south', 'unit: South 3'],
    ['sections', 'South 3-304', 'unit: South 3'],
    ['ranges', '12-204', 'building: 12'],
  ])('marks every match, narrowed by a known building: %s, "%s"', (map, text, expected) => {
    expect(answer(map, text)).toBe(expected);
  });

  it.each([
    ['numbers', '1204', '12'],
    ['numbers', '12204', '12'],
    ['numbers', '0112', '1'],
    ['numbers', '14B', '14'],
    ['numbers', '2-B', '2'],
    ['letters', 'K121', 'K'],
    ['ranges', '1204B', '12'],
    ['doors', '104', 'C101-C116'],
    ['lots', 'Bldg 3, 14', '14'],
  ])('only guesses on a map of %s from "%s"', (map, text, expected) => {
    expect(answer(map, text)).toBe(`guess: ${expected}`);
  });

  it.each([
    ['ranges', '1217', 'the building lists other units'],
    ['ranges', '120', 'it is half typed'],
    ['ranges', 'Bldg 40, 1204', 'the building is not on the map'],
    ['ranges', '40-1204', 'the building is not on the map'],
    ['ranges', '2B', 'building 2 has no such door'],
    ['ranges', 'floor 2', 'a floor is not a building'],
    ['ranges', '12 Oak Ridge Dr', 'it is a street address'],
    ['numbers', '12 5th St', 'it is a street address'],
    ['numbers', 'apt 12', 'apartment 12 is not building 12'],
    ['numbers', '6004', 'there is no building 60'],
    ['numbers', 'B12', 'there is no building B'],
    ['letters', 'H117', 'the unit is in another building'],
    ['letters', '117H', 'the unit is in another building'],
    ['doors', '14E', 'the doors stop at D'],
    ['doors', '14AB', 'two letters are not between A and D'],
    ['doors', 'D104', 'the letter differs'],
    ['lots', '1-2', 'it is not lot 12'],
    ['lots', '12 1/2', 'it is not lot 12'],
    ['sections', 'South 4', 'only North has a 4'],
    ['sections', 'East 304', 'there is no such section'],
    ['ranges', '', 'it is blank'],
    ['ranges', 'bldg apt #', 'it has only words'],
    ['ranges', '1204'.padEnd(301), 'it is too long'],
  ])('marks nothing on a map of %s for "%s": %s', (map, text) => {
    expect(answer(map, text)).toBeNull();
  });

  it('gives the names as read, fit to show', () => {
    expect(findUnit(MAPS.doors, 'apt. 14b')).toMatchObject({ unit: '14B' });
    expect(findUnit(MAPS.sections, 'NORTH 3 - 304')).toMatchObject({
      building: 'North 3',
      unit: '304',
    });
  });
});

describe('toUnitQuery', () => {
  it.each([
    [{ unit: '204', building: '12' }, 'Bldg 12, 204'],
    [{ unit: 'Apt #204', building: 'Building 12' }, 'Bldg 12, 204'],
    [{ unit: 'Bldg 12 Apt 204' }, 'Bldg 12, 204'],
    [{ building: 'north 3' }, 'Bldg North 3'],
    [{ unit: '12' }, 'Unit 12'],
    [{ unit: 'Spc 14' }, 'Lot 14'],
    [{ unit: ' ' }, ''],
  ])('writes %o as "%s"', (names, expected) => {
    expect(toUnitQuery(names)).toBe(expected);
  });
});

describe('for any map and text', () => {
  const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1204, numRuns: 300 });
  const building = fc.integer({ min: 1, max: 30 });
  const shuffled = fc.shuffledSubarray(withRanges(30), { minLength: 30 });

  it('a listed unit finds its building alone, however it is written', () => {
    const prefix = fc.constantFrom('', '0', '#', 'apt ', 'Apt. #', 'UNIT ', ' suite  ');
    check(shuffled, building, fc.integer({ min: 1, max: 16 }), prefix, (pins, n, door, word) => {
      const match = findUnit(pins, `${word}${n * 100 + door}`);
      expect(match).toMatchObject({ kind: 'unit', pins: [{ building: `${n}` }] });
    });
  });

  it('a unit outside every range finds nothing', () => {
    check(shuffled, building, fc.integer({ min: 17, max: 100 }), (pins, n, door) => {
      expect(findUnit(pins, `${n * 100 + door}`)).toBeNull();
    });
  });

  it('a named building is the only one marked, whatever the unit', () => {
    check(shuffled, building, fc.nat(4000), (pins, n, unit) => {
      expect(findUnit(pins, `${n}-${unit}`).pins).toMatchObject([{ building: `${n}` }]);
    });
  });

  it('findUnit reads back what toUnitQuery wrote', () => {
    const names = fc.record({
      building: fc.stringMatching(/^(North |Phase 2 )?([1-9]\d?|[A-Z])$/),
      unit: fc.stringMatching(/^([A-Z]?\d{1,4}|\d{1,3}[A-Z]|[A-Z])$/),
    });
    check(names, ({ building, unit }) => {
      const pins = [pin('Annex', unit), pin(building, unit)];
      const match = findUnit(pins, toUnitQuery({ building, unit }));
      expect(match).toEqual({ kind: 'unit', pins: [pins[1]], building, unit });
    });
  });

  it('the answer is null or some of the pins, each once', () => {
    const pieces = fc.constantFrom(
      '1',
      '2',
      '04',
      'A',
      'é',
      '-',
      ' ',
      ',',
      '#',
      'bldg',
      'to',
      '🚪',
    );
    const text = fc.string({ unit: pieces, maxLength: 5 });
    check(fc.array(fc.tuple(text, text)), text, (labels, typed) => {
      const pins = labels.map((label) => pin(...label));
      const found = findUnit(pins, typed)?.pins;
      expect(found).not.toEqual([]);
      expect(pins.filter((each) => found?.includes(each))).toHaveLength(found?.length ?? 0);
    });
  });
});
