export interface Numeral {
  digits: string;
  /** Only a cardinal can be a house number. */
  kind: 'cardinal' | 'ordinal' | 'roman';
}

type NumberEntry = [word: string, value: number];

function enumerateWords(words: string, firstValue: number, step = 1): NumberEntry[] {
  return words.split(/\s+/).map((word, index) => [word, firstValue + index * step]);
}

const TENS = enumerateWords('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10);
const SMALL_CARDINALS = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`;
const SMALL_ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`;
const ORDINAL_TENS =
  'twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth';

const CARDINALS = new Map([...enumerateWords(SMALL_CARDINALS, 0), ...TENS]);
const ORDINALS = new Map([
  ...enumerateWords(SMALL_ORDINALS, 1),
  ...enumerateWords(ORDINAL_TENS, 20, 10),
]);
const MULTIPLIERS = new Map(Object.entries({ hundred: 100, thousand: 1000 }));
const ROMAN_NUMERALS = new Map(enumerateWords('i ii iii iv v vi vii viii ix x xi xii', 1));
const WORD_SEPARATOR = /[ ,-]+/;

function buildAlternation(entries: Iterable<NumberEntry>): string {
  return `(?:${Array.from(entries, ([word]) => word).join('|')})\\b`;
}

const CARDINAL_WORD = buildAlternation(CARDINALS);
const ORDINAL = `(?:${buildAlternation(TENS)}[ -])?${buildAlternation(ORDINALS)}`;
// Requires a direction, because "two hundred first avenue" is 200 1st Ave.
const ORDINAL_HUNDREDS = '(?<=(?:north|south|east|west) )(?:one|two) hundred (?:and )?';
const CONNECTOR = '(?:[ -]|(?<=thousand), )(?:oh? |(?<=hundred )and )?';
const CONTINUATION = `(?:(?!${ORDINAL})${CARDINAL_WORD}|${buildAlternation(MULTIPLIERS)})`;
const CARDINAL = `${CARDINAL_WORD}(?:${CONNECTOR}${CONTINUATION})*`;

/** Matches one number in words, such as "twenty first" or "four oh five". */
export const SPOKEN_NUMBER = `(?:${ORDINAL_HUNDREDS})?${ORDINAL}|${CARDINAL}`;

/** A word is added if it fits in the trailing zeros ("twenty one"), else appended ("ten sixty"). */
function convertWordsToDigits(words: string[]): string {
  let digits = '';
  let group: number | undefined;
  let addendLimit = 0;
  for (const word of words) {
    if (word === 'and') continue;
    const multiplier = MULTIPLIERS.get(word);
    const value = CARDINALS.get(word) ?? ORDINALS.get(word) ?? 0;
    if (group !== undefined && multiplier) {
      group += (group % 1000) * (multiplier - 1);
    } else if (group !== undefined && value > 0 && value < addendLimit) {
      group += value;
    } else {
      digits += group ?? '';
      group = value;
    }
    addendLimit = multiplier ?? (value >= 20 ? 10 : 0);
  }
  return digits + group;
}

/** Parses "21", "21b", "120-55", "21st", "twenty first" or "iv". */
export function parseNumeral(text: string): Numeral | undefined {
  if (/^\d+(st|nd|rd|th)$/.test(text)) return { digits: text.slice(0, -2), kind: 'ordinal' };
  if (/^\d/.test(text)) return { digits: text.replace(/^0+(?=\d)|-/g, ''), kind: 'cardinal' };

  const roman = ROMAN_NUMERALS.get(text);
  if (roman) return { digits: String(roman), kind: 'roman' };

  const words = WORD_SEPARATOR.test(text) ? text.split(WORD_SEPARATOR) : [text];
  const isOrdinal = words.some((word) => ORDINALS.has(word));
  if (!isOrdinal && !words.some((word) => CARDINALS.has(word))) return undefined;
  return { digits: convertWordsToDigits(words), kind: isOrdinal ? 'ordinal' : 'cardinal' };
}
