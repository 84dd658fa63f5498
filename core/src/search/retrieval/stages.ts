import type { Corrections } from './corrections';
import {
  buildAddressFilter,
  buildAllKeywordsFilter,
  buildLocalityFilter,
  buildNameFilter,
  buildNearbyAddressFilter,
  getHouseNumberTokens,
  getKeyVariants,
  isSatisfiable,
  type TermFilter,
} from './filters';
import { getSurroundingCellTerms, type GridLevel } from './grid';
import { getBigrams, toHouseNumberTerm, toNamePrefixTerm, toNameTerm, toStreetTerm } from './terms';
import type { Position } from '../../api/fields';
import { countExtraTokens } from '../alignment';
import { parseHouseNumbers } from '../house-numbers';
import { matchesLocality } from '../locality';
import { isGeneric, isSignificant, type Query, type QueryToken } from '../query';
import { isLocal, type MatchPartition, type ScoredCandidate } from '../rank';

export interface StageInput {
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

const MAX_NAME_TOKENS = 6;
const MIN_DISTINCTIVE_LENGTH = 3;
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
  if (addressIndex === undefined) return [];
  const scopes = [buildLocalityFilter(keywords), ...buildAreaFilters(position, ['metro'])];
  return [
    ...applyScopes([buildAddressFilter(keywords), buildNearbyAddressFilter(keywords)], scopes),
    ...applyScopes([buildAddressFilter(keywords)], [NATIONWIDE]),
  ];
}

function buildExactFilters({ query: { keywords }, position }: StageInput): TermFilter[] {
  const houseNumbers = getHouseNumberTokens(keywords.slice(0, 1)).flatMap(parseHouseNumbers);
  const nameKeys = getKeyVariants(keywords);
  const allKeywords = buildAllKeywordsFilter(keywords);
  const filters = [
    [nameKeys.map(toNameTerm)],
    [houseNumbers.map(toHouseNumberTerm), ...allKeywords],
    // Name prefix terms are truncated, so a long query must also match on its other keywords.
    [nameKeys.map(toNamePrefixTerm), ...(keywords.length > 2 ? allKeywords : [])],
    allKeywords,
  ];
  return [
    ...applyScopes(filters, buildAreaFilters(position, ['district', 'metro'])),
    ...applyScopes(filters, buildAreaFilters(position, ['state'])),
    ...applyScopes(filters, [NATIONWIDE]),
  ];
}

function buildFuzzyFilters({
  query: { keywords },
  position,
  corrections,
}: StageInput): TermFilter[] {
  const filters = [
    buildAddressFilter(keywords, corrections),
    buildNameFilter(keywords, 3, MAX_NAME_TOKENS, corrections),
    buildNameFilter(keywords, 2, 2, corrections),
    buildAllKeywordsFilter(keywords.filter(isSignificant), corrections),
    buildNearbyAddressFilter(keywords, corrections),
    buildNameFilter(keywords, 1, 1, corrections),
  ];
  const areas = buildAreaFilters(position, ['metro', 'state']);
  return applyScopes(filters, [buildLocalityFilter(keywords, corrections), ...areas, NATIONWIDE]);
}

function isDistinctive(token: QueryToken): boolean {
  if (token.numeralKind || token.isNoise || isGeneric(token)) return false;
  return token.normalized.length >= MIN_DISTINCTIVE_LENGTH;
}

function buildPartialFilters({
  query: { keywords },
  position,
  corrections,
}: StageInput): TermFilter[] {
  const words = keywords
    .filter(isDistinctive)
    .flatMap((token) => getKeyVariants([token], corrections));
  const houseNumbers = getHouseNumberTokens(keywords).flatMap(parseHouseNumbers);
  const anyHouseNumber = [houseNumbers.map(toHouseNumberTerm)];
  const houseNumberAndWord = [...anyHouseNumber, words];
  const anyWord = [[...words.map(toNamePrefixTerm), ...words.map(toStreetTerm)]];
  const anyBigram = [getBigrams(keywords)];
  const locality = buildLocalityFilter(keywords, corrections);
  return [
    ...applyScopes([anyHouseNumber, anyWord, anyBigram], [locality]),
    ...applyScopes([houseNumberAndWord, anyBigram, anyWord], buildAreaFilters(position, ['metro'])),
    ...applyScopes([houseNumberAndWord, anyBigram, anyWord], [NATIONWIDE]),
  ];
}

function hasLocalFullMatch({ full: [best] }: MatchPartition): boolean {
  return best !== undefined && isLocal(best);
}

function differsOnlyInHouseNumber({ matchClass, alignment }: ScoredCandidate): boolean {
  return (
    matchClass === 'nearbyAddress' &&
    matchesLocality(alignment) &&
    countExtraTokens(alignment) === 0
  );
}

export const STAGES: Stage[] = [
  // A correctly spelled street address, anywhere in the query.
  {
    isFuzzy: false,
    buildFilters: buildAddressFilters,
    isConclusive: (matches) =>
      hasLocalFullMatch(matches) || matches.close.some(differsOnlyInHouseNumber),
  },
  // Every keyword, as spelled.
  { isFuzzy: false, buildFilters: buildExactFilters, isConclusive: hasLocalFullMatch },
  // A complete name or address, despite typos and extra words.
  {
    isFuzzy: true,
    buildFilters: buildFuzzyFilters,
    isConclusive: ({ full, close }) => full.length > 0 || close.some(differsOnlyInHouseNumber),
  },
  // Any part of a name or an address.
  { isFuzzy: true, buildFilters: buildPartialFilters, isConclusive: () => true },
];
