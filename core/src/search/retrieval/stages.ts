import type { Corrections } from './corrections';
import {
  buildAddressFilter,
  buildAllKeywordsFilter,
  buildEmbeddedNameFilter,
  buildLocalityFilter,
  buildNameAndLocalityFilter,
  buildNameFilter,
  buildNamePrefixFilter,
  buildNearbyAddressFilter,
  buildShortPrefixFilters,
  buildStreetFilter,
  getHouseNumberTokens,
  getKeyVariants,
  isSatisfiable,
  MAX_NAME_TOKENS,
  type TermFilter,
} from './filters';
import { getSurroundingCellTerms, GRID_LEVELS, type GridLevel } from './grid';
import {
  differsOnlyInHouseNumber,
  differsOnlyInZip,
  hasConfidentMatch,
  hasNameAndLocality,
} from './stop-conditions';
import { getBigrams, toHouseNumberTerm, toNamePrefixTerm, toStreetTerm } from './terms';
import type { Position } from '../../api/fields';
import { parseHouseNumbers } from '../house-numbers';
import {
  getLongestTokens,
  isGeneric,
  isSignificant,
  isSingleGenericWord,
  type Query,
  type QueryToken,
} from '../query';
import type { MatchPartition } from '../rank';

interface StageInput {
  query: Query;
  position: Position | undefined;
  corrections: Corrections;
}

/** One index lookup. Stages run in order until one is conclusive. */
export interface Stage {
  /** Fuzzy stages need spelling corrections. */
  isFuzzy: boolean;
  /** Returns filters in descending order of priority. */
  buildFilters(input: StageInput): TermFilter[];
  isConclusive(matches: MatchPartition): boolean;
}

const MIN_DISTINCTIVE_LENGTH = 3;
/** One matching word among more than this many is too weak to search for nationwide. */
const MAX_ANY_WORD_TOKENS = 3;
/** This many keywords have so few matches that one area is enough to find the nearest. */
const MIN_SELECTIVE_KEYWORDS = 3;
const NATIONWIDE: TermFilter = [];

function buildAreaFilters(position: Position | undefined, levels: GridLevel[]): TermFilter[] {
  return position ? levels.map((level) => [getSurroundingCellTerms(position, level)]) : [];
}

/** Returns the conjunction of each of `filters` with each of `scopes`. */
function applyScopes(filters: TermFilter[], scopes: TermFilter[]): TermFilter[] {
  return filters
    .filter(isSatisfiable)
    .flatMap((filter) => scopes.map((scope) => [...filter, ...scope]))
    .filter(isSatisfiable);
}

function buildAddressFilters({ query, position }: StageInput): TermFilter[] {
  const { keywords, addressIndex } = query;
  const address = buildAddressFilter(keywords);
  if (!isSatisfiable(address)) return [];
  const filters = [address, buildNearbyAddressFilter(keywords)];
  const locality = buildLocalityFilter(keywords);
  // With no street type and no locality, "1200 oak" may be a prefix of another street.
  if (addressIndex === undefined) return applyScopes(filters, [locality]);
  return [
    ...applyScopes(filters, [locality, ...buildAreaFilters(position, ['metro'])]),
    ...applyScopes([address], [NATIONWIDE]),
  ];
}

function buildExactFilters({ query, position }: StageInput): TermFilter[] {
  const { keywords } = query;
  const houseNumbers = getHouseNumberTokens(keywords.slice(0, 1)).flatMap(parseHouseNumbers);
  const allKeywords = buildAllKeywordsFilter(keywords);
  const name = buildNameFilter(keywords);
  const filters = [
    name,
    [houseNumbers.map(toHouseNumberTerm), ...allKeywords],
    ...(position ? [] : buildShortPrefixFilters(keywords)),
    buildNamePrefixFilter(keywords),
    allKeywords,
  ];
  // A distinctive complete name across the city outranks nearer, longer names.
  const priorityFilters = isSingleGenericWord(query) ? [] : [name];
  const levels: GridLevel[] = keywords.length < MIN_SELECTIVE_KEYWORDS ? GRID_LEVELS : ['metro'];
  const scopes = [...buildAreaFilters(position, levels), NATIONWIDE];
  return [
    ...applyScopes(priorityFilters, buildAreaFilters(position, ['district', 'metro'])),
    ...applyScopes([buildNameAndLocalityFilter(keywords)], [NATIONWIDE]),
    ...scopes.flatMap((scope) => applyScopes(filters, [scope])),
  ];
}

function buildFuzzyScopes({ query, position, corrections }: StageInput): TermFilter[] {
  const locality = buildLocalityFilter(query.keywords, corrections);
  return [locality, ...buildAreaFilters(position, ['metro']), NATIONWIDE];
}

function buildCorrectedFilters(input: StageInput): TermFilter[] {
  const { query, position, corrections } = input;
  const { keywords } = query;
  const names = [
    buildNameFilter(keywords, corrections),
    buildNamePrefixFilter(keywords, corrections),
  ];
  const nameScopes = [...buildAreaFilters(position, ['metro', 'state']), NATIONWIDE];
  return [
    ...applyScopes([buildAddressFilter(keywords, corrections)], buildFuzzyScopes(input)),
    ...nameScopes.flatMap((scope) => applyScopes(names, [scope])),
  ];
}

function buildNameInLocalityFilters({ query, corrections }: StageInput): TermFilter[] {
  const { keywords } = query;
  const anyName = buildEmbeddedNameFilter(keywords, 1, MAX_NAME_TOKENS, corrections);
  return applyScopes([anyName], [buildLocalityFilter(keywords)]);
}

function isDistinctive(token: QueryToken): boolean {
  if (token.numeralKind || token.isNoise || isGeneric(token)) return false;
  return token.normalized.length >= MIN_DISTINCTIVE_LENGTH;
}

function getDistinctiveWords(keywords: QueryToken[], corrections: Corrections): string[] {
  const tokens = getLongestTokens(keywords.filter(isDistinctive));
  return tokens.flatMap((token) => getKeyVariants([token], corrections));
}

function buildEmbeddedFilters(input: StageInput): TermFilter[] {
  const { query, corrections } = input;
  const { keywords } = query;
  const anyName = buildEmbeddedNameFilter(keywords, 1, MAX_NAME_TOKENS);
  const significantKeywords = keywords.filter(isSignificant);
  const filters = [
    buildNameFilter(significantKeywords, corrections),
    [...anyName, ...buildStreetFilter(keywords)],
    buildEmbeddedNameFilter(keywords, 3, MAX_NAME_TOKENS, corrections),
    buildEmbeddedNameFilter(keywords, 2, 2, corrections),
    buildAllKeywordsFilter(significantKeywords, corrections),
    buildNearbyAddressFilter(keywords, corrections),
  ];
  const anyFirstWord = [getDistinctiveWords(keywords, corrections).map(toNamePrefixTerm)];
  const scopes = buildFuzzyScopes(input);
  return [
    ...applyScopes(filters, scopes),
    ...applyScopes([anyFirstWord], [buildLocalityFilter(keywords)]),
    ...applyScopes([buildEmbeddedNameFilter(keywords, 1, 1)], scopes),
  ];
}

function buildPartialFilters({
  query: { keywords },
  position,
  corrections,
}: StageInput): TermFilter[] {
  const distinctiveCount = keywords.filter(isDistinctive).length;
  const words = getDistinctiveWords(keywords, corrections);
  const houseNumbers = getHouseNumberTokens(keywords).flatMap(parseHouseNumbers);
  const anyHouseNumber = [houseNumbers.map(toHouseNumberTerm)];
  const houseNumberAndWord = [...anyHouseNumber, words];
  const anyWord = [[...words.map(toNamePrefixTerm), ...words.map(toStreetTerm)]];
  const anyBigram = [getBigrams(keywords)];
  const locality = buildLocalityFilter(keywords, corrections);
  return [
    ...applyScopes([anyHouseNumber, anyWord, anyBigram], [locality]),
    ...applyScopes([houseNumberAndWord, anyBigram, anyWord], buildAreaFilters(position, ['metro'])),
    ...applyScopes([houseNumberAndWord, anyBigram], [NATIONWIDE]),
    ...applyScopes([anyWord], distinctiveCount <= MAX_ANY_WORD_TOKENS ? [NATIONWIDE] : []),
  ];
}

export const STAGES: Stage[] = [
  // A correctly spelled street address, anywhere in the query.
  {
    isFuzzy: false,
    buildFilters: buildAddressFilters,
    isConclusive: (matches) =>
      hasConfidentMatch(matches) ||
      matches.close.some(differsOnlyInHouseNumber) ||
      matches.close.some(differsOnlyInZip),
  },
  // Every keyword, as spelled.
  { isFuzzy: false, buildFilters: buildExactFilters, isConclusive: hasConfidentMatch },
  // A name or an address with one misspelled word.
  { isFuzzy: true, buildFilters: buildCorrectedFilters, isConclusive: hasConfidentMatch },
  // A complete name and its city or ZIP, among extra words.
  {
    isFuzzy: true,
    buildFilters: buildNameInLocalityFilters,
    isConclusive: hasNameAndLocality,
  },
  // A complete name among extra words, or several misspelled words.
  {
    isFuzzy: true,
    buildFilters: buildEmbeddedFilters,
    isConclusive: ({ full, close }) => full.length > 0 || close.some(differsOnlyInHouseNumber),
  },
  // Any part of a name or an address.
  { isFuzzy: true, buildFilters: buildPartialFilters, isConclusive: () => true },
];
