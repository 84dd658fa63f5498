import fc from 'fast-check';
import { expect, it } from 'vitest';

import { extractUnit } from './extract';
import { findUnit, toUnitQuery } from './match';

function createPin(building, units) {
  return { x: 0.5, y: 0.5, building, units };
}

function listIntegers(first, count) {
  return Array.from({ length: count }, (_, index) => first + index);
}

function assertProperty(...args) {
  fc.assert(fc.property(...args), { seed: 1204, numRuns: 500 });
}

const RANGE_PINS = listIntegers(1, 30).map((number) =>
  createPin(`${number}`, `${number}01-${number}16`),
);
const BUILDING_ONLY_PINS = listIntegers(1, 59).map((number) => createPin(`${number}`));

const anyPinOrder = fc.shuffledSubarray(RANGE_PINS, { minLength: RANGE_PINS.length });
const anyBuilding = fc.integer({ min: 1, max: 30 });
const anyListedDoor = fc.integer({ min: 1, max: 16 });
const anyUnitPrefix = fc.constantFrom('', '0', '#', 'apt ', 'Apt. #', 'UNIT ', ' suite  ');
/** Crosses 100, where an abbreviated range and a descending range are ambiguous. */
const anyUnit = fc.integer({ min: 70, max: 150 });

/** A printed range, and the enumerated units that serve as the oracle. */
const anyRange = fc
  .record({
    first: anyUnit,
    count: fc.integer({ min: 2, max: 20 }),
    separator: fc.constantFrom('-', ' - ', ' -', '- ', '–', ' to ', ' thru '),
    isDescending: fc.boolean(),
  })
  .map(({ first, count, separator, isDescending }) => {
    const units = listIntegers(first, count);
    if (isDescending) units.reverse();
    return { units, text: `${units[0]}${separator}${units.at(-1)}` };
  });

const anyRangeList = fc.uniqueArray(anyRange, {
  minLength: 1,
  maxLength: 3,
  selector: ({ units }) => units[0],
});

/** Buildings A, B, C and so on, whose ranges can overlap. */
const anySite = fc.array(anyRangeList, { minLength: 1, maxLength: 6 }).map((rangeLists) =>
  rangeLists.map((ranges, index) => ({
    pin: createPin('ABCDEF'[index], ranges.map(({ text }) => text).join(', ')),
    units: ranges.flatMap(({ units }) => units),
  })),
);

it('matches exactly the pins whose enumerated units include the unit', () => {
  assertProperty(anySite, anyUnit, anyUnitPrefix, (site, unit, prefix) => {
    const pins = site.map(({ pin }) => pin);
    const expectedPins = site.filter(({ units }) => units.includes(unit)).map(({ pin }) => pin);

    expect(findUnit(pins, `${prefix}${unit}`)?.pins ?? []).toEqual(expectedPins);
  });
});

it('reports a unit match in a named building only if that building lists the unit', () => {
  assertProperty(anySite, anyUnit, (site, unit) => {
    const pins = site.map(({ pin }) => pin);
    const expectedKind = site[0].units.includes(unit) ? 'unit' : 'building';

    expect(findUnit(pins, `Bldg A #${unit}`)).toMatchObject({
      kind: expectedKind,
      pins: [pins[0]],
    });
  });
});

it('prefers an exact unit to every range', () => {
  assertProperty(anySite, anyUnit, (site, unit) => {
    const exactPin = createPin('Annex', `${unit}`);
    const pins = [...site.map(({ pin }) => pin), exactPin];

    expect(findUnit(pins, `${unit}`).pins).toEqual([exactPin]);
  });
});

it('matches the unit of a pasted address in any pin order', () => {
  assertProperty(anyPinOrder, anyBuilding, anyListedDoor, (pins, building, door) => {
    const address = `4200 Oak Ridge Dr Apt ${building * 100 + door}, Austin, TX 78745`;

    expect(findUnit(pins, toUnitQuery(extractUnit(address)))).toMatchObject({
      kind: 'unit',
      pins: [{ building: `${building}` }],
    });
  });
});

it('does not guess a building that lists other units', () => {
  assertProperty(anyBuilding, fc.integer({ min: 17, max: 100 }), (building, door) => {
    expect(findUnit(RANGE_PINS, `${building * 100 + door}`)).toBeNull();
  });
});

it('only guesses from a unit number when the map has no unit lists', () => {
  assertProperty(anyBuilding, anyListedDoor, anyUnitPrefix, (building, door, prefix) => {
    expect(findUnit(BUILDING_ONLY_PINS, `${prefix}${building * 100 + door}`)).toMatchObject({
      kind: 'guess',
      pins: [{ building: `${building}` }],
    });
  });
});

it('never matches a designated unit to the building with the same number', () => {
  const anySuffix = fc.constantFrom('', ' Room 3', ', 78745', ', Austin TX', ' floor 2');
  assertProperty(anyBuilding, anySuffix, (unit, suffix) => {
    expect(findUnit(BUILDING_ONLY_PINS, `Apt ${unit}${suffix}`)).toBeNull();
  });
});

it('matches only the building before a hyphen, for any unit after it', () => {
  assertProperty(anyBuilding, fc.nat(4000), (building, unit) => {
    const match = findUnit(RANGE_PINS, `${building}-${unit}`);

    expect(match.pins).toMatchObject([{ building: `${building}` }]);
  });
});

it('round-trips a building and a unit through toUnitQuery', () => {
  const anyBuildingName = fc.stringMatching(/^(North |Phase 2 )?([1-9]\d?|[A-Z])$/);
  const anyUnitName = fc.stringMatching(/^([A-Z]?\d{1,4}|\d{1,3}[A-Z]|[A-Z])$/);
  assertProperty(anyBuildingName, anyUnitName, (building, unit) => {
    const expectedPin = createPin(building, unit);
    const pins = [createPin('Annex', unit), expectedPin];

    const match = findUnit(pins, toUnitQuery({ building, unit }));

    expect(match).toEqual({ kind: 'unit', pins: [expectedPin], building, unit });
  });
});

it('returns null or a non-empty subset of the pins for malformed input', () => {
  const fragments = ['1', '2', '04', 'A', 'é', '-', ' ', ',', '#', 'bldg', 'to', '🚪'];
  const anyText = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 5 });
  assertProperty(fc.array(fc.tuple(anyText, anyText)), anyText, (labels, text) => {
    const pins = labels.map((label) => createPin(...label));

    const matchedPins = findUnit(pins, text)?.pins;

    expect(matchedPins).not.toEqual([]);
    expect(pins.filter((pin) => matchedPins?.includes(pin))).toHaveLength(matchedPins?.length ?? 0);
  });
});
