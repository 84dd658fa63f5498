import { isSameLabel, isWord, startsWith, toLabel, type Label } from './label';
import { includesUnit, isSingleUnit, type Span } from './spans';
import { readUnitList } from './unit-list';
import { bareName } from './words';
import type { Pin } from '../api/maps';

/** A pin, with its label read. */
export interface Place {
  pin: Pin;
  building: Label;
  spans: Span[];
}

export function toPlace(pin: Pin): Place {
  return { pin, building: toLabel(bareName(pin.building ?? '')), spans: readUnitList(pin) };
}

export function firstFound(...choices: Place[][]): Place[] {
  return choices.find((places) => places.length > 0) ?? [];
}

/** Where no building is plain "3", that name fits "North 3" and "South 3". */
export function placesNamed(places: Place[], name: Label): Place[] {
  return firstFound(
    places.filter(({ building }) => isSameLabel(building, name)),
    places.filter(
      ({ building }) => isWord(building[0]) && isSameLabel(building.slice(-name.length), name),
    ),
  );
}

/** The building of that name, or else the whole section: "North" holds "North 3". */
export function placesWithin(places: Place[], name: Label): Place[] {
  return firstFound(
    placesNamed(places, name),
    places.filter(({ building }) => startsWith(building, name)),
  );
}

/** Those that list the unit by itself, or else those that have it in a range. */
export function placesListing(places: Place[], unit: Label): Place[] {
  const hasUnit = (span: Span): boolean => includesUnit(span, unit);
  return firstFound(
    places.filter(({ spans }) => spans.filter(isSingleUnit).some(hasUnit)),
    places.filter(({ spans }) => spans.some(hasUnit)),
  );
}
