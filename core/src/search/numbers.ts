function valuesOf(words: string, first: number, step = 1): [string, number][] {
  return words.split(/\s+/).map((word, index) => [word, first + index * step]);
}

const TENS = valuesOf('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10);
const SMALL_CARDINALS = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`;
const SMALL_ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`;
const ORDINAL_TENS =
  'twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth';

const CARDINALS = new Map([...valuesOf(SMALL_CARDINALS, 0), ...TENS]);
const ORDINALS = new Map([...valuesOf(SMALL_ORDINALS, 1), ...valuesOf(ORDINAL_TENS, 20, 10)]);
const MULTIPLIERS = new Map(valuesOf('hundred thousand', 100, 900));
const ROMAN_NUMERALS = new Map(valuesOf('i ii iii iv v vi vii viii ix x xi xii', 1));

function anyOf(values: Iterable<[string, number]>): string {
  return `(?:${Array.from(values, ([word]) => word).join('|')})\\b`;
}

const SPOKEN_ORDINAL = `(?:${anyOf(TENS)}[ -])?${anyOf(ORDINALS)}`;
const NEXT_CARDINAL = `(?:oh? |(?<=hundred )and )?(?!${SPOKEN_ORDINAL})${anyOf(CARDINALS)}`;
const SPOKEN_CARDINAL = `${anyOf(CARDINALS)}(?:[ -](?:${NEXT_CARDINAL}|${anyOf(MULTIPLIERS)}))*`;

/** A pattern for one number in words, such as "twenty first" or "four oh five". */
export const SPOKEN_NUMBER = `${SPOKEN_ORDINAL}|${SPOKEN_CARDINAL}`;

/** Parts add up where there is room ("twenty one"), and else line up ("eleven seventy"). */
function spokenDigits(parts: string[]): string {
  let digits = '';
  let group: number | undefined;
  let room = 0;
  for (const part of parts.filter((word) => word !== 'and')) {
    const multiplier = MULTIPLIERS.get(part);
    const value = CARDINALS.get(part) ?? ORDINALS.get(part) ?? 0;
    if (group !== undefined && multiplier) {
      group += (group % 1000) * (multiplier - 1);
    } else if (group !== undefined && value > 0 && value < room) {
      group += value;
    } else {
      digits += group ?? '';
      group = value;
    }
    room = multiplier ?? (value >= 20 ? 10 : 0);
  }
  return digits + group;
}

export interface Numeral {
  digits: string;
  /** Only a cardinal can be a house number. */
  kind: 'cardinal' | 'ordinal' | 'roman';
}

/** Reads "21", "21b", "120-55", "21st", "twenty first" or "iv". */
export function readNumeral(written: string): Numeral | undefined {
  if (/^\d+(st|nd|rd|th)$/.test(written)) return { digits: written.slice(0, -2), kind: 'ordinal' };
  if (/^\d/.test(written)) return { digits: written.replace(/^0+\B|-/g, ''), kind: 'cardinal' };

  const roman = ROMAN_NUMERALS.get(written);
  if (roman) return { digits: String(roman), kind: 'roman' };

  const parts = written.split(/[ -]/);
  const isOrdinal = parts.some((part) => ORDINALS.has(part));
  if (!isOrdinal && !parts.some((part) => CARDINALS.has(part))) return undefined;
  return { digits: spokenDigits(parts), kind: isOrdinal ? 'ordinal' : 'cardinal' };
}
