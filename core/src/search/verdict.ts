import { APARTMENTS, DIRECTIONS, STREET_TYPES } from './lexicon';
import { confirmsPlace, pointsElsewhere } from './place';
import { isTelling } from './query';
import { isSpelled, isStray, strayAfter, strayBefore, type Reading } from './reading';
import type { Run } from './runs';
import { NEARBY_HOUSE_GAP, type StreetRun } from './street-runs';

/** A neighbor is the close match that only its house number keeps from being full. */
export type Verdict = 'full' | 'neighbor' | 'close' | 'none';

function countTelling({ query }: Reading, run: Run | undefined): number {
  return run ? query.words.slice(run.start, run.end).filter(isTelling).length : 0;
}

/** Not "Oak Hill Rd" or "Oak Ave" for Oak St, nor "S Main St" for N Main St. */
export function isSameStreet(reading: Reading, street: StreetRun): boolean {
  const next = strayAfter(reading, street);
  const hasOtherDirection = street.hasExtraDirection || DIRECTIONS.has(next?.text ?? '');
  if (hasOtherDirection && street.missingDirections.length > 0) return false;
  if (next && STREET_TYPES.has(next.text)) return false;
  const goesOn = next && !street.hasType && !next.numeral && !DIRECTIONS.has(next.text);
  return !goesOn && isSpelled(reading, street);
}

/** "Oak Ridge Manor", "Oak Ridge at Elm" and "Oak Ridge Apartments II" are not Oak Ridge. */
function nameGoesOn(reading: Reading, name: Run): boolean {
  const { words } = reading.query;
  const nextAt = words.findIndex((word, index) => index >= name.end && word.role !== 'filler');
  const next = words[nextAt];
  if (!isStray(reading, next)) return false;
  // One digit is likely a phase, and more of them a unit.
  if (/\d/.test(next.text)) return next.numeral === 'roman' || next.text.length === 1;
  const isClosed = words.slice(name.end - 1, nextAt).some((word) => word.text === APARTMENTS);
  return !isClosed && !words.slice(name.end, nextAt + 1).some((word) => word.opensClause);
}

/** "Sunset Park Place" and "500 Park Place" are not Park Place, but "Ana Diaz Park Place" is. */
function nameStartsEarlier(reading: Reading, name: Run): boolean {
  const previous = strayBefore(reading, name);
  if (!previous) return false;
  if (previous.numeral || DIRECTIONS.has(previous.text)) return true;
  return reading.leftovers.length === 1 || countTelling(reading, name) === 1;
}

/** Nothing but words of the property: the driver is looking through a list, not for a door. */
function isBrowsing({ query, leftovers }: Reading): boolean {
  return leftovers.length === 0 && !query.words.some((word) => word.role === 'unit');
}

function isPartOfNameEnough(reading: Reading, name: Run): boolean {
  const { query, leftovers, street, city, region } = reading;
  // "Oak Apartments" is a finished name, and not that of Oak Ridge.
  const next = query.words[name.end];
  if (next?.text === APARTMENTS && next.role === 'filler') return false;
  // Nor is "oak ridge" Oak Manor on Ridge Road, or in Ridgefield.
  if (street && !street.hasType) return false;
  const place = city ?? region;
  if (place && !place.isWhole && countTelling(reading, name) < 2) return false;
  return name.isOpening ? !leftovers.some(isTelling) : isBrowsing(reading);
}

function isSameName(reading: Reading, name: Run): boolean {
  const { query, leftovers, street } = reading;
  if (name.isDoubtful || nameStartsEarlier(reading, name) || nameGoesOn(reading, name)) {
    return false;
  }
  const words = query.words.slice(name.start, name.end);
  if (!words.some((word) => isTelling(word) && !word.numeral)) return leftovers.length === 0;

  const { addressStart = name.start } = query;
  if (addressStart < name.start) return false;
  // A complex may have doors on several streets, but then more than its name has to agree.
  if (addressStart >= name.end) {
    return name.isWhole && (confirmsPlace(reading) || isSpelled(reading, street));
  }
  return name.isWhole || isPartOfNameEnough(reading, name);
}

/** A street, a city, a ZIP or a house number on its own. */
function isSameArea(reading: Reading): boolean {
  const { name, street, city } = reading;
  if (name || !isBrowsing(reading) || (city && !confirmsPlace(reading))) return false;
  return !street || (street.houseGap === undefined && isSameStreet(reading, street));
}

function isWorthShowing(reading: Reading): boolean {
  const { name, restOfName, street, city, leftovers } = reading;
  const matched = Math.max(
    countTelling(reading, name) + countTelling(reading, restOfName),
    countTelling(reading, street),
  );
  const unmatched = leftovers.filter(isTelling).length;
  if (matched === 0) return city !== undefined && leftovers.length === 0;
  const isExactName = name?.isWhole === true && name.typos === 0;
  return matched > 1 || isExactName || unmatched + reading.typos <= 1;
}

/** `isNearDriver` settles the doubt over unknown words after a name or an address. */
export function judge(reading: Reading, isNearDriver: boolean): Verdict {
  const { name, street } = reading;
  function isHere(subject: Run): boolean {
    const elsewhere = pointsElsewhere(reading, subject);
    return elsewhere === 'no' || (elsewhere === 'maybe' && isNearDriver);
  }

  const isOnStreet = street && isSameStreet(reading, street) && isHere(street);
  const houseGap = (isOnStreet ? street.houseGap : undefined) ?? Infinity;
  if (houseGap === 0 || isSameArea(reading)) return 'full';
  if (name && isSameName(reading, name) && isHere(name)) return 'full';
  if (houseGap <= NEARBY_HOUSE_GAP) return 'neighbor';
  return isWorthShowing(reading) ? 'close' : 'none';
}
