import { LOT_DESIGNATOR, normalizeName } from './designators';
import { guessPins } from './guess';
import { hasPrefix, parseIdentifier, TOKEN_PATTERN, type Identifier } from './identifier';
import {
  filterByBuilding,
  filterByBuildingOrSection,
  filterByUnit,
  findFirstNonEmpty,
  parsePin,
  type ParsedPin,
} from './parsed-pins';
import { parseQuery } from './query';
import type { Pin } from '../api/maps';
import { SEARCH_MAX_CHARACTERS } from '../limits';

/** Names parsed from the query, formatted for display: "14B", "North 3". */
interface UnitNames {
  unit?: string;
  building?: string;
}

export interface UnitMatch extends UnitNames {
  /**
   * `unit`: the pins list the unit. `building`: the pins are the building that the query names,
   * and do not list its unit, if it has one. `guess`: the pins are inferred and can be wrong.
   */
  kind: 'unit' | 'building' | 'guess';
  pins: Pin[];
}

type Address = Required<UnitNames>;

const UNIT_NUMBER_PATTERN = /^\d+[A-Z]?$/;
const HYPHENATED_UNIT_PATTERN = /- ?\d+[A-Z]?$/;

function createMatch(
  kind: UnitMatch['kind'],
  pins: ParsedPin[],
  names: UnitNames,
): UnitMatch | null {
  return pins.length > 0 ? { kind, pins: pins.map(({ pin }) => pin), ...names } : null;
}

/** A map can list unit 04 of building 12 as "04", "12-04" or "1204", and J109 as "109" of J. */
function listUnitVariants(address: Address): Identifier[] {
  const building = parseIdentifier(address.building);
  const unit = parseIdentifier(address.unit);
  const concatenatedUnit = parseIdentifier(address.building + address.unit);
  return [
    unit,
    [...building, ...unit],
    hasPrefix(unit, building) ? unit.slice(building.length) : concatenatedUnit,
  ];
}

function matchUnitInBuilding(pins: ParsedPin[], address: Address): UnitMatch | null {
  const buildingPins = filterByBuildingOrSection(pins, parseIdentifier(address.building));
  const candidateLists = listUnitVariants(address).map((unit) => filterByUnit(buildingPins, unit));
  return createMatch('unit', findFirstNonEmpty(...candidateLists), address);
}

function matchBuilding(pins: ParsedPin[], names: UnitNames): UnitMatch | null {
  const building = parseIdentifier(names.building ?? '');
  return createMatch('building', filterByBuildingOrSection(pins, building), names);
}

function matchAddress(pins: ParsedPin[], address: Address): UnitMatch | null {
  const hasBuildingNames = pins.some(({ building }) => building.length > 0);
  if (hasBuildingNames) return matchUnitInBuilding(pins, address) ?? matchBuilding(pins, address);

  // The map cannot confirm `building`, so a match on `unit` alone is a guess.
  const { building, unit } = address;
  return (
    createMatch('unit', filterByUnit(pins, parseIdentifier(`${building} ${unit}`)), address) ??
    createMatch('guess', filterByUnit(pins, parseIdentifier(unit)), address)
  );
}

/** Splits `name` into a building and a unit at each token boundary, longest building first. */
function splitCompoundName(name: string): Address[] {
  const boundaries = Array.from(name.matchAll(TOKEN_PATTERN), ({ index }) => index).slice(1);
  return boundaries.reverse().map((index) => ({
    building: normalizeName(name.slice(0, index)),
    unit: name.slice(index),
  }));
}

/** Matches "12-204", "J109" or "109J" to a building that lists the unit. */
function matchCompoundUnit(pins: ParsedPin[], name: string): UnitMatch | null {
  const addresses = splitCompoundName(name);
  const swappedAddresses = addresses
    .filter(({ unit }) => /^\D/.test(unit))
    .map(({ building, unit }) => ({ building: unit, unit: building }));
  for (const address of [...addresses, ...swappedAddresses]) {
    const match = matchUnitInBuilding(pins, address);
    if (match) return match;
  }
  return null;
}

/** Matches "12-204" to building 12. Excludes "2-B", which can be door B on any second floor. */
function matchCompoundBuilding(
  pins: ParsedPin[],
  name: string,
  kind: UnitMatch['kind'],
): UnitMatch | null {
  for (const address of splitCompoundName(name)) {
    const hasSeparator = address.building + address.unit !== name;
    if (!hasSeparator || !UNIT_NUMBER_PATTERN.test(address.unit)) continue;

    const buildingPins = filterByBuilding(pins, parseIdentifier(address.building));
    if (buildingPins.length > 0) return createMatch(kind, buildingPins, address);
  }
  return null;
}

/** Returns the `pins` that match the query `text`, or null if none does. */
export function findUnit(pins: Pin[], text: string): UnitMatch | null {
  if (pins.length === 0 || text === '' || text.length > SEARCH_MAX_CHARACTERS) return null;
  const { building, unit, ambiguousName } = parseQuery(text);
  const parsedPins = pins.map(parsePin);

  if (building && unit) return matchAddress(parsedPins, { building, unit });
  if (building) {
    return (
      matchBuilding(parsedPins, { building }) ??
      matchCompoundUnit(parsedPins, building) ??
      matchCompoundBuilding(parsedPins, building, 'building')
    );
  }

  const name = unit || ambiguousName;
  const identifier = parseIdentifier(name);
  // Only a hyphen reliably separates a building from a unit: "1,204" can be unit 1204.
  const compoundKind = HYPHENATED_UNIT_PATTERN.test(name) ? 'building' : 'guess';
  return (
    createMatch('unit', filterByUnit(parsedPins, identifier), { unit: name }) ??
    matchBuilding(parsedPins, { building: ambiguousName }) ??
    matchCompoundUnit(parsedPins, name) ??
    matchCompoundBuilding(parsedPins, name, compoundKind) ??
    createMatch('guess', guessPins(parsedPins, identifier), { unit: name })
  );
}

/** Formats a query for `findUnit`. Returns an empty string if both names are empty. */
export function toUnitQuery({ unit = '', building = '' }: UnitNames): string {
  if (!unit && !building) return '';
  const parsedUnit = parseQuery(unit);
  const buildingName = normalizeName(building) || parsedUnit.building;
  const unitName = parsedUnit.unit || parsedUnit.ambiguousName;

  if (buildingName) return unitName ? `Bldg ${buildingName}, ${unitName}` : `Bldg ${buildingName}`;
  if (!unitName) return '';
  // Without a designator, apartment 12 would match building 12.
  return `${LOT_DESIGNATOR.test(unit) ? 'Lot' : 'Unit'} ${unitName}`;
}
