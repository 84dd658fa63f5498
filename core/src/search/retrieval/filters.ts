import type { Corrections } from './corrections';
import {
  BLOCK_SIZE,
  MAX_NAME_PREFIX_LENGTH,
  toAddressTerm,
  toBlockTerm,
  toCityTerm,
  toNamePrefixTerm,
  toNameTerm,
  toStreetTerm,
} from './terms';
import { joinDigitGroups, parseHouseNumbers } from '../house-numbers';
import { DIRECTIONS, STREET_TYPES } from '../lexicon';
import { getLongestTokens, hasZipFormat, isSignificant, type QueryToken } from '../query';
import { joinTokens } from '../tokenizer';

/**
 * A conjunction of disjunctions: a document matches if it has a term from every inner array.
 * A filter that is empty, or has an empty inner array, matches nothing.
 */
export type TermFilter = string[][];

interface AddressKey {
  houseNumber: number;
  streetKey: string;
}

export const MAX_NAME_TOKENS = 6;
const MAX_CITY_TOKENS = 3;
const MAX_STREET_NAME_TOKENS = 4;
const MAX_HOUSE_NUMBERS = 8;
const MAX_SHORT_PREFIX_LENGTH = 2;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

export function isSatisfiable(filter: TermFilter): boolean {
  return filter.length > 0 && filter.every((terms) => terms.length > 0);
}

/** Returns the concatenations of `tokens` in which at most one token is corrected. */
export function getKeyVariants(tokens: QueryToken[], corrections?: Corrections): string[] {
  const keys = new Set([joinTokens(tokens), joinTokens(tokens, 'raw')]);
  tokens.forEach((token, index) => {
    const before = joinTokens(tokens.slice(0, index));
    const after = joinTokens(tokens.slice(index + 1));
    // A final "st" may be a prefix of "Stone" and not an abbreviation.
    if (token.isLast) keys.add(before + token.raw);
    for (const word of corrections?.get(token) ?? []) keys.add(before + word + after);
  });
  return [...keys];
}

function getLeadingNgrams(tokens: QueryToken[], maxLength: number): QueryToken[][] {
  return tokens.slice(0, maxLength).map((_, index) => tokens.slice(0, index + 1));
}

function getNgrams(tokens: QueryToken[], minLength: number, maxLength: number): QueryToken[][] {
  return tokens.flatMap((_, start) =>
    getLeadingNgrams(tokens.slice(start), maxLength).slice(minLength - 1),
  );
}

/** A name or a city rarely has more than one noise word, as in "Our Lady" or "Front Royal". */
function isMostlySignificant(ngram: QueryToken[]): boolean {
  const significantCount = ngram.filter(isSignificant).length;
  return significantCount > 0 && significantCount >= ngram.length - 1;
}

function hasNonNumeral(ngram: QueryToken[]): boolean {
  return ngram.some((token) => !token.numeralKind);
}

/** Requires each of the longest `keywords`, alone or concatenated with an adjacent one. */
export function buildAllKeywordsFilter(
  keywords: QueryToken[],
  corrections?: Corrections,
): TermFilter {
  return getLongestTokens(keywords).map((keyword) => {
    const index = keywords.indexOf(keyword);
    const bigrams = getNgrams(keywords.slice(Math.max(0, index - 1), index + 2), 2, 2);
    const compounds = bigrams.filter(hasNonNumeral).flatMap((bigram) => getKeyVariants(bigram));
    // The "2" of "II" is a prefix of many house numbers, so it is looked up only in a compound.
    if (keyword.numeralKind === 'roman' && index > 0) return [keyword.raw, ...compounds];
    return [...getKeyVariants([keyword], corrections), ...compounds];
  });
}

/** Requires a complete name that equals `keywords`. */
export function buildNameFilter(keywords: QueryToken[], corrections?: Corrections): TermFilter {
  return [getKeyVariants(keywords, corrections).map(toNameTerm)];
}

/** Requires a name that starts with `keywords`. */
export function buildNamePrefixFilter(
  keywords: QueryToken[],
  corrections?: Corrections,
): TermFilter {
  const prefixTerms = getKeyVariants(keywords, corrections).map(toNamePrefixTerm);
  const isTruncated = keywords.length > 1 && joinTokens(keywords).length > MAX_NAME_PREFIX_LENGTH;
  return isTruncated
    ? [prefixTerms, ...buildAllKeywordsFilter(keywords, corrections)]
    : [prefixTerms];
}

/** Returns "coa" to "coz" for "co", and "saa" to "saz" followed by "sa" to "sz" for "s". */
function extendShortPrefix(prefix: string): string[] {
  if (prefix.length > MAX_SHORT_PREFIX_LENGTH) return [];
  // The first extension usually fills the page, so only that one is split further.
  return [...extendShortPrefix(`${prefix}a`), ...Array.from(ALPHABET, (letter) => prefix + letter)];
}

/** Splits a short name prefix into longer ones, because its own posting list is slow to read. */
export function buildShortPrefixFilters(keywords: QueryToken[]): TermFilter[] {
  const prefixes = extendShortPrefix(joinTokens(keywords, 'raw'));
  return prefixes.map((prefix) => [[toNamePrefixTerm(prefix)]]);
}

/** Requires a complete name that equals an n-gram of `minLength` to `maxLength` keywords. */
export function buildEmbeddedNameFilter(
  keywords: QueryToken[],
  minLength: number,
  maxLength: number,
  corrections?: Corrections,
): TermFilter {
  const keys = getNgrams(keywords, minLength, maxLength)
    .filter((ngram) => isMostlySignificant(ngram) && hasNonNumeral(ngram))
    .flatMap((ngram) => getKeyVariants(ngram, corrections));
  return [keys.map(toNameTerm)];
}

/** Requires a city or a ZIP that occurs in `keywords`. */
export function buildLocalityFilter(keywords: QueryToken[], corrections?: Corrections): TermFilter {
  const cityKeys = getNgrams(keywords, 1, MAX_CITY_TOKENS)
    .filter((ngram) => isMostlySignificant(ngram) && !ngram.some(({ raw }) => /\d/.test(raw)))
    .flatMap((ngram) => getKeyVariants(ngram, corrections));
  const zips = keywords.filter(hasZipFormat).map(({ raw }) => raw);
  return [[...cityKeys.map(toCityTerm), ...zips]];
}

/** Requires a complete name at the start of `keywords`, and a city or a ZIP after it. */
export function buildNameAndLocalityFilter(keywords: QueryToken[]): TermFilter {
  const names = getLeadingNgrams(keywords.slice(0, -1), MAX_NAME_TOKENS);
  const nameTerms = names.map((name) => toNameTerm(joinTokens(name)));
  return [nameTerms, ...buildLocalityFilter(keywords.slice(1))];
}

/** Requires a street name that occurs anywhere in `keywords`. */
export function buildStreetFilter(keywords: QueryToken[]): TermFilter {
  const ngrams = getNgrams(keywords, 1, MAX_STREET_NAME_TOKENS).filter(isMostlySignificant);
  return [ngrams.map((ngram) => toStreetTerm(joinTokens(ngram)))];
}

/** The "2" of "3.2 mi" is not a street name, but that of "3 2 St" or "3 2 N" is. */
function startsWithBareNumber([first, second]: QueryToken[]): boolean {
  const nextWord = second?.normalized ?? '';
  return (
    first?.numeralKind === 'cardinal' && !STREET_TYPES.has(nextWord) && !DIRECTIONS.has(nextWord)
  );
}

/** Returns the key of each street name that `tokens` could start with. */
function getStreetKeys(tokens: QueryToken[], corrections?: Corrections): string[] {
  const [first] = tokens;
  // A direction, a unit letter or "Dr" can precede the name.
  const canSkipFirst = first && (DIRECTIONS.has(first.normalized) || first.raw.length <= 2);
  const suffixes = canSkipFirst ? [tokens, tokens.slice(1)] : [tokens];
  return suffixes
    .flatMap((suffix) => getLeadingNgrams(suffix, MAX_STREET_NAME_TOKENS))
    .slice(startsWithBareNumber(tokens) ? 1 : 0)
    .flatMap((ngram) => getKeyVariants(ngram, corrections));
}

export function getHouseNumberTokens(keywords: QueryToken[]): QueryToken[] {
  return keywords
    .filter(({ numeralKind }) => numeralKind === 'cardinal')
    .slice(0, MAX_HOUSE_NUMBERS);
}

function getAddressKeys(keywords: QueryToken[], corrections?: Corrections): AddressKey[] {
  return getHouseNumberTokens(keywords).flatMap((token) => {
    const index = keywords.indexOf(token);
    const streetKeys = getStreetKeys(keywords.slice(index + 1), corrections);
    const joinedNumbers = joinDigitGroups(keywords, index).map(({ value }) => value);
    return [...parseHouseNumbers(token), ...joinedNumbers].flatMap((houseNumber) =>
      streetKeys.map((streetKey) => ({ houseNumber, streetKey })),
    );
  });
}

/** Requires a house number from `keywords` and the street name that follows it. */
export function buildAddressFilter(keywords: QueryToken[], corrections?: Corrections): TermFilter {
  const keys = getAddressKeys(keywords, corrections);
  return [keys.map(({ houseNumber, streetKey }) => toAddressTerm(houseNumber, streetKey))];
}

/** Like `buildAddressFilter`, but accepts any house number in the same or an adjacent block. */
export function buildNearbyAddressFilter(
  keywords: QueryToken[],
  corrections?: Corrections,
): TermFilter {
  const terms = getAddressKeys(keywords, corrections).flatMap(({ houseNumber, streetKey }) =>
    [-BLOCK_SIZE, 0, BLOCK_SIZE].map((offset) => toBlockTerm(houseNumber + offset, streetKey)),
  );
  return [terms];
}
