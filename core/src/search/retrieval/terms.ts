import { getCellTerm, GRID_LEVELS } from './grid';
import type { Position } from '../../api/fields';
import { getStreetTokens, type SearchDocument, type Street } from '../document';
import { parseHouseNumbers } from '../house-numbers';
import { allowsFuzzyMatch } from '../token-match';
import { getSpellings, isKeyword, joinTokens, truncateText, type Token } from '../tokenizer';

export const MAX_NAME_PREFIX_LENGTH = 14;
const MAX_KEY_LENGTH = 40;
export const BLOCK_SIZE = 100;

// A symbol distinguishes each kind of field term from plain words, which contain none.

export function toNameTerm(key: string): string {
  return `=${truncateText(key, MAX_KEY_LENGTH)}`;
}

export function toNamePrefixTerm(key: string): string {
  return `^${truncateText(key, MAX_NAME_PREFIX_LENGTH)}`;
}

export function toCityTerm(key: string): string {
  return `@${truncateText(key, MAX_KEY_LENGTH)}`;
}

export function toStreetTerm(key: string): string {
  return `/${truncateText(key, MAX_KEY_LENGTH)}`;
}

export function toHouseNumberTerm(houseNumber: number): string {
  return `#${houseNumber}`;
}

export function toAddressTerm(houseNumber: number, streetKey: string): string {
  return toHouseNumberTerm(houseNumber) + toStreetTerm(streetKey);
}

export function toBlockTerm(houseNumber: number, streetKey: string): string {
  return `~${Math.floor(houseNumber / BLOCK_SIZE)}${toStreetTerm(streetKey)}`;
}

/** True for a name, city, house number, address or block term, whose posting list is short. */
export function isSelectiveTerm(term: string): boolean {
  return /^[=@#~]/.test(term);
}

/** Prefixes are indexed as terms, because that is many times faster than tsquery's `:*`. */
function getPrefixes(text: string): string[] {
  const prefixes: string[] = [];
  let prefix = '';
  for (const character of text) {
    prefix += character;
    prefixes.push(prefix);
  }
  return prefixes;
}

/** Concatenates each pair of adjacent keywords, so that "oakridge" finds "Oak Ridge". */
export function getBigrams(tokens: Token[]): string[] {
  const keywords = tokens.filter(isKeyword);
  return keywords.slice(1).map((_, index) => joinTokens(keywords.slice(index, index + 2)));
}

function getNameTerms(name: Token[]): string[] {
  const keywords = name.filter(isKeyword);
  const keys = new Set([joinTokens(keywords), joinTokens(keywords, 'raw')]);
  return [...keys].flatMap((key) => [
    toNameTerm(key),
    ...getPrefixes(toNamePrefixTerm(key)).slice(1),
  ]);
}

function getStreetTerms({ houseNumber, name }: Street): string[] {
  const key = joinTokens(name.filter(isKeyword));
  const numbers = houseNumber ? parseHouseNumbers(houseNumber) : [];
  return [
    toStreetTerm(key),
    ...numbers.flatMap((number) => [
      toHouseNumberTerm(number),
      toAddressTerm(number, key),
      toBlockTerm(number, key),
    ]),
  ];
}

function getTextFields({ name, street, city }: SearchDocument): Token[][] {
  return [name, getStreetTokens(street), city];
}

/** Returns the terms under which the inverted index stores a document. */
export function getIndexTerms(document: SearchDocument, position: Position): Set<string> {
  const { name, street, city, regions, zip } = document;
  const textFields = getTextFields(document);
  return new Set([
    ...textFields.flat().flatMap(getSpellings).flatMap(getPrefixes),
    ...textFields.flatMap(getBigrams),
    ...[...regions.flat(), ...zip].flatMap(getSpellings),
    ...getNameTerms(name),
    ...getStreetTerms(street),
    toCityTerm(joinTokens(city.filter(isKeyword))),
    ...GRID_LEVELS.map((level) => getCellTerm(position, level)),
  ]);
}

/** Returns the words of a document that spelling correction can suggest. */
export function getVocabularyWords(document: SearchDocument): string[] {
  return getTextFields(document).flat().flatMap(getSpellings).filter(allowsFuzzyMatch);
}
