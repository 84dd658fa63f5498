import type { Position } from '@whichdoor/core/api/fields';
import { DIRECTIONS, STREET_TYPES } from '@whichdoor/core/search/lexicon';
import { isTelling, type AskedWord } from '@whichdoor/core/search/query';
import { houseNumbersOf } from '@whichdoor/core/search/street-runs';

import { hasAddress, hasEveryWord, isInNamedPlace, keysOf, stretchesOf } from './conditions';
import { cellsAround } from './grid';
import { pairsOf, term } from './terms';
import { allOf, anyTerm, type Condition } from './text-search';
import type { Corrections } from './vocabulary';

const MAX_NAME_WORDS = 6;

function areasAround(position: Position | undefined): Condition[] {
  const grids = ['district', 'metro', 'state'] as const;
  return position ? grids.map((grid) => anyTerm(cellsAround(position, grid))) : [];
}

function within(areas: Condition[], conditions: Condition[]): Condition[] {
  return conditions.flatMap((condition) => areas.map((area) => allOf([condition, area])));
}

/** What to ask the index, likeliest first, if every word belongs and is spelled right. */
export function literalProbes(words: AskedWord[], position?: Position): Condition[] {
  const [first] = words;
  const houses = first?.numeral === 'cardinal' ? houseNumbersOf(first) : [];
  const everyWord = hasEveryWord(words);
  const conditions = [
    anyTerm(keysOf(words).map(term.name)),
    allOf([anyTerm(houses.map(term.house)), everyWord]),
    allOf([anyTerm(keysOf(words).map(term.nameStart)), ...(words.length > 2 ? [everyWord] : [])]),
    everyWord,
  ];
  const areas = areasAround(position);
  return [
    ...within(areas.slice(0, 2), conditions),
    ...within(areas.slice(2), conditions),
    ...conditions,
  ];
}

function blocksAround(number: number): string[] {
  return [number - 100, number, number + 100].map(term.block);
}

function housesAround(number: number): string[] {
  return Array.from({ length: 21 }, (_, index) => term.house(number - 10 + index));
}

/** What to ask if some words are misspelled or beside the point, or the house number is off. */
export function lenientProbes(
  words: AskedWord[],
  corrections: Corrections,
  position?: Position,
): Condition[] {
  const namesOf = (shortest: number, longest: number): string[] =>
    stretchesOf(words, shortest, longest)
      .filter((stretch) => stretch.some(isTelling))
      .flatMap((stretch) => keysOf(stretch, corrections));
  const conditions = [
    hasAddress(words, term.house, corrections),
    anyTerm(namesOf(3, MAX_NAME_WORDS).map(term.name)),
    anyTerm(namesOf(2, 2).map(term.name)),
    hasEveryWord(words.filter(isTelling), corrections),
    hasAddress(words, housesAround, corrections),
    hasAddress(words, blocksAround, corrections),
    anyTerm(namesOf(1, 1).map(term.name)),
  ];
  const areas = [isInNamedPlace(words, corrections), ...areasAround(position).slice(1)];
  return conditions.flatMap((condition) => [...within(areas, [condition]), condition]);
}

/** What to ask when no name or address is there whole: anything with a part of one. */
export function partialProbes(
  words: AskedWord[],
  corrections: Corrections,
  position?: Position,
): Condition[] {
  const distinctive = words
    .filter((word) => isTelling(word) && !word.numeral && word.text.length > 2)
    .filter(({ text }) => !STREET_TYPES.has(text) && !DIRECTIONS.has(text));
  const anyPair = anyTerm(pairsOf(words));
  const anyWord = anyTerm(
    distinctive
      .flatMap((word) => keysOf([word], corrections))
      .flatMap((key) => [term.nameStart(key), term.street(key)]),
  );
  const areas = [isInNamedPlace(words, corrections), ...areasAround(position).slice(1, 2)];
  return [...within(areas, [anyWord, anyPair]), anyPair, anyWord];
}
