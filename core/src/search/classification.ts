import {
  countExtraTokens,
  countSignificantTokens,
  getExtraTokenAfter,
  hasPropertySuffix,
  isExtraToken,
  type Alignment,
} from './alignment';
import { isCompleteOrPrefix } from './assignments';
import { APARTMENTS, DIRECTIONS, STREET_TYPES } from './lexicon';
import { detectLocalityConflict, isProseWithoutLocality, matchesLocality } from './locality';
import { areAdjacent, getMatchedTokens, type PhraseMatch } from './phrase-match';
import { isGeneric, isSignificant } from './query';
import { MAX_NEARBY_DIFFERENCE, type StreetMatch } from './street-match';
import { isKeyword } from './tokenizer';

/** A `nearbyAddress` would be `full` but for a small difference in the house number. */
export type MatchClass = 'full' | 'nearbyAddress' | 'partial' | 'none';

/** False for "Oak Hill Rd" or "Oak Ave" against Oak St, and for "S Main St" against N Main St. */
export function isSameStreet(alignment: Alignment, street: StreetMatch): boolean {
  const next = getExtraTokenAfter(alignment, street);
  const isDirectionNext = next !== undefined && DIRECTIONS.has(next.normalized);
  const hasExtraDirection = street.hasExtraDirection || isDirectionNext;
  if (hasExtraDirection && street.missingDirections.length > 0) return false;
  if (next && STREET_TYPES.has(next.normalized)) return false;
  const hasLongerName = next && !street.hasType && !next.numeralKind && !isDirectionNext;
  return !hasLongerName && isCompleteOrPrefix(street, alignment.query);
}

/** True for "Oak Ridge Manor", "Oak Ridge at Elm" and "Oak Ridge Apts II" against Oak Ridge. */
function hasExtraNameSuffix(alignment: Alignment, { queryEnd }: PhraseMatch): boolean {
  const { tokens } = alignment.query;
  const nextIndex = tokens.findIndex(({ role }, index) => index >= queryEnd && role !== 'stopWord');
  const next = tokens[nextIndex];
  if (!isExtraToken(alignment, next)) return false;
  // A single digit is probably a phase, and a longer number a unit.
  if (/\d/.test(next.normalized)) {
    return next.numeralKind === 'roman' || next.normalized.length === 1;
  }
  const endsWithApartments = tokens
    .slice(queryEnd - 1, nextIndex)
    .some(({ normalized }) => normalized === APARTMENTS);
  const endsClause = tokens.slice(queryEnd, nextIndex + 1).some((token) => token.startsClause);
  return !endsWithApartments && !endsClause;
}

/**
 * True for "Sunset Park Place", "Reserve at Park Place" and "500 Park Place" against Park Place.
 * Two extra words, as in "Ana Diaz Park Place", are more likely the customer's name.
 */
function hasExtraNamePrefix(alignment: Alignment, name: PhraseMatch): boolean {
  const { tokens } = alignment.query;
  let previousIndex = name.queryStart - 1;
  while (tokens[previousIndex]?.role === 'stopWord') previousIndex -= 1;
  const previous = tokens[previousIndex];
  const startsClause = tokens
    .slice(previousIndex + 1, name.queryStart + 1)
    .some((token) => token.startsClause);
  if (startsClause || !isExtraToken(alignment, previous)) return false;
  if (countExtraTokens(alignment) === 1) return true;
  if (previousIndex < name.queryStart - 1) return false;
  if (previous.numeralKind || DIRECTIONS.has(previous.normalized)) return true;
  return countSignificantTokens(alignment, name) === 1;
}

/** A query with no unit whose keywords all match filters a list; it is not a delivery address. */
function isFilterQuery({ query, unmatchedKeywords }: Alignment): boolean {
  return unmatchedKeywords.length === 0 && !query.tokens.some(({ role }) => role === 'unit');
}

function isPartialNameSufficient(alignment: Alignment, name: PhraseMatch): boolean {
  const { query, street, city, region } = alignment;
  // "Oak Apartments" is a complete name, and a different one from Oak Ridge.
  const next = query.tokens[name.queryEnd];
  if (next?.normalized === APARTMENTS && next.role === 'stopWord') return false;
  // "oak ridge" does not mean Oak Manor on Ridge Road, or Oak Manor in Ridgefield.
  if (street && !street.hasType) return false;
  const locality = city ?? region;
  if (locality && !locality.isComplete && countSignificantTokens(alignment, name) < 2) return false;
  return name.isAnchored ? countExtraTokens(alignment) === 0 : isFilterQuery(alignment);
}

/** A weak match can occur by chance in any text: a number, or one generic or misspelled word. */
function isWeakNameMatch({ query }: Alignment, name: PhraseMatch): boolean {
  const tokens = getMatchedTokens(query.tokens, name);
  const words = tokens.filter((token) => isSignificant(token) && !token.numeralKind);
  if (words.length === 0) return true;
  const isSingleWord =
    tokens.filter(isKeyword).length === 1 && tokens.at(-1)?.normalized !== APARTMENTS;
  return isSingleWord && (name.typoCount > 0 || tokens.every(isGeneric));
}

/** Whether the address at `addressIndex` includes the document's street, city or ZIP. */
function matchesAddressField(
  { query, street, city, zip }: Alignment,
  addressIndex: number,
): boolean {
  return [street, city, zip].some(
    (match) => match && match.queryStart >= addressIndex && isCompleteOrPrefix(match, query),
  );
}

function isSameName(alignment: Alignment, name: PhraseMatch): boolean {
  const { query, unmatchedKeywords } = alignment;
  if (name.isAmbiguous) return false;
  if (hasExtraNamePrefix(alignment, name) || hasExtraNameSuffix(alignment, name)) return false;
  if (isWeakNameMatch(alignment, name) && unmatchedKeywords.length > 0) return false;

  const { addressIndex = name.queryStart } = query;
  if (addressIndex < name.queryStart) return false;
  // A complex can have addresses on several streets, but then a second field must match too.
  if (addressIndex >= name.queryEnd) {
    return name.isComplete && matchesAddressField(alignment, addressIndex);
  }
  return name.isComplete || isPartialNameSufficient(alignment, name);
}

/** Whether the query is only the document's street, city, ZIP or house number. */
function isSameArea(alignment: Alignment): boolean {
  const { name, street, city } = alignment;
  if (name || !isFilterQuery(alignment) || (city && !matchesLocality(alignment))) return false;
  return !street || (street.houseNumberDifference === undefined && isSameStreet(alignment, street));
}

/** The query has the city or ZIP, and the house number somewhere other than before the street. */
function hasDetachedHouseNumber(alignment: Alignment): boolean {
  const { houseNumber, query, document } = alignment;
  if (!houseNumber || !matchesLocality(alignment)) return false;
  return (
    query.tokens[houseNumber.queryStart]?.normalized === document.street.houseNumber?.normalized
  );
}

/** True for "Wysong, Alhambra" against Wysong Plaza in Alhambra. */
function hasNameBesideLocality(alignment: Alignment): boolean {
  const { name, city, zip, query } = alignment;
  if (!name?.isAnchored || name.isAmbiguous || !matchesLocality(alignment)) return false;
  return [city, zip].some((locality) => locality && areAdjacent(name, locality, query.tokens));
}

function isPartialMatch(alignment: Alignment): boolean {
  const { name, nameRemainder, street, city, unmatchedKeywords, typoCount } = alignment;
  const matchedCount = Math.max(
    countSignificantTokens(alignment, name) + countSignificantTokens(alignment, nameRemainder),
    countSignificantTokens(alignment, street),
  );
  if (hasDetachedHouseNumber(alignment) || hasNameBesideLocality(alignment)) return true;
  if (matchedCount === 0) return city !== undefined && unmatchedKeywords.length === 0;
  const isExactName = name?.isComplete === true && name.typoCount === 0;
  return matchedCount > 1 || isExactName || countExtraTokens(alignment) + typoCount <= 1;
}

function isLocalityCompatible(
  alignment: Alignment,
  match: PhraseMatch,
  isNearDriver: boolean,
): boolean {
  const conflict = detectLocalityConflict(alignment, match);
  return conflict === 'none' || (conflict === 'possible' && isNearDriver);
}

function classifyFields(alignment: Alignment, isNearDriver: boolean): MatchClass {
  const { name, street } = alignment;
  const isOnStreet =
    street &&
    isSameStreet(alignment, street) &&
    isLocalityCompatible(alignment, street, isNearDriver);
  const houseNumberDifference = (isOnStreet ? street.houseNumberDifference : undefined) ?? Infinity;
  if (houseNumberDifference === 0 || isSameArea(alignment)) return 'full';
  const hasAddressFormat = alignment.query.addressIndex !== undefined;
  if (isOnStreet && !hasAddressFormat && hasDetachedHouseNumber(alignment)) return 'full';
  if (name && isSameName(alignment, name) && isLocalityCompatible(alignment, name, isNearDriver)) {
    return 'full';
  }
  if (houseNumberDifference <= MAX_NEARBY_DIFFERENCE) return 'nearbyAddress';
  return isPartialMatch(alignment) ? 'partial' : 'none';
}

/** False for "2 large" against 2 Large St, and for "the school" against School Apartments. */
function hasDistinctiveMatch({ query, document, name, street }: Alignment): boolean {
  if (street && (street.hasType || !document.street.type)) return true;
  if (!name) return false;
  const nameKeywords = document.name.slice(name.fieldStart, name.fieldEnd).filter(isKeyword);
  return nameKeywords.length > 1 || hasPropertySuffix(name, query);
}

/** `isNearDriver` confirms a match that the text alone leaves uncertain. */
export function classifyMatch(alignment: Alignment, isNearDriver: boolean): MatchClass {
  const matchClass = classifyFields(alignment, isNearDriver);
  if (matchClass === 'none' || isNearDriver || !isProseWithoutLocality(alignment)) {
    return matchClass;
  }
  return hasDistinctiveMatch(alignment) ? matchClass : 'partial';
}
