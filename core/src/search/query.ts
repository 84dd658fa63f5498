import { APARTMENTS, GENERIC_WORDS, LEADING_STREET_TYPES, STREET_TYPES } from './lexicon';
import { isNoiseToken } from './noise-words';
import { isKeyword, tokenizeText, type Token } from './tokenizer';

export interface QueryToken extends Token {
  isNoise: boolean;
  /** The last token may be incomplete, so it also matches as a prefix. */
  isLast: boolean;
}

export interface Query {
  tokens: QueryToken[];
  keywords: QueryToken[];
  /** The index of the house number, if the text has the form of a street address. */
  addressIndex: number | undefined;
}

/** Bounds the cost of a query. Prose of the maximum search length has about this many tokens. */
const MAX_QUERY_TOKENS = 70;
const MAX_LOOKUP_TOKENS = 8;
const MAX_SHORT_QUERY_KEYWORDS = 4;
const MAX_STREET_TOKENS = 6;
const TOKEN_WEIGHTS = { optional: 0.01, noise: 0.6, generic: 0.7, distinctive: 1 };

function startsAddress(token: Token, index: number, tokens: Token[]): boolean {
  if (token.numeralKind !== 'cardinal' || !isKeyword(token)) return false;
  const following = tokens.slice(index + 1, index + 1 + MAX_STREET_TOKENS);
  const [first] = following;
  if (first && !first.startsClause && LEADING_STREET_TYPES.has(first.normalized)) {
    return following.length > 2;
  }
  const typeIndex = following.findIndex(
    (next, offset) => offset > 0 && STREET_TYPES.has(next.normalized),
  );
  return typeIndex > 0 && !following.slice(0, typeIndex + 1).some((next) => next.startsClause);
}

/** "oak ridge apa" ends in a prefix of a stop word, and "the" alone is a prefix of "Theodore". */
function getLastTokenRole(last: Token, tokens: Token[]): Token['role'] {
  if (!tokens.slice(0, -1).some(isKeyword)) return last.role === 'unit' ? 'unit' : 'keyword';
  return last.raw.length > 1 && APARTMENTS.startsWith(last.raw) ? 'stopWord' : last.role;
}

function toQueryToken(token: Token, index: number, tokens: Token[]): QueryToken {
  const { raw, startsClause } = token;
  const isLast = index === tokens.length - 1;
  // A query of just "w" or "vi" is the start of a word, not "west" or the number 6.
  const isShortPrefix = tokens.length === 1 && /^[a-z]{1,2}$/.test(raw);
  return {
    normalized: isShortPrefix ? raw : token.normalized,
    raw,
    role: isLast ? getLastTokenRole(token, tokens) : token.role,
    numeralKind: isShortPrefix ? undefined : token.numeralKind,
    startsClause,
    isNoise: isNoiseToken(token, index, tokens),
    isLast,
  };
}

export function parseQuery(text: string): Query {
  const tokens = tokenizeText(text).slice(0, MAX_QUERY_TOKENS).map(toQueryToken);
  const addressIndex = tokens.findIndex(startsAddress);
  return {
    tokens,
    keywords: tokens.filter(isKeyword),
    addressIndex: addressIndex < 0 ? undefined : addressIndex,
  };
}

/** Whether `token` helps to identify a property. */
export function isSignificant(token: QueryToken): boolean {
  return isKeyword(token) && !token.isNoise;
}

export function isGeneric(token: Token): boolean {
  return GENERIC_WORDS.has(token.normalized);
}

/** A long query has enough words that some match a field by chance. */
export function isLongQuery({ keywords }: Query): boolean {
  return keywords.length > MAX_SHORT_QUERY_KEYWORDS;
}

export function isSingleGenericWord({ keywords }: Query): boolean {
  return keywords.length === 1 && keywords.every(isGeneric);
}

/** Returns the score of an exact match of `token`: a coarse inverse document frequency. */
export function getTokenWeight(token: QueryToken): number {
  if (!isKeyword(token)) return TOKEN_WEIGHTS.optional;
  // A final "a" or "to" may be the prefix of a distinctive word.
  if (token.isNoise && !token.isLast) return TOKEN_WEIGHTS.noise;
  return isGeneric(token) ? TOKEN_WEIGHTS.generic : TOKEN_WEIGHTS.distinctive;
}

/** Returns the few longest of `tokens`, which are the most selective in the index. */
export function getLongestTokens(tokens: QueryToken[]): QueryToken[] {
  return [...tokens].sort((a, b) => b.raw.length - a.raw.length).slice(0, MAX_LOOKUP_TOKENS);
}

export function hasZipFormat(token: Token): boolean {
  return /^\d{5}$/.test(token.raw);
}
