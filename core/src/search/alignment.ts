import { conflictsWith, findAssignments, type Assignment, type FieldMatches } from './assignments';
import type { SearchDocument } from './document';
import { findIncidentalAssignments } from './incidental';
import { APARTMENTS } from './lexicon';
import { getMatchedTokens, type PhraseMatch } from './phrase-match';
import { isSignificant, type Query, type QueryToken } from './query';
import { isKeyword } from './tokenizer';

/** An assignment of a query's tokens to the fields of one document. */
export interface Alignment extends FieldMatches {
  query: Query;
  document: SearchDocument;
  unmatchedKeywords: QueryToken[];
  score: number;
  typoCount: number;
}

const NAME_CONTEXT_BONUS = 0.8;

function coversToken({ field, match }: Assignment, index: number): boolean {
  return field !== 'nameRemainder' && match.queryStart <= index && index < match.queryEnd;
}

/** Whether `name` ends in "Apartments", or is followed by that word or by a unit. */
export function hasPropertySuffix(name: PhraseMatch, { tokens }: Query): boolean {
  return tokens
    .slice(name.queryEnd - 1, name.queryEnd + 1)
    .some(({ role, normalized }) => role === 'unit' || normalized === APARTMENTS);
}

/** In "James Hill, Oak Ridge Apt 4", the name before a unit or "Apartments" is the property's. */
function getNameContextBonus(
  name: PhraseMatch | undefined,
  query: Query,
  unmatchedKeywords: QueryToken[],
): number {
  if (!name?.coversField || name.isAmbiguous || !hasPropertySuffix(name, query)) return 0;
  const precedingTokens = query.tokens.slice(0, name.queryStart);
  const unmatchedCount = precedingTokens.filter((token) =>
    unmatchedKeywords.includes(token),
  ).length;
  return unmatchedCount > 1 ? NAME_CONTEXT_BONUS : 0;
}

/** Greedily assigns each query token to at most one field. `assignments` must be in priority order. */
function selectAssignments(assignments: Assignment[], query: Query): Assignment[] {
  const accepted: Assignment[] = [];
  for (const assignment of assignments) {
    if (!accepted.some((other) => conflictsWith(other, assignment))) accepted.push(assignment);
  }
  const incidental = findIncidentalAssignments(accepted, query);
  if (incidental.length === 0) return accepted;
  // The tokens of an incidental assignment may match another field.
  const remaining = assignments.filter((assignment) => !incidental.includes(assignment));
  return selectAssignments(remaining, query);
}

export function alignQuery(query: Query, document: SearchDocument): Alignment {
  const accepted = selectAssignments(findAssignments(query, document), query);
  const fieldMatches: FieldMatches = Object.fromEntries(
    accepted.map(({ field, match }) => [field, match]),
  );
  const fieldScore = accepted.reduce((sum, { score }) => sum + score, 0);
  const unmatchedKeywords = query.tokens.filter(
    (token, index) =>
      isKeyword(token) && !accepted.some((assignment) => coversToken(assignment, index)),
  );
  return {
    query,
    document,
    unmatchedKeywords,
    score: fieldScore + getNameContextBonus(fieldMatches.name, query, unmatchedKeywords),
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
