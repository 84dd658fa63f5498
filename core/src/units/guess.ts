import { isLetter, isNumber, type Label } from './label';
import { firstFound, placesListing, placesNamed, type Place } from './places';
import { includesUnit, type Span } from './spans';

/** The buildings that a unit's name hints at: 12 for 1204 and 12204, and 14 or B for 14B. */
function hintedBuildings([first, second, ...rest]: Label): Label[] {
  if (first === undefined || rest.length > 0) return [];
  if (second === undefined) {
    if (!isNumber(first) || first < 100) return [];
    return [[Math.floor(first / (first < 10_000 ? 100 : 1000))]];
  }
  if (isNumber(first) && isLetter(second)) return [[first], [second]];
  return isLetter(first) && isNumber(second) ? [[first]] : [];
}

/** A building that lists its units has already said that this one is not among them. */
function guessByBuilding(places: Place[], unit: Label): Place[] {
  return hintedBuildings(unit)
    .flatMap((name) => placesNamed(places, name))
    .filter(({ spans }) => spans.length === 0);
}

/** "1204B" may be a bedroom of 1204, unless letters here stand for buildings. */
function guessWithoutLetter(places: Place[], unit: Label): Place[] {
  const hasLetteredBuildings = places.some(({ building }) => isLetter(building[0]));
  if (hasLetteredBuildings || !isLetter(unit.at(-1))) return [];
  return placesListing(places, unit.slice(0, -1));
}

/** A bare 104 may be short for A104 or 104B. */
function guessByNumberAlone(places: Place[], unit: Label): Place[] {
  const doorNumbers = (span: Span): Span => span.filter(({ low }) => isNumber(low)).slice(-1);
  return places.filter(({ spans }) => spans.some((span) => includesUnit(doorNumbers(span), unit)));
}

/** Where a unit that no pin lists is likely to be. */
export function guessPlaces(places: Place[], unit: Label): Place[] {
  return firstFound(
    guessWithoutLetter(places, unit),
    guessByNumberAlone(places, unit),
    guessByBuilding(places, unit),
  );
}
