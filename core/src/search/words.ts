import { APARTMENTS, FILLERS, LONG_FORMS } from './lexicon';
import { readNumeral, SPOKEN_NUMBER, type Numeral } from './numbers';
import { isWithinTypos } from './typos';
import { findUnitMentions } from '../units/extract';

export interface Word {
  /** The one form that all its spellings share: "street" for "St", "5" for "Fifth". */
  text: string;
  /** As it stood, but for case and accents. */
  written: string;
  /** Only plain words have to match. */
  role: 'plain' | 'filler' | 'unit';
  numeral: Numeral['kind'] | undefined;
  /** It comes first, or after a comma, a line break or the like. */
  opensClause: boolean;
}

const REWRITES: [RegExp, string][] = [
  [/[\u0300-\u036f\u00ad'’‘`]/g, ''],
  // The escapes in a map link.
  [/%(2c|0a)/g, ','],
  [/%[23][\da-f]/g, ' '],
  // A phone number, and the tail of a ZIP+4.
  [/(\+?\b1[ .-]?)?\(?\b\d{3}\)?[ .-]?\d{3}[.-]?\d{4}\b/g, ','],
  [/\b(\d{5})-?\d{4}\b/g, '$1'],
  // "N.W." and "North West" are one word each; "CA94115" is two.
  [/\b([a-z])\.(?=[a-z]\b)/g, '$1'],
  [/\b(north|south)[ -](east|west)\b/g, '$1$2'],
  [/([a-z]{2})(\d{3})/g, '$1 $2'],
  [/\b(aka|fka|dba|a\/k\/a)\b/g, ','],
  [/\bunited states( of america)?\b/g, 'usa'],
  [/\b(mlk|m ?l king)\b/g, 'martin luther king'],
  [/\bjfk\b/g, 'john f kennedy'],
];

const DIGITS = '\\d+(?:-\\d+)*(?:[a-z]{1,2}(?![a-z]))?';
const WORD = new RegExp(`${SPOKEN_NUMBER}|${DIGITS}|[\\p{L}\\p{N}][\\p{L}\\p{M}\\p{N}]*`, 'gu');
const CLAUSE_BREAK = /[^ .&+_-]| -|- /;
const MAX_LETTERS = 40;

function fold(text: string): string {
  const lowered = text.normalize('NFKD').toLowerCase();
  return REWRITES.reduce((folded, [pattern, to]) => folded.replace(pattern, to), lowered);
}

function toWord(token: string, opensClause: boolean): Word {
  const written = token.length > MAX_LETTERS ? firstLetters(token, MAX_LETTERS) : token;
  const numeral = readNumeral(written);
  const spelled = isWithinTypos(written, APARTMENTS, 2) ? APARTMENTS : written;
  const text = numeral?.digits ?? LONG_FORMS.get(written) ?? spelled;
  const role = FILLERS.has(text) ? 'filler' : 'plain';
  return { text, written, role, numeral: numeral?.kind, opensClause };
}

/** Splits a query or a field of a property. Both must go through here to be comparable. */
export function toWords(text: string): Word[] {
  const folded = fold(text);
  // A number with no designator before it may as well be a house number or part of a name.
  const units = findUnitMentions(folded).filter((unit) => unit.isDesignated);
  let previousEnd = 0;
  return Array.from(folded.matchAll(WORD), ({ 0: token, index }) => {
    const word = toWord(
      token,
      previousEnd === 0 || CLAUSE_BREAK.test(folded.slice(previousEnd, index)),
    );
    previousEnd = index + token.length;
    const isInUnit = units.some(({ start, end }) => start <= index && index < end);
    return isInUnit ? { ...word, role: 'unit' } : word;
  });
}

export function isPlain(word: Word): boolean {
  return word.role === 'plain';
}

export function spellingsOf(words: Word[]): string[] {
  return words.flatMap(({ text, written }) => (text === written ? text : [text, written]));
}

/** Run together, so that "Oak Ridge" and "Oakridge" come out alike. */
export function keyOf(words: Word[], form: 'text' | 'written' = 'text'): string {
  return words.map((word) => word[form]).join('');
}

/** Never cuts a character in half. */
export function firstLetters(text: string, count: number): string {
  return Array.from(text).slice(0, count).join('');
}
