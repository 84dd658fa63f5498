import { getDeletionKeys } from '../edit-distance';
import { getLongestTokens, isSignificant, type Query, type QueryToken } from '../query';
import { allowsFuzzyMatch, matchFuzzy } from '../token-match';
import { joinTokens, tokenizeText } from '../tokenizer';

/** Maps a query token to the normalized vocabulary words that it may be a misspelling of. */
export type Corrections = ReadonlyMap<QueryToken, string[]>;

export const NO_CORRECTIONS: Corrections = new Map();

const TYPO_KEY_PREFIX_LENGTH = 7;
const MAX_CORRECTIONS_PER_QUERY = 32;

/** A vocabulary is indexed by these keys: a word shares one with each of its misspellings. */
export function getTypoKeys(word: string): string[] {
  return getDeletionKeys(word, TYPO_KEY_PREFIX_LENGTH);
}

export function getCorrectableTokens({ keywords }: Query): QueryToken[] {
  return getLongestTokens(
    keywords.filter((token) => isSignificant(token) && allowsFuzzyMatch(token.raw)),
  );
}

/** Returns the `words` that match `token`, best first. */
function rankCorrections(token: QueryToken, words: string[]): string[] {
  return words
    .map((word) => ({ word, quality: matchFuzzy(token, word)?.quality ?? 0 }))
    .filter(({ word, quality }) => quality > 0 && word !== token.raw)
    .sort((a, b) => b.quality - a.quality || b.word.length - a.word.length)
    .map(({ word }) => word);
}

/** `similarWords[i]` holds the vocabulary words that share a typo key with `tokens[i]`. */
export function selectCorrections(tokens: QueryToken[], similarWords: string[][]): Corrections {
  const limitPerToken = Math.floor(MAX_CORRECTIONS_PER_QUERY / tokens.length);
  return new Map(
    tokens.map((token, index) => {
      const words = rankCorrections(token, similarWords[index] ?? []).slice(0, limitPerToken);
      return [token, words.map((word) => joinTokens(tokenizeText(word)))];
    }),
  );
}
