import { isZipShaped, type AskedWord } from './query';
import { isStray, strayAfter, strayBefore, type Reading } from './reading';
import type { Run } from './runs';
import { spellingsOfState } from './states';
import { keyOf } from './words';

/** ZIPs that share this many digits lie in one area. */
const ZIP_AREA_DIGITS = 2;

/** "San Fran" will do for San Francisco, but "Spring" will not for Springfield. */
function namesCity({ city, query }: Reading): boolean {
  if (!city?.isOpening) return false;
  if (city.end - city.start > 1) return true;
  return !city.isDoubtful && (city.isWhole || city.end === query.words.length);
}

/** Whether the text gives the property's own city or ZIP. */
export function confirmsPlace(reading: Reading): boolean {
  return reading.zip?.isWhole === true || namesCity(reading);
}

function givesOtherZip(reading: Reading, tail: AskedWord[]): boolean {
  const area = keyOf(reading.listing.zip, 'written').slice(0, ZIP_AREA_DIGITS);
  return tail.some((word, index) => {
    // "order 55120", "gate code 55120".
    const previous = tail[index - 1];
    if (previous?.isChatter && !spellingsOfState(previous.written)) return false;
    if (!isZipShaped(word) || !isStray(reading, word)) return false;
    return !namesCity(reading) || !word.written.startsWith(area);
  });
}

/** Many a state's code is a word too, so it counts only where an address would have it. */
function givesOtherState(reading: Reading, tail: AskedWord[]): boolean {
  const zipAt = tail.findIndex(isZipShaped);
  const beforeZip = zipAt < 0 ? tail : tail.slice(0, zipAt);
  const own = reading.listing.regions.map((region) => keyOf(region, 'written'));
  return [1, 2].some((length) => {
    const words = beforeZip.slice(-length);
    const key = keyOf(words, 'written');
    if (!spellingsOfState(key) || own.includes(key)) return false;
    const isUnused = words.every(
      (word) => word.role === 'filler' || reading.leftovers.includes(word),
    );
    return isUnused && !beforeZip.at(-length - 1)?.isChatter;
  });
}

function mayBeTown(word: AskedWord | undefined): boolean {
  return word !== undefined && word.text.length > 1 && !/\d/.test(word.text);
}

function mayGiveOtherTown(reading: Reading, tail: AskedWord[]): boolean {
  const { city, leftovers } = reading;
  if (city && namesCity(reading)) {
    // "South San Francisco", "Miami Beach".
    return mayBeTown(strayBefore(reading, city)) || mayBeTown(strayAfter(reading, city));
  }
  const cityWord = city && reading.query.words[city.start];
  const next = tail.find(
    (word) => word === cityWord || (leftovers.includes(word) && mayBeTown(word)),
  );
  return next !== undefined && !next.isChatter;
}

/**
 * Whether what follows the name or address puts it somewhere else. An unknown word there may be
 * a town or the customer's name, and nothing in the text tells which.
 */
export function pointsElsewhere(reading: Reading, subject: Run): 'yes' | 'maybe' | 'no' {
  if (reading.zip?.isWhole) return 'no';
  const tail = reading.query.words.slice(subject.end);
  if (givesOtherZip(reading, tail) || givesOtherState(reading, tail)) return 'yes';
  if (!mayGiveOtherTown(reading, tail)) return 'no';
  return reading.region || reading.city ? 'yes' : 'maybe';
}
