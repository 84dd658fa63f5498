import { isFuzzyPrefix, isWithinEditDistance } from './edit-distance';
import type { QueryToken } from './query';
import type { Token } from './tokenizer';

export interface TokenMatch {
  /** From 0 to 1. */
  quality: number;
  isTypo: boolean;
  isPrefix: boolean;
  /** The query could equally mean another word: "Eastwood" and "Westwood", "Park" and "Parkside". */
  isAmbiguous: boolean;
}

const EXACT: TokenMatch = { quality: 1, isTypo: false, isPrefix: false, isAmbiguous: false };
export const COMPOUND: TokenMatch = { ...EXACT, quality: 0.97 };
export const PREFIX: TokenMatch = { ...EXACT, quality: 0.94, isPrefix: true };
const TYPO: TokenMatch = { ...EXACT, quality: 0.72, isTypo: true };
const AMBIGUOUS_TYPO: TokenMatch = { ...TYPO, quality: 0.6, isAmbiguous: true };
const AMBIGUOUS_PREFIX: TokenMatch = { ...PREFIX, quality: 0.55, isAmbiguous: true };

const MIN_FUZZY_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
const MIN_UNAMBIGUOUS_TYPO_LENGTH = 5;
const MIN_TWO_TYPOS_LENGTH = 8;
const DIGIT = /\d/;

/** Numbers are excluded, because one different digit is a different address. */
export function allowsFuzzyMatch(word: string): boolean {
  return word.length >= MIN_FUZZY_LENGTH && !DIGIT.test(word);
}

/** Matches `queryToken` as a misspelling or a truncation of `word`. */
export function matchFuzzy(
  { raw, isLast, isNoise }: QueryToken,
  word: string,
): TokenMatch | undefined {
  const length = Math.max(raw.length, word.length);
  if (length < MIN_TYPO_LENGTH || !allowsFuzzyMatch(raw)) return undefined;

  if (isWithinEditDistance(raw, word, 1)) {
    // "Pine" and "Vine".
    const differsInInitial = raw.slice(1) === word.slice(1);
    return differsInInitial && length < MIN_UNAMBIGUOUS_TYPO_LENGTH ? AMBIGUOUS_TYPO : TYPO;
  }
  if (isNoise) return undefined;
  if (length >= MIN_TWO_TYPOS_LENGTH && isWithinEditDistance(raw, word, 2)) return AMBIGUOUS_TYPO;
  const maxEdits = isLast && raw.length >= MIN_UNAMBIGUOUS_TYPO_LENGTH ? 1 : 0;
  return isFuzzyPrefix(raw, word, maxEdits) ? AMBIGUOUS_PREFIX : undefined;
}

function isTokenPrefix({ raw, numeralKind }: QueryToken, token: Token): boolean {
  // Phase "II" is not a prefix of phase "III".
  if (numeralKind === 'roman' && token.numeralKind === 'roman') return false;
  return token.normalized.startsWith(raw) || token.raw.startsWith(raw);
}

export function matchToken(queryToken: QueryToken, token: Token): TokenMatch | undefined {
  // "Oak Ridge, second building" does not mean Oak Ridge II.
  if (queryToken.numeralKind === 'ordinal' && token.numeralKind === 'roman') return undefined;
  if (queryToken.normalized === token.normalized) return EXACT;
  if (queryToken.isLast && isTokenPrefix(queryToken, token)) return PREFIX;
  const match = matchFuzzy(queryToken, token.normalized);
  return match || token.raw === token.normalized ? match : matchFuzzy(queryToken, token.raw);
}
