import { describe, expect, it } from 'vitest';

import { findUnit, toUnitQuery } from './match';

const createPin = (building, units) => ({ x: 0.5, y: 0.5, building, units });
const listIntegers = (count) => Array.from({ length: count }, (_, index) => index + 1);

const MAPS = {
  ranges: listIntegers(13).map((number) => createPin(`${number}`, `${number}01-${number}16`)),
  numbers: listIntegers(59).map((number) => createPin(`${number}`)),
  letters: [createPin('H', '101-108'), createPin('J', '109-114, 115-120'), createPin('K')],
  lots: listIntegers(120).map((number) => createPin(undefined, `${number}`)),
  sections: [
    createPin('North 3', '301-312'),
    createPin('North 4', '401-412'),
    createPin('South 3', '301-312'),
  ],
  repeats: [
    createPin('A', '101-116'),
    createPin('B', '101-116'),
    createPin('Bldg. 12', '101-116, 201-216'),
  ],
  doors: [
    createPin('14', '14A-14D'),
    createPin('15', '15A-15D'),
    createPin(undefined, 'C101-C116'),
  ],
  amenities: [createPin('1'), createPin('Gate 2'), createPin('Annex', 'A-D')],
  layered: [
    createPin('7'),
    createPin('A', '1-20'),
    createPin('Office', '9'),
    createPin('9'),
    createPin('30'),
  ],
};

function summarizeMatch(map, text) {
  const match = findUnit(MAPS[map], text);
  const labels = match?.pins.map(({ building, units }) => building ?? units);
  return match && `${match.kind}: ${labels.join(', ')}`;
}

describe('findUnit', () => {
  it.each([
    ...['1204', ' #1204 ', 'apt 1204', 'APT. #1204', 'Apt1204', 'Unit No. 1204', '01204', '1204,'],
    ...['Bldg 12, 1204', 'building #12 apt 1204', 'apt 1204 bldg 12', '1204 (Bldg 12)'],
    ...['bldg 12 1204', '12-1204', '12–04', '12 #1204', 'Apt 1204, 2nd floor', 'fl 2 apt 1204'],
    ...['Apt 1204, Austin TX', 'Apt 1204 Room 3', 'Room 3, Apt 1204', 'Room 1204', 'Apto 1204'],
    ...['4200 Oak Ridge Dr, Bldg 12, Apt 1204, Austin TX', 'Bldg #12 Room 1204'],
  ])('finds unit 1204 from "%s"', (text) => {
    expect(summarizeMatch('ranges', text)).toBe('unit: 12');
  });

  it.each([
    ['ranges', '0112', 'unit: 1'],
    ['ranges', '12', 'building: 12'],
    ['ranges', 'bldg 12', 'building: 12'],
    ['numbers', '12-204', 'building: 12'],
    ['numbers', 'apt 12-204', 'building: 12'],
    ['numbers', 'bldg 12 204', 'building: 12'],
    ['amenities', 'gate 2', 'building: Gate 2'],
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
  ])('on a map of %s, matches "%s"', (map, text, expected) => {
    expect(summarizeMatch(map, text)).toBe(expected);
  });

  it.each([
    ['an exact unit to a range', '9', 'unit: Office'],
    ['a range to a building', '7', 'unit: A'],
    ['a building to no match', '30', 'building: 30'],
    ['a designated building to a range', 'bldg 7', 'building: 7'],
  ])('prefers %s', (_description, text, expected) => {
    expect(summarizeMatch('layered', text)).toBe(expected);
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
  ])('returns every match, narrowed by a known building: %s, "%s"', (map, text, expected) => {
    expect(summarizeMatch(map, text)).toBe(expected);
  });

  it.each([
    ['numbers', '1204', '12'],
    ['numbers', '12204', '12'],
    ['numbers', '0112', '1'],
    ['numbers', '14B', '14'],
    ['numbers', '2-B', '2'],
    ['numbers', '12 204', '12'],
    ['numbers', '1,204', '1'],
    ['letters', 'K121', 'K'],
    ['ranges', '1204B', '12'],
    ['doors', '104', 'C101-C116'],
    ['lots', 'Bldg 3, 14', '14'],
  ])('only guesses on a map of %s from "%s"', (map, text, expected) => {
    expect(summarizeMatch(map, text)).toBe(`guess: ${expected}`);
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
    ['numbers', 'Apt 12 Room 3', 'apartment 12 is not building 12'],
    ['numbers', 'Apt 3, 78745', 'a ZIP code is not a unit of building 3'],
    ['numbers', '12, Oak Ridge Dr', 'it is a street address'],
    ['amenities', 'bldg 2', 'a gate is not a building'],
    ['amenities', '²', 'it has no tokens'],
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
  ])('returns null on a map of %s for "%s": %s', (map, text) => {
    expect(summarizeMatch(map, text)).toBeNull();
  });

  it.each(['North Gate 2', 'Visitor Parking 2', 'Mailbox 2', 'Elevator 2', 'Office 2', 'Phase 2'])(
    'does not match building 2 to the pin "%s"',
    (building) => {
      expect(findUnit([createPin(building)], 'Bldg 2')).toBeNull();
    },
  );

  it('matches building 2 inside a numbered phase', () => {
    expect(findUnit([createPin('Phase 1 Bldg 2')], 'Bldg 2')).toMatchObject({ kind: 'building' });
  });

  it.each([
    ['doors', 'apt. 14b', { unit: '14B' }],
    ['sections', 'NORTH 3 - 304', { building: 'North 3', unit: '304' }],
  ])('formats the names for display: %s, "%s"', (map, text, expected) => {
    expect(findUnit(MAPS[map], text)).toMatchObject(expected);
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
  ])('formats %o as "%s"', (names, expected) => {
    expect(toUnitQuery(names)).toBe(expected);
  });
});
