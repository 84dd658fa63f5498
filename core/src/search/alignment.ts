import type { SearchDocument } from './document';
import { APARTMENTS } from './lexicon';
import {
  findPhraseMatches,
  getMatchedTokens,
  isBareNumber,
  type PhraseMatch,
} from './phrase-match';
import { isSignificant, isSingleGenericWord, type Query, type QueryToken } from './query';
import { findStreetMatches, type StreetMatch } from './street-match';
import { isKeyword, type Token } from './tokenizer';

interface FieldMatches {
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

/** An assignment of a query's tokens to the fields of one document. */
export interface Alignment extends FieldMatches {
  query: Query;
  document: SearchDocument;
  unmatchedKeywords: QueryToken[];
  score: number;
  typoCount: number;
}

interface Assignment {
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
const NAME_CONTEXT_BONUS = 0.8;
const MAX_SHORT_QUERY_KEYWORDS = 4;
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
  return match.isComplete || (match.isAnchored && match.queryEnd === query.tokens.length);
}

/** A prefix of a state or a ZIP counts only after other tokens. */
function filterQualifiers(matches: PhraseMatch[], query: Query): PhraseMatch[] {
  return matches.filter(
    (match) => isCompleteOrPrefix(match, query) && (match.isComplete || match.queryStart > 0),
  );
}

/** In a long text, a number on its own is a quantity or a time, not the phase of a name. */
function findNameMatches({ tokens, keywords }: Query, name: Token[]): PhraseMatch[] {
  const matches = findPhraseMatches(tokens, name);
  if (keywords.length <= MAX_SHORT_QUERY_KEYWORDS) return matches;
  return matches.filter((match) => !isBareNumber(match, tokens));
}

function findAssignments(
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
  ];
}

function conflictsWith(accepted: Assignment, { field, match }: Assignment): boolean {
  const other = accepted.match;
  const overlapsInQuery = match.queryStart < other.queryEnd && other.queryStart < match.queryEnd;
  if (accepted.field === field || overlapsInQuery) return true;
  if (field === 'houseNumber') return includesHouseNumber(other);
  const overlapsInField = match.fieldStart < other.fieldEnd && other.fieldStart < match.fieldEnd;
  return field === 'nameRemainder' && accepted.field === 'name' && overlapsInField;
}

function coversToken({ field, match }: Assignment, index: number): boolean {
  return field !== 'nameRemainder' && match.queryStart <= index && index < match.queryEnd;
}

/** In "James Hill, Oak Ridge Apt 4", the name before a unit or "Apartments" is the property's. */
function getNameContextBonus(name: PhraseMatch | undefined, { tokens }: Query): number {
  if (!name?.coversField || name.isAmbiguous) return 0;
  const hasSuffix = tokens
    .slice(name.queryEnd - 1, name.queryEnd + 1)
    .some(({ role, normalized }) => role === 'unit' || normalized === APARTMENTS);
  const followsOtherWords = tokens.slice(0, name.queryStart).filter(isKeyword).length > 1;
  return hasSuffix && followsOtherWords ? NAME_CONTEXT_BONUS : 0;
}

/** Greedily assigns each query token to at most one field, in order of priority. */
export function alignQuery(query: Query, document: SearchDocument): Alignment {
  const assignments = findAssignments(query, document).sort((a, b) => b.priority - a.priority);
  const accepted: Assignment[] = [];
  for (const assignment of assignments) {
    if (!accepted.some((other) => conflictsWith(other, assignment))) accepted.push(assignment);
  }
  const fieldMatches: FieldMatches = Object.fromEntries(
    accepted.map(({ field, match }) => [field, match]),
  );
  const fieldScore = accepted.reduce((sum, { score }) => sum + score, 0);
  return {
    query,
    document,
    unmatchedKeywords: query.tokens.filter(
      (token, index) =>
        isKeyword(token) && !accepted.some((assignment) => coversToken(assignment, index)),
    ),
    score: fieldScore + getNameContextBonus(fieldMatches.name, query),
    typoCount: accepted.reduce((sum, { match }) => sum + match.typoCount, 0),
    ...fieldMatches,
  };
}

/** An extra token is a significant token that matches no field. */
export function isExtraToken(
  { unmatchedKeywords }: Alignment,
  token: QueryToken | undefined,
): token is QueryToken {
  return token !== undefined && !token.isNoise && unmatchedKeywords.includes(token);
}

export function countExtraTokens({ unmatchedKeywords }: Alignment): number {
  return unmatchedKeywords.filter(isSignificant).length;
}

export function countSignificantTokens(
  { query }: Alignment,
  match: PhraseMatch | undefined,
): number {
  return match ? getMatchedTokens(query.tokens, match).filter(isSignificant).length : 0;
}

/** Returns the token directly after `match`, if it is an extra token in the same clause. */
export function getExtraTokenAfter(
  alignment: Alignment,
  match: PhraseMatch,
): QueryToken | undefined {
  const next = alignment.query.tokens[match.queryEnd];
  return isExtraToken(alignment, next) && !next.startsClause ? next : undefined;
}

/** Returns the token directly before `match`, if it is an extra token in the same clause. */
export function getExtraTokenBefore(
  alignment: Alignment,
  { queryStart }: PhraseMatch,
): QueryToken | undefined {
  const { tokens } = alignment.query;
  const previous = tokens[queryStart - 1];
  return isExtraToken(alignment, previous) && !tokens[queryStart]?.startsClause
    ? previous
    : undefined;
}
