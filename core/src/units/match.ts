import { guessPlaces } from './guess';
import { PART_PATTERN, startsWith, toLabel, type Label } from './label';
import {
  firstFound,
  placesListing,
  placesNamed,
  placesWithin,
  toPlace,
  type Place,
} from './places';
import { readQuery } from './query';
import { bareName, LOT_WORD } from './words';
import type { Pin } from '../api/maps';
import { SEARCH_MAX_CHARACTERS } from '../limits';

/** As read from the text, fit to show: "14B", "North 3". */
interface Names {
  unit?: string;
  building?: string;
}

export interface UnitMatch extends Names {
  /**
   * `unit`: the pins list the unit. `building`: they are the building that the text names, and
   * don't list the unit, if one was given. `guess`: the unit's name only hints at them.
   */
  kind: 'unit' | 'building' | 'guess';
  pins: Pin[];
}

type Address = Required<Names>;

function toMatch(kind: UnitMatch['kind'], found: Place[], names: Names): UnitMatch | null {
  return found.length > 0 ? { kind, pins: found.map(({ pin }) => pin), ...names } : null;
}

/** A map may print unit 04 of building 12 as "04", "12-04" or "1204", and J109 as J's "109". */
function spellings({ building, unit }: Address): Label[] {
  const [buildingLabel, unitLabel] = [toLabel(building), toLabel(unit)];
  const repeatsBuilding = startsWith(unitLabel, buildingLabel);
  return [
    unitLabel,
    [...buildingLabel, ...unitLabel],
    repeatsBuilding ? unitLabel.slice(buildingLabel.length) : toLabel(building + unit),
  ];
}

function findListed(places: Place[], address: Address): UnitMatch | null {
  const inside = placesWithin(places, toLabel(address.building));
  const listing = spellings(address).map((unit) => placesListing(inside, unit));
  return toMatch('unit', firstFound(...listing), address);
}

function findAddress(places: Place[], address: Address): UnitMatch | null {
  // A map that names no buildings can neither confirm the building nor contradict it.
  if (places.every(({ building }) => building.length === 0)) {
    const { building, unit } = address;
    return (
      toMatch('unit', placesListing(places, toLabel(`${building} ${unit}`)), address) ??
      toMatch('guess', placesListing(places, toLabel(unit)), address)
    );
  }
  return findListed(places, address) ?? findBuilding(places, address);
}

function findBuilding(places: Place[], names: Names & { building: string }): UnitMatch | null {
  return toMatch('building', placesWithin(places, toLabel(names.building)), names);
}

/** Each way to cut a name into a building and a unit, the longest building first. */
function cuts(name: string): Address[] {
  return Array.from(name.matchAll(PART_PATTERN), ({ index }) => ({
    building: bareName(name.slice(0, index)),
    unit: name.slice(index),
  }))
    .slice(1)
    .reverse();
}

/** "12-204", "J109" and "109J" hold both a building and a unit. */
function findCompound(places: Place[], name: string): UnitMatch | null {
  const addresses = cuts(name);
  const letterLast = addresses
    .filter(({ unit }) => /^\D/.test(unit))
    .map(({ building, unit }) => ({ building: unit, unit: building }));
  // "12-204" names building 12 beyond doubt, while "2B" may be door B on any second floor.
  const beyondDoubt = addresses.filter(
    ({ building, unit }) => /^\d+[A-Z]?$/.test(unit) && building + unit !== name,
  );
  const matches = [
    ...[...addresses, ...letterLast].map((address) => findListed(places, address)),
    ...beyondDoubt.map((address) =>
      toMatch('building', placesNamed(places, toLabel(address.building)), address),
    ),
  ];
  return matches.find(Boolean) ?? null;
}

/** The pins for what a driver typed, or null where the map gives no ground for an answer. */
export function findUnit(pins: Pin[], text: string): UnitMatch | null {
  if (text.length > SEARCH_MAX_CHARACTERS) return null;
  const { building, unit, either } = readQuery(text);
  const places = pins.map(toPlace);

  if (building && unit) return findAddress(places, { building, unit });
  if (building) return findBuilding(places, { building }) ?? findCompound(places, building);

  const name = unit || either;
  if (!name) return null;
  return (
    toMatch('unit', placesListing(places, toLabel(name)), { unit: name }) ??
    findBuilding(places, { building: either }) ??
    findCompound(places, name) ??
    toMatch('guess', guessPlaces(places, toLabel(name)), { unit: name })
  );
}

/** The text that `findUnit` reads as this unit and building. Blank if there is neither. */
export function toUnitQuery({ unit = '', building = '' }: Names): string {
  const inUnit = readQuery(unit);
  const buildingName = bareName(building) || inUnit.building;
  const unitName = inUnit.unit || inUnit.either;

  if (buildingName) return unitName ? `Bldg ${buildingName}, ${unitName}` : `Bldg ${buildingName}`;
  if (!unitName) return '';
  // Without a word before it, apartment 12 would be taken for building 12.
  return `${LOT_WORD.test(unit) ? 'Lot' : 'Unit'} ${unitName}`;
}
