import { getTokenWeight, isSignificant, type QueryToken } from './query';
import { COMPOUND, matchToken, PREFIX, type TokenMatch } from './token-match';
import { isKeyword, type Token } from './tokenizer';

/** A span of query tokens that matches a span of a field's tokens, in order. Ends are exclusive. */
export interface PhraseMatch {
  queryStart: number;
  queryEnd: number;
  fieldStart: number;
  fieldEnd: number;
  /** About 1 per matched keyword. */
  score: number;
  typoCount: number;
  isAmbiguous: boolean;
  /** The span starts at the start of a clause of the field. */
  isAnchored: boolean;
  /** The span covers one or more entire clauses. */
  isComplete: boolean;
  /** The span starts at the first clause. */
  startsField: boolean;
  /** The span covers every clause. */
  coversField: boolean;
}

/** One match, and how many tokens it consumes from each side. */
interface MatchStep {
  match: TokenMatch;
  queryCount: number;
  fieldCount: number;
}

/** Returns the longest spelling of `token` that `text` starts with. */
function findLeadingSpelling(text: string, { normalized, raw }: Token): string | undefined {
  const longestFirst = raw.length > normalized.length ? [raw, normalized] : [normalized, raw];
  return longestFirst.find((spelling) => text.startsWith(spelling));
}

/** Strips consecutive `tokens`, from index `start`, off the front of `compound`. */
function consumeTokens(
  compound: string,
  tokens: Token[],
  start: number,
): { count: number; remainder: string } {
  let remainder = compound;
  let count = 0;
  for (let token = tokens[start]; token && remainder; token = tokens[start + count]) {
    const spelling = findLeadingSpelling(remainder, token);
    if (!spelling || /^\d/.test(spelling)) break;
    remainder = remainder.slice(spelling.length);
    count += 1;
  }
  return { count, remainder };
}

/** Matches the query "oakridge" to the field "Oak Ridge". */
function matchJoined(
  queryToken: QueryToken,
  field: Token[],
  fieldIndex: number,
): MatchStep | undefined {
  const { count, remainder } = consumeTokens(queryToken.raw, field, fieldIndex);
  if (count === 0) return undefined;
  if (!remainder) return { match: COMPOUND, queryCount: 1, fieldCount: count };
  const isPrefix = queryToken.isLast && field[fieldIndex + count]?.normalized.startsWith(remainder);
  return isPrefix ? { match: PREFIX, queryCount: 1, fieldCount: count + 1 } : undefined;
}

/** Matches the query "oak ridge" to the field "Oakridge". */
function matchSplit(
  query: QueryToken[],
  queryIndex: number,
  fieldToken: Token,
): MatchStep | undefined {
  const { count, remainder } = consumeTokens(fieldToken.normalized, query, queryIndex);
  if (count < 2 || (remainder && queryIndex + count < query.length)) return undefined;
  return { match: remainder ? PREFIX : COMPOUND, queryCount: count, fieldCount: 1 };
}

function matchStep(
  query: QueryToken[],
  queryIndex: number,
  field: Token[],
  fieldIndex: number,
): MatchStep | undefined {
  const queryToken = query[queryIndex];
  const fieldToken = field[fieldIndex];
  if (!queryToken || !fieldToken) return undefined;
  const match = matchToken(queryToken, fieldToken);
  const step = match && { match, queryCount: 1, fieldCount: 1 };
  if (match && !match.isTypo && !match.isAmbiguous) return step;
  if (queryToken.raw[0] !== fieldToken.raw[0]) return step;
  return (
    matchJoined(queryToken, field, fieldIndex) ?? matchSplit(query, queryIndex, fieldToken) ?? step
  );
}

/** The name "Pine Grove aka Skyline View" has two clauses, and each is a complete name. */
function isClauseBoundary(field: Token[], index: number, direction: 1 | -1): boolean {
  const outerToken = field[direction > 0 ? index : index - 1];
  if (!outerToken || (field[index]?.startsClause && !outerToken.numeralKind)) return true;
  return !isKeyword(outerToken) && isClauseBoundary(field, index + direction, direction);
}

/** Queries omit middle initials as well as stop words. */
function isOptional(token: Token | undefined): boolean {
  return token !== undefined && (!isKeyword(token) || /^[a-z]$/.test(token.raw));
}

function extendMatch(
  query: QueryToken[],
  queryStart: number,
  field: Token[],
  fieldStart: number,
): PhraseMatch {
  const phrase: PhraseMatch = {
    queryStart,
    queryEnd: queryStart,
    fieldStart,
    fieldEnd: fieldStart,
    score: 0,
    typoCount: 0,
    isAmbiguous: false,
    isAnchored: isClauseBoundary(field, fieldStart, -1),
    isComplete: false,
    startsField: !field.slice(0, fieldStart).some(isKeyword),
    coversField: false,
  };
  let endsInPrefix = false;
  let queryIndex = queryStart;
  let fieldIndex = fieldStart;
  for (let token = query[queryIndex]; token && field[fieldIndex]; token = query[queryIndex]) {
    const step = matchStep(query, queryIndex, field, fieldIndex);
    if (step) {
      queryIndex += step.queryCount;
      fieldIndex += step.fieldCount;
      phrase.queryEnd = queryIndex;
      phrase.fieldEnd = fieldIndex;
      phrase.score += step.match.quality * (getTokenWeight(token) + step.queryCount - 1);
      phrase.typoCount += step.match.isTypo ? 1 : 0;
      phrase.isAmbiguous ||= step.match.isAmbiguous;
      endsInPrefix = step.match.isPrefix && field[fieldIndex - 1]?.role === 'keyword';
    } else if (token.role === 'unit' && field[fieldIndex]?.role === 'stopWord') fieldIndex += 1;
    else if (!isKeyword(token)) queryIndex += 1;
    else if (isOptional(field[fieldIndex])) fieldIndex += 1;
    else break;
  }
  phrase.isComplete =
    phrase.isAnchored && !endsInPrefix && isClauseBoundary(field, phrase.fieldEnd, 1);
  phrase.coversField =
    phrase.isComplete && phrase.startsField && !field.slice(phrase.fieldEnd).some(isKeyword);
  return phrase;
}

export function getMatchedTokens(query: QueryToken[], phrase: PhraseMatch): QueryToken[] {
  return query.slice(phrase.queryStart, phrase.queryEnd);
}

/** Whether `match` starts a clause of its field and ends `query`, so it may be half typed. */
export function isTrailingPrefix(match: PhraseMatch, query: QueryToken[]): boolean {
  return match.isAnchored && match.queryEnd === query.length;
}

/** One noise word may connect adjacent matches, as in "Oak Ridge off Lamar". */
export function areAdjacent(first: PhraseMatch, second: PhraseMatch, query: QueryToken[]): boolean {
  const gapStart = Math.min(first.queryEnd, second.queryEnd);
  const gapEnd = Math.max(first.queryStart, second.queryStart);
  const gapKeywords = query.slice(gapStart, gapEnd).filter(isKeyword);
  return gapKeywords.length <= 1 && !gapKeywords.some(isSignificant);
}

export function isBareNumber({ queryStart, queryEnd }: PhraseMatch, query: QueryToken[]): boolean {
  const numeralKind = query[queryStart]?.numeralKind;
  return queryEnd - queryStart === 1 && (numeralKind === 'cardinal' || numeralKind === 'roman');
}

/** Returns every match that includes a keyword. Matches may overlap. */
export function findPhraseMatches(query: QueryToken[], field: Token[]): PhraseMatch[] {
  const phrases: PhraseMatch[] = [];
  for (let queryIndex = 0; queryIndex < query.length; queryIndex += 1) {
    for (let fieldIndex = 0; fieldIndex < field.length; fieldIndex += 1) {
      if (!matchStep(query, queryIndex, field, fieldIndex)) continue;
      const phrase = extendMatch(query, queryIndex, field, fieldIndex);
      if (getMatchedTokens(query, phrase).some(isKeyword)) phrases.push(phrase);
    }
  }
  return phrases;
}
