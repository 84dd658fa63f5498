import { getDeletionKeys } from '../edit-distance';
import { isSignificant, type Query, type QueryToken } from '../query';
import { allowsFuzzyMatch, matchFuzzy } from '../token-match';
import { joinTokens, tokenizeText } from '../tokenizer';

/** Maps a query token to the normalized vocabulary words that it may be a misspelling of. */
export type Corrections = ReadonlyMap<QueryToken, string[]>;

export const NO_CORRECTIONS: Corrections = new Map();

const TYPO_KEY_PREFIX_LENGTH = 7;
const MAX_CORRECTIONS_PER_TOKEN = 12;

/** A vocabulary is indexed by these keys: a word shares one with each of its misspellings. */
export function getTypoKeys(word: string): string[] {
  return getDeletionKeys(word, TYPO_KEY_PREFIX_LENGTH);
}

export function getCorrectableTokens({ keywords }: Query): QueryToken[] {
  return keywords.filter((token) => isSignificant(token) && allowsFuzzyMatch(token.raw));
}

/** Returns the normalized forms of the `vocabularyWords` that best match `token`. */
export function selectCorrections(token: QueryToken, vocabularyWords: string[]): string[] {
  return vocabularyWords
    .map((word) => ({ word, quality: matchFuzzy(token, word)?.quality ?? 0 }))
    .filter(({ word, quality }) => quality > 0 && word !== token.raw)
    .sort((a, b) => b.quality - a.quality || b.word.length - a.word.length)
    .slice(0, MAX_CORRECTIONS_PER_TOKEN)
    .map(({ word }) => joinTokens(tokenizeText(word)));
}
