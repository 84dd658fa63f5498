import { alignQuery, getExtraTokenAfter, isExtraToken } from './alignment';
import { isSameStreet } from './classification';
import type { SearchDocument } from './document';
import { DIRECTIONS } from './lexicon';
import { couldBeCityName, detectLocalityConflict, matchesLocality } from './locality';
import { hasZipFormat, type Query } from './query';
import { isKeyword } from './tokenizer';

/** Stricter than a full match, for automatic linking: it accepts no typo and no prefix. */
export function matchesExactAddress(query: Query, document: SearchDocument): boolean {
  const tokens = query.tokens.map((token) => ({ ...token, isLast: false }));
  const alignment = alignQuery({ ...query, tokens, keywords: tokens.filter(isKeyword) }, document);
  const { street, city, unmatchedKeywords } = alignment;
  if (street?.houseNumberDifference !== 0 || !street.isComplete) return false;
  if (street.typoCount > 0 || city?.typoCount) return false;

  const hasDifferentDirections =
    street.hasExtraDirection ||
    street.missingDirections.length > 0 ||
    DIRECTIONS.has(getExtraTokenAfter(alignment, street)?.normalized ?? '');
  if (hasDifferentDirections || unmatchedKeywords.some(hasZipFormat)) return false;

  // `detectLocalityConflict` stops at a noise word, so it accepts "rear entrance, Dallas".
  const couldNameCity = tokens
    .slice(street.queryEnd)
    .some((token) => isExtraToken(alignment, token) && couldBeCityName(token));
  if (couldNameCity && !matchesLocality(alignment)) return false;
  return isSameStreet(alignment, street) && detectLocalityConflict(alignment, street) === 'none';
}
