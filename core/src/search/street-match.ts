import type { Street } from './document';
import { getHouseNumberDifference, joinDigitGroups } from './house-numbers';
import { DIRECTIONS } from './lexicon';
import { findPhraseMatches, isBareNumber, type PhraseMatch } from './phrase-match';
import { getTokenWeight, type QueryToken } from './query';
import { matchToken } from './token-match';
import { isKeyword, type Token } from './tokenizer';

/** A match of a street's name, extended over the adjacent house number, directions and type. */
export interface StreetMatch extends PhraseMatch {
  /** Undefined if the query has no house number. */
  houseNumberDifference: number | undefined;
  hasType: boolean;
  /** The query has a direction that the street lacks. */
  hasExtraDirection: boolean;
  /** The street's directions that the query lacks. */
  missingDirections: Token[];
}

/** House numbers that differ by at most this much may belong to one complex. */
export const MAX_NEARBY_DIFFERENCE = 150;

const EXACT_HOUSE_NUMBER_SCORE = 1.1;
const JOINED_HOUSE_NUMBER_SCORE = 1;
const EXTRA_DIRECTION_SCORE = 0.2;
const OPPOSITE_SIDE_PENALTY = 0.15;
const MISSING_DIRECTION_PENALTY = 0.01;
const ROUTE_TYPES = new Set(['highway', 'route']);

function scoreHouseNumber(difference: number): number {
  if (difference === 0) return EXACT_HOUSE_NUMBER_SCORE;
  if (difference > MAX_NEARBY_DIFFERENCE) return 0;
  // Odd and even numbers are on opposite sides of a street, so rarely in one complex.
  const parityPenalty = difference % 2 === 0 ? 0 : OPPOSITE_SIDE_PENALTY;
  return 0.9 - (0.5 * difference) / (difference + 40) - parityPenalty;
}

/** Extends `street` over the next query token if that matches `token`. Returns whether it did. */
function consumeNextToken(
  street: StreetMatch,
  query: QueryToken[],
  token: Token | undefined,
): boolean {
  const next = query[street.queryEnd];
  if (!token || !next || next.startsClause) return false;
  const match = matchToken(next, token);
  if (!match || match.isAmbiguous) return false;
  street.queryEnd += 1;
  street.score += match.quality * getTokenWeight(next);
  street.typoCount += match.isTypo ? 1 : 0;
  return true;
}

function consumeLeadingDirection(street: StreetMatch, query: QueryToken[]): void {
  const previous = query[street.queryStart - 1];
  if (!previous || !isKeyword(previous)) return;
  const direction = street.missingDirections.find(
    (token) => matchToken(previous, token)?.isAmbiguous === false,
  );
  if (!direction && !DIRECTIONS.has(previous.normalized)) return;
  street.queryStart -= 1;
  street.score += direction ? getTokenWeight(previous) : EXTRA_DIRECTION_SCORE;
  street.hasExtraDirection = !direction;
  street.missingDirections = street.missingDirections.filter((token) => token !== direction);
}

/** Whether `token` can separate a house number from its street: "12-B Elm", "12 Dr King". */
function isAddressInfix(token: Token | undefined): boolean {
  return token !== undefined && (!isKeyword(token) || /^([a-z]|dr)$/.test(token.raw));
}

function canBeHouseNumber(query: QueryToken[], index: number, street: StreetMatch): boolean {
  const token = query[index];
  if (token?.numeralKind !== 'cardinal') return false;
  const isRouteNumber = !token.startsClause && ROUTE_TYPES.has(query[index - 1]?.normalized ?? '');
  // "12, Elm St" is an address, but "78745, gate" is not.
  const endsClause = query[index + 1]?.startsClause && !street.hasType;
  return !isRouteNumber && !endsClause;
}

function consumeHouseNumber(
  street: StreetMatch,
  query: QueryToken[],
  houseNumber: Token | undefined,
): void {
  let index = street.queryStart - 1;
  while (isAddressInfix(query[index])) index -= 1;
  const token = query[index];
  if (!token || !canBeHouseNumber(query, index, street)) return;

  const joined = joinDigitGroups(query, index).find(
    ({ value }) => String(value) === houseNumber?.normalized,
  );
  if (joined) {
    street.queryStart = joined.startIndex;
    street.houseNumberDifference = 0;
    street.score += JOINED_HOUSE_NUMBER_SCORE;
    street.typoCount += 1;
    return;
  }
  street.queryStart = index;
  street.houseNumberDifference = houseNumber
    ? getHouseNumberDifference(token, houseNumber)
    : Infinity;
  street.score += scoreHouseNumber(street.houseNumberDifference);
}

export function findStreetMatches(
  query: QueryToken[],
  { houseNumber, directions, name, type }: Street,
): StreetMatch[] {
  const streets = findPhraseMatches(query, name).map((nameMatch) => {
    const street: StreetMatch = Object.assign(nameMatch, {
      houseNumberDifference: undefined,
      hasType: false,
      hasExtraDirection: false,
      missingDirections: directions,
    });
    consumeLeadingDirection(street, query);
    street.hasType = consumeNextToken(street, query, type);
    consumeHouseNumber(street, query, houseNumber);
    street.missingDirections = street.missingDirections.filter(
      (direction) => !consumeNextToken(street, query, direction),
    );
    street.score -= street.missingDirections.length * MISSING_DIRECTION_PENALTY;
    return street;
  });
  // The number in "Oak Ridge 2" or "Oak Ridge II" does not mean 2nd St.
  return streets.filter((street) => !isBareNumber(street, query));
}
