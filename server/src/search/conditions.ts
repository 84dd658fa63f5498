import { DIRECTIONS } from '@whichdoor/core/search/lexicon';
import { isZipShaped, type AskedWord } from '@whichdoor/core/search/query';
import { houseNumbersOf } from '@whichdoor/core/search/street-runs';
import { keyOf } from '@whichdoor/core/search/words';

import { term } from './terms';
import { allOf, anyOf, anyTerm, type Condition } from './text-search';
import type { Corrections } from './vocabulary';

const NO_CORRECTIONS: Corrections = new Map();
const MAX_CITY_WORDS = 3;
const MAX_STREET_WORDS = 4;
const MAX_ADDRESSES = 6;

/** The ways to run a stretch of words together, with at most one of them corrected. */
export function keysOf(stretch: AskedWord[], corrections = NO_CORRECTIONS): string[] {
  const variants = stretch.flatMap((word, index) => {
    const [before, after] = [keyOf(stretch.slice(0, index)), keyOf(stretch.slice(index + 1))];
    // Half typed, "st" may be the start of "Stone".
    const spellings = [word.isLast ? word.written : word.text, ...(corrections.get(word) ?? [])];
    return spellings.map((spelling) => before + spelling + after);
  });
  return [...new Set([keyOf(stretch), keyOf(stretch, 'written'), ...variants])];
}

/** Every stretch of from `shortest` to `longest` neighboring words. */
export function stretchesOf(words: AskedWord[], shortest: number, longest: number): AskedWord[][] {
  return words.flatMap((_, start) => openingsOf(words.slice(start), longest).slice(shortest - 1));
}

function openingsOf(words: AskedWord[], longest: number): AskedWord[][] {
  return words.slice(0, longest).map((_, last) => words.slice(0, last + 1));
}

/** Each word is there, on its own or run together with a neighbor. */
export function hasEveryWord(words: AskedWord[], corrections = NO_CORRECTIONS): Condition {
  return allOf(
    words.map((word, index) => {
      const pairs = stretchesOf(words.slice(Math.max(0, index - 1), index + 2), 2, 2);
      const joined = pairs.filter((pair) => !pair.every(({ numeral }) => numeral));
      return anyTerm([...keysOf([word], corrections), ...joined.flatMap((pair) => keysOf(pair))]);
    }),
  );
}

/** The city or the ZIP is among the words. */
export function isInNamedPlace(words: AskedWord[], corrections = NO_CORRECTIONS): Condition {
  const cities = stretchesOf(words, 1, MAX_CITY_WORDS).flatMap((city) => keysOf(city, corrections));
  return anyTerm([...cities.map(term.city), ...words.filter(isZipShaped).map(({ text }) => text)]);
}

function isOnStreet(following: AskedWord[], corrections: Corrections): Condition {
  const [first] = following;
  const mayLeadIn = first && (DIRECTIONS.has(first.text) || first.written.length <= 2);
  const starts = mayLeadIn ? [following, following.slice(1)] : [following];
  const cores = starts.flatMap((words) => openingsOf(words, MAX_STREET_WORDS));
  const halfTyped = cores.filter((core) => core.at(-1)?.isLast);
  return anyTerm([
    ...cores.flatMap((core) => keysOf(core, corrections)).map(term.street),
    ...halfTyped.flatMap((core) => keysOf(core)),
  ]);
}

/** Some number among the words is the house number, and the street follows it. */
export function hasAddress(
  words: AskedWord[],
  houseTermsOf: (number: number) => string | string[],
  corrections = NO_CORRECTIONS,
): Condition {
  const numbers = words.filter(({ numeral }) => numeral === 'cardinal').slice(0, MAX_ADDRESSES);
  return anyOf(
    numbers.map((number) =>
      allOf([
        anyTerm(houseNumbersOf(number).flatMap(houseTermsOf)),
        isOnStreet(words.slice(words.indexOf(number) + 1), corrections),
      ]),
    ),
  );
}
