import type { Position } from '@whichdoor/core/api/fields';
import { mayBeMisspelled } from '@whichdoor/core/search/likeness';
import { wordsOfStreet, type Listing } from '@whichdoor/core/search/listing';
import { houseNumbersOf } from '@whichdoor/core/search/street-runs';
import { firstLetters, isPlain, keyOf, spellingsOf, type Word } from '@whichdoor/core/search/words';

import { cellsOf } from './grid';

const NAME_START_LETTERS = 14;
const KEY_LETTERS = 40;

/** A mark sets each of these apart from ordinary words, which have none. */
export const term = {
  name: (key: string): string => `=${firstLetters(key, KEY_LETTERS)}`,
  nameStart: (key: string): string => `^${firstLetters(key, NAME_START_LETTERS)}`,
  street: (key: string): string => `/${firstLetters(key, KEY_LETTERS)}`,
  city: (key: string): string => `@${firstLetters(key, KEY_LETTERS)}`,
  house: (number: number): string => `#${number}`,
  block: (number: number): string => `~${Math.floor(number / 100)}`,
};

/** Stored prefixes are found many times faster than by tsquery's own `:*`. */
function prefixesOf(text: string): string[] {
  let prefix = '';
  return Array.from(text, (letter) => (prefix += letter));
}

/** Each two neighbors run together, which finds "Oak Ridge" for "oakridge". */
export function pairsOf(words: Word[]): string[] {
  const plain = words.filter(isPlain);
  return plain.slice(1).map((_, index) => keyOf(plain.slice(index, index + 2)));
}

function nameTermsOf(name: Word[]): string[] {
  const plain = name.filter(isPlain);
  const keys = new Set([keyOf(plain), keyOf(plain, 'written')]);
  return [...keys].flatMap((key) => [term.name(key), ...prefixesOf(term.nameStart(key)).slice(1)]);
}

function phrasesOf({ name, street, city }: Listing): Word[][] {
  return [name, wordsOfStreet(street), city];
}

/** Everything by which the index can find a property. */
export function termsOf(listing: Listing, position: Position): string[] {
  const { name, street, city, regions, zip } = listing;
  const phrases = phrasesOf(listing);
  const houseNumbers = street.house ? houseNumbersOf(street.house) : [];
  return [
    ...spellingsOf(phrases.flat()).flatMap(prefixesOf),
    ...phrases.flatMap(pairsOf),
    ...spellingsOf([...regions.flat(), ...zip]),
    ...nameTermsOf(name),
    ...houseNumbers.flatMap((number) => [term.house(number), term.block(number)]),
    term.street(keyOf(street.core.filter(isPlain))),
    term.city(keyOf(city.filter(isPlain))),
    ...cellsOf(position),
  ];
}

export function vocabularyOf(listing: Listing): string[] {
  return spellingsOf(phrasesOf(listing).flat()).filter(mayBeMisspelled);
}
