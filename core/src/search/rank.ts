import { alignQuery, countExtraTokens, type Alignment } from './alignment';
import { classifyMatch, type MatchClass } from './classification';
import type { SearchDocument } from './document';
import { isProseWithoutLocality, matchesLocality } from './locality';
import { isSignificant, type Query } from './query';
import type { Position } from '../api/fields';
import type { PropertyDetails } from '../api/properties';
import type { SearchResult } from '../api/search';
import { distanceMeters } from '../geo';

export type Ranked<T> = T & Pick<SearchResult, 'match' | 'distanceMeters'>;

export type Rankable = PropertyDetails & { hasMap?: boolean };

export interface Candidate<T> {
  property: T;
  document: SearchDocument;
}

export interface ScoredCandidate<T = Rankable> {
  property: T;
  alignment: Alignment;
  matchClass: MatchClass;
  distanceMeters: number | null;
  score: number;
}

export type MatchPartition<T = Rankable> = Record<SearchResult['match'], ScoredCandidate<T>[]>;

const NEAR_DRIVER_METERS = 15_000;
/** Beyond this distance, an exact match can lose to a nearby match with a typo. */
const LOCAL_METERS = 80_000;
/** A name in a long text is a coincidence if another property outscores it by this much. */
const INCIDENTAL_SCORE_MARGIN = 0.3;
/** Prose matches some property in the country by chance, but rarely one near the driver. */
const PROSE_DISTANCE_WEIGHT = 3;
const MAP_BONUS = 0.002;

/** Only breaks ties within a city, and exceeds the cost of a typo from about 100 km. */
function getDistancePenalty(meters: number): number {
  const km = meters / 1000;
  return 0.02 * Math.log1p(km) + (0.3 * km ** 2) / (km ** 2 + 60 ** 2);
}

export function scoreCandidate<T extends Rankable>(
  query: Query,
  { property, document }: Candidate<T>,
  position: Position | undefined,
): ScoredCandidate<T> {
  const alignment = alignQuery(query, document);
  const meters = position ? distanceMeters(position, property) : null;
  const matchClass = classifyMatch(alignment, meters !== null && meters < NEAR_DRIVER_METERS);
  const distanceWeight = isProseWithoutLocality(alignment) ? PROSE_DISTANCE_WEIGHT : 1;
  const distancePenalty = distanceWeight * getDistancePenalty(meters ?? 0);
  const score = alignment.score - distancePenalty + (property.hasMap ? MAP_BONUS : 0);
  return { property, alignment, matchClass, distanceMeters: meters, score };
}

function compareCandidates(a: ScoredCandidate, b: ScoredCandidate): number {
  return (
    b.score - a.score ||
    a.property.name.length - b.property.name.length ||
    a.property.lat - b.property.lat
  );
}

/** False if the candidate is far from the driver and the query does not name its locality. */
export function isLocal(candidate: ScoredCandidate): boolean {
  return (candidate.distanceMeters ?? 0) < LOCAL_METERS || matchesLocality(candidate.alignment);
}

/** Whether `first` matches every significant token that `second` does, and at least one more. */
function matchesSuperset(first: Alignment, second: Alignment): boolean {
  const extraTokens = first.unmatchedKeywords.filter(isSignificant);
  return (
    extraTokens.length < countExtraTokens(second) &&
    extraTokens.every((token) => second.unmatchedKeywords.includes(token))
  );
}

/** Whether `better`, which has the higher score, demotes `candidate` to a close match. */
function supersedesCandidate(better: ScoredCandidate, candidate: ScoredCandidate): boolean {
  const { alignment } = candidate;
  if (better.matchClass === 'full') {
    const hasMoreExtraTokens = countExtraTokens(alignment) > countExtraTokens(better.alignment);
    return hasMoreExtraTokens || alignment.typoCount > better.alignment.typoCount;
  }
  // The driver's own street with another house number is likelier than a distant exact address.
  if (better.matchClass === 'nearbyAddress' && !isLocal(candidate)) return true;
  if (alignment.street?.houseNumberDifference === 0) return false;
  const isIncidental =
    countExtraTokens(alignment) > 0 &&
    better.alignment.score - alignment.score > INCIDENTAL_SCORE_MARGIN;
  return isIncidental || matchesSuperset(better.alignment, alignment);
}

/** Splits `candidates` into full and close matches, each by descending score. Drops non-matches. */
export function partitionMatches<T extends Rankable>(
  candidates: ScoredCandidate<T>[],
): MatchPartition<T> {
  const sorted = candidates
    .filter(({ matchClass }) => matchClass !== 'none')
    .sort(compareCandidates);
  const full: ScoredCandidate<T>[] = [];
  const close: ScoredCandidate<T>[] = [];
  for (const candidate of sorted) {
    const competitors = full.length > 0 ? full.slice(0, 1) : close;
    const isFull =
      candidate.matchClass === 'full' &&
      !competitors.some((better) => supersedesCandidate(better, candidate));
    (isFull ? full : close).push(candidate);
  }
  return { full, close };
}

export function rankCandidates<T extends Rankable>(candidates: ScoredCandidate<T>[]): Ranked<T>[] {
  const matches = partitionMatches(candidates);
  return (['full', 'close'] as const).flatMap((match) =>
    matches[match].map((candidate) => ({
      match,
      distanceMeters: candidate.distanceMeters,
      // V8 is much slower to add fields after a spread than before it.
      ...candidate.property,
    })),
  );
}

/** Ranks an empty query: by ascending distance, or in input order if `position` is undefined. */
export function rankByDistance<T extends Position>(
  properties: T[],
  position?: Position,
): Ranked<T>[] {
  const results = properties.map((property): Ranked<T> => {
    const meters = position ? distanceMeters(position, property) : null;
    return { ...property, match: 'full', distanceMeters: meters };
  });
  if (!position) return results;
  return results.sort((a, b) => (a.distanceMeters ?? 0) - (b.distanceMeters ?? 0));
}
