import type { SearchDocument } from './document';
import {
  findPhraseMatches,
  isBareNumber,
  isTrailingPrefix,
  type PhraseMatch,
} from './phrase-match';
import { isLongQuery, isSignificant, isSingleGenericWord, type Query } from './query';
import { findStreetMatches, type StreetMatch } from './street-match';
import type { Token } from './tokenizer';

export interface FieldMatches {
  name?: PhraseMatch;
  street?: StreetMatch;
  /** A house number that is not followed by its street. */
  houseNumber?: PhraseMatch;
  city?: PhraseMatch;
  region?: PhraseMatch;
  zip?: PhraseMatch;
  /** A second, out-of-order span of the name. It adds to the score, but stays unmatched. */
  nameRemainder?: PhraseMatch;
}

type Field = keyof FieldMatches;

/** A span of the query that could be assigned to `field`. */
export interface Assignment {
  field: Field;
  match: PhraseMatch | StreetMatch;
  score: number;
  priority: number;
}

const FIELD_WEIGHTS: Record<Field, number> = {
  name: 1,
  street: 0.85,
  houseNumber: 0.8,
  city: 0.87,
  region: 0.5,
  zip: 0.8,
  nameRemainder: 0.7,
};
const ADDRESS_WEIGHT = 1;
/** Proportional to the score, so that splitting a query across fields earns no extra bonus. */
const ANCHORED_BONUS_FACTOR = 0.08;
const COMPLETE_BONUS = 0.05;
const GENERIC_BONUS_FACTOR = 0.02;
const TRAILING_CITY_PRIORITY = 0.5;

function includesHouseNumber(match: PhraseMatch | StreetMatch): boolean {
  return 'houseNumberDifference' in match && match.houseNumberDifference !== undefined;
}

function getPhraseBonus(match: PhraseMatch, query: Query): number {
  const anchoredBonus = match.startsField ? match.score * ANCHORED_BONUS_FACTOR : 0;
  const bonus = anchoredBonus + (match.coversField ? COMPLETE_BONUS : 0);
  // For "park", a nearby Sunset Park must outrank a more distant Park Apartments.
  return isSingleGenericWord(query) ? bonus * GENERIC_BONUS_FACTOR : bonus;
}

function createAssignments(field: Field, matches: PhraseMatch[], query: Query): Assignment[] {
  return matches.map((match) => {
    const weight = includesHouseNumber(match) ? ADDRESS_WEIGHT : FIELD_WEIGHTS[field];
    const score = (match.score + getPhraseBonus(match, query)) * weight;
    // After other keywords, "Howard" is the city, even if the property's name contains it too.
    const isTrailingCity =
      field === 'city' &&
      match.isComplete &&
      query.tokens.slice(0, match.queryStart).some(isSignificant);
    return { field, match, score, priority: score + (isTrailingCity ? TRAILING_CITY_PRIORITY : 0) };
  });
}

/** Whether `match` covers its field, or is a prefix of it that ends the query. */
export function isCompleteOrPrefix(match: PhraseMatch | undefined, query: Query): boolean {
  if (!match || match.isAmbiguous) return false;
  return match.isComplete || isTrailingPrefix(match, query.tokens);
}

/** A prefix of a state or a ZIP counts only after other tokens. */
function filterQualifiers(matches: PhraseMatch[], query: Query): PhraseMatch[] {
  return matches.filter(
    (match) => isCompleteOrPrefix(match, query) && (match.isComplete || match.queryStart > 0),
  );
}

/** In a long text, a number on its own is a quantity or a time, not the phase of a name. */
function findNameMatches(query: Query, name: Token[]): PhraseMatch[] {
  const matches = findPhraseMatches(query.tokens, name);
  if (!isLongQuery(query)) return matches;
  return matches.filter((match) => !isBareNumber(match, query.tokens));
}

/** Returns every possible assignment, in descending order of priority. */
export function findAssignments(
  query: Query,
  { name, street, city, regions, zip }: SearchDocument,
): Assignment[] {
  const { tokens } = query;
  const nameMatches = findNameMatches(query, name);
  const houseNumberField = street.houseNumber ? [street.houseNumber, ...street.directions] : [];
  const houseNumberMatches = findPhraseMatches(tokens, houseNumberField).filter(
    ({ queryStart }) => tokens[queryStart]?.numeralKind === 'cardinal',
  );
  const regionMatches = regions.flatMap((region) => findPhraseMatches(tokens, region));
  return [
    ...createAssignments('street', findStreetMatches(tokens, street), query),
    ...createAssignments('name', nameMatches, query),
    ...createAssignments('nameRemainder', nameMatches, query),
    ...createAssignments('houseNumber', houseNumberMatches, query),
    ...createAssignments('city', findPhraseMatches(tokens, city), query),
    ...createAssignments('region', filterQualifiers(regionMatches, query), query),
    ...createAssignments('zip', filterQualifiers(findPhraseMatches(tokens, zip), query), query),
  ].sort((a, b) => b.priority - a.priority);
}

export function conflictsWith(accepted: Assignment, { field, match }: Assignment): boolean {
  const other = accepted.match;
  const overlapsInQuery = match.queryStart < other.queryEnd && other.queryStart < match.queryEnd;
  if (accepted.field === field || overlapsInQuery) return true;
  if (field === 'houseNumber') return includesHouseNumber(other);
  const overlapsInField = match.fieldStart < other.fieldEnd && other.fieldStart < match.fieldEnd;
  return field === 'nameRemainder' && accepted.field === 'name' && overlapsInField;
}
