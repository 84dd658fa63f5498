import { isChatter } from './chatter';
import { APARTMENTS, STREET_TYPES } from './lexicon';
import { isPlain, toWords, type Word } from './words';

export interface AskedWord extends Word {
  isChatter: boolean;
  /** The text ends with it, so it may be half typed. */
  isLast: boolean;
}

export interface Query {
  words: AskedWord[];
  /** The index of the house number, when the text holds something shaped like a street address. */
  addressStart: number | undefined;
}

const MAX_STREET_WORDS = 6;

function startsAddress(word: Word, index: number, words: Word[]): boolean {
  if (word.numeral !== 'cardinal' || !isPlain(word)) return false;
  const following = words.slice(index + 1, index + 1 + MAX_STREET_WORDS);
  const typeAt = following.findIndex((next, offset) => offset > 0 && STREET_TYPES.has(next.text));
  return typeAt > 0 && !following.slice(0, typeAt + 1).some((next) => next.opensClause);
}

/** "oak ridge apa" is on its way to a filler, and a lone "the" may be on its way to "Theodore". */
function roleOfLast(last: Word, words: Word[]): Word['role'] {
  if (!words.slice(0, -1).some(isPlain)) return last.role === 'unit' ? 'unit' : 'plain';
  return last.written.length > 1 && APARTMENTS.startsWith(last.written) ? 'filler' : last.role;
}

export function parseQuery(text: string): Query {
  const words = toWords(text).map((word, index, all) => {
    const isLast = index === all.length - 1;
    const role = isLast ? roleOfLast(word, all) : word.role;
    return { ...word, role, isLast, isChatter: isChatter(word, index, all) };
  });
  const addressStart = words.findIndex(startsAddress);
  return { words, addressStart: addressStart < 0 ? undefined : addressStart };
}

/** Whether the word helps to say which property is meant. */
export function isTelling(word: AskedWord): boolean {
  return isPlain(word) && !word.isChatter;
}

export function isZipShaped(word: Word | undefined): boolean {
  return word !== undefined && /^\d{5}$/.test(word.written);
}
