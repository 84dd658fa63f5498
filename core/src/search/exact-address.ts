import { DIRECTIONS } from './lexicon';
import type { Listing } from './listing';
import { pointsElsewhere } from './place';
import { isZipShaped, type Query } from './query';
import { readAs, strayAfter } from './reading';
import { isSameStreet } from './verdict';

/** Stricter than a full match, for when nobody looks at the result: no typo, nothing half typed. */
export function isAtAddress(query: Query, listing: Listing): boolean {
  const finished = query.words.map((word) => ({ ...word, isLast: false }));
  const reading = readAs({ ...query, words: finished }, listing);
  const { street, city, leftovers } = reading;
  if (street?.houseGap !== 0 || !street.isWhole || street.typos > 0 || city?.typos) return false;

  const hasOtherDirections =
    street.hasExtraDirection ||
    street.missingDirections.length > 0 ||
    DIRECTIONS.has(strayAfter(reading, street)?.text ?? '');
  if (hasOtherDirections || leftovers.some(isZipShaped)) return false;
  return isSameStreet(reading, street) && pointsElsewhere(reading, street) === 'no';
}
