import type { Assignment } from './assignments';
import { areAdjacent, getMatchedTokens, isTrailingPrefix, type PhraseMatch } from './phrase-match';
import { isLongQuery, isSignificant, type Query, type QueryToken } from './query';
import { MAX_NEARBY_DIFFERENCE, type StreetMatch } from './street-match';

function isLocality({ field }: Assignment): boolean {
  return field === 'city' || field === 'zip';
}

/** False if `match` has only numbers and noise: "3.2 mi" is not 3 2nd St, nor "have a" A St. */
function hasSignificantWord(match: PhraseMatch, tokens: QueryToken[]): boolean {
  return getMatchedTokens(tokens, match).some(
    (token) => isSignificant(token) && token.numeralKind !== 'cardinal',
  );
}

/** Whether the query has other significant tokens, but no other match next to `match`. */
function isIsolated(match: PhraseMatch, others: Assignment[], tokens: QueryToken[]): boolean {
  if (others.some((other) => areAdjacent(match, other.match, tokens))) return false;
  const matchedTokens = getMatchedTokens(tokens, match);
  return tokens.some((token) => isSignificant(token) && !matchedTokens.includes(token));
}

/** True for "4500 US 19", whose street has two tokens, and for "701 A, Galt". */
function isEvidentAddress(match: StreetMatch, others: Assignment[], tokens: QueryToken[]): boolean {
  if (match.houseNumberDifference !== 0) return false;
  if (match.fieldEnd - match.fieldStart > 1) return true;
  return others
    .filter((other) => isLocality(other) && other.match.queryStart >= match.queryEnd)
    .some((locality) => areAdjacent(match, locality.match, tokens));
}

function isIncidentalStreet(
  match: StreetMatch,
  others: Assignment[],
  tokens: QueryToken[],
): boolean {
  if (match.hasType) return false;
  if (!hasSignificantWord(match, tokens)) return !isEvidentAddress(match, others, tokens);
  const hasHouseNumber = (match.houseNumberDifference ?? Infinity) <= MAX_NEARBY_DIFFERENCE;
  return !hasHouseNumber && isIsolated(match, others, tokens);
}

function isIncidental(
  { field, match }: Assignment,
  others: Assignment[],
  tokens: QueryToken[],
): boolean {
  if ('hasType' in match) return isIncidentalStreet(match, others, tokens);
  if (field === 'city') {
    const isExact = match.isComplete && match.typoCount === 0;
    if ((isExact || isTrailingPrefix(match, tokens)) && others.length > 0) return false;
    return !hasSignificantWord(match, tokens) || isIsolated(match, others, tokens);
  }
  if (field === 'houseNumber') {
    const hasAddressField = others.some((other) => other.field === 'street' || isLocality(other));
    return !hasAddressField && isIsolated(match, others, tokens);
  }
  return field === 'nameRemainder' && isIsolated(match, others, tokens);
}

/** Returns the weak matches that a long text has by chance, such as "mail" for Main St. */
export function findIncidentalAssignments(assignments: Assignment[], query: Query): Assignment[] {
  if (!isLongQuery(query)) return [];
  return assignments.filter((assignment) => {
    const others = assignments.filter((other) => other !== assignment);
    return isIncidental(assignment, others, query.tokens);
  });
}
