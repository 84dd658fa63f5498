import type { AskedWord } from './query';
import { isWithinTypos } from './typos';
import type { Word } from './words';

export interface Likeness {
  quality: number;
  isTypo?: true;
  /** The word goes on past what was typed. */
  isCutShort?: true;
  /** As likely another word as a slip: "Eastwood" and "Westwood", "Park" and "Parkside". */
  isDoubtful?: true;
}

const SAME: Likeness = { quality: 1 };
export const RESPACED: Likeness = { quality: 0.97 };
export const HALF_TYPED: Likeness = { quality: 0.94, isCutShort: true };
const TYPO: Likeness = { quality: 0.72, isTypo: true };
const DOUBTFUL_TYPO: Likeness = { quality: 0.6, isTypo: true, isDoubtful: true };
const DOUBTFUL_START: Likeness = { quality: 0.55, isCutShort: true, isDoubtful: true };

const LETTERS_FOR_A_GUESS = 3;
const LETTERS_FOR_A_TYPO = 4;
const LETTERS_FOR_ANY_TYPO = 5;
const LETTERS_FOR_TWO_TYPOS = 8;

/** How a word that is not `spelling` might still have been meant for it. */
export function guessLikeness(asked: AskedWord, spelling: string): Likeness | undefined {
  const typed = asked.written;
  const letters = Math.max(typed.length, spelling.length);
  if (!mayBeMisspelled(typed) || letters < LETTERS_FOR_A_TYPO) return undefined;

  if (isWithinTypos(typed, spelling, 1)) {
    // "Pine" and "Vine".
    const isRhyme = letters < LETTERS_FOR_ANY_TYPO && typed.slice(1) === spelling.slice(1);
    return isRhyme ? DOUBTFUL_TYPO : TYPO;
  }
  if (letters >= LETTERS_FOR_TWO_TYPOS && isWithinTypos(typed, spelling, 2)) return DOUBTFUL_TYPO;
  const typos = asked.isLast && typed.length >= LETTERS_FOR_ANY_TYPO ? 1 : 0;
  return isWithinTypos(typed, spelling, typos, true) ? DOUBTFUL_START : undefined;
}

/** One wrong digit makes another address, so digits are never guessed at. */
export function mayBeMisspelled(written: string): boolean {
  return written.length >= LETTERS_FOR_A_GUESS && !/\d/.test(written);
}

function beginsToSpell({ written, numeral }: AskedWord, word: Word): boolean {
  // "II" is not on its way to "III".
  if (numeral === 'roman' && word.numeral === 'roman') return false;
  return word.text.startsWith(written) || word.written.startsWith(written);
}

export function likenessOf(asked: AskedWord, word: Word): Likeness | undefined {
  if (asked.text === word.text) return SAME;
  if (asked.isLast && beginsToSpell(asked, word)) return HALF_TYPED;
  const guess = guessLikeness(asked, word.text);
  return guess ?? (word.written === word.text ? undefined : guessLikeness(asked, word.written));
}
