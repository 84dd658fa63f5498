import type { Listing } from './listing';
import { isTelling, type Query } from './query';
import { readAs, type Reading } from './reading';
import { judge, type Verdict } from './verdict';
import type { Position } from '../api/fields';
import type { PropertyDetails } from '../api/properties';
import type { SearchResult } from '../api/search';
import { distanceMeters } from '../geo';

export type Ranked<T> = T & Pick<SearchResult, 'match' | 'distanceMeters'>;

type Rankable = PropertyDetails & { hasMap?: boolean };

export interface Candidate<T> {
  property: T;
  listing: Listing;
}

interface Assessment<T> {
  property: T;
  reading: Reading;
  verdict: Verdict;
  meters: number | null;
  score: number;
}

const NEAR_DRIVER_METERS = 15_000;
const MAP_BONUS = 0.002;

/** A tie-breaker across a town, and more than a typo from about 100 km on. */
function distancePenalty(meters: number): number {
  const km = meters / 1000;
  return 0.02 * Math.log1p(km) + (0.3 * km ** 2) / (km ** 2 + 60 ** 2);
}

function assess<T extends Rankable>(
  query: Query,
  { property, listing }: Candidate<T>,
  position: Position | undefined,
): Assessment<T> {
  const reading = readAs(query, listing);
  const meters = position ? distanceMeters(position, property) : null;
  const verdict = judge(reading, meters !== null && meters < NEAR_DRIVER_METERS);
  const score = reading.points - distancePenalty(meters ?? 0) + (property.hasMap ? MAP_BONUS : 0);
  return { property, reading, verdict, meters, score };
}

/** What would be a full match on its own is only close beside a better reading of the text. */
function isOutdone<T>({ reading }: Assessment<T>, leader: Assessment<T>): boolean {
  // The same address in a far town loses to the street being right here.
  if (leader.verdict === 'neighbor') return true;
  const unexplained = ({ leftovers }: Reading): number => leftovers.filter(isTelling).length;
  return reading.typos > leader.reading.typos || unexplained(reading) > unexplained(leader.reading);
}

function byScore<T extends Rankable>(a: Assessment<T>, b: Assessment<T>): number {
  return b.score - a.score || a.property.name.length - b.property.name.length;
}

/** Full matches, then close ones, the best first. Candidates that don't fit are dropped. */
export function rank<T extends Rankable>(
  query: Query,
  candidates: Candidate<T>[],
  position?: Position,
): Ranked<T>[] {
  const assessments = candidates
    .map((candidate) => assess(query, candidate, position))
    .filter(({ verdict }) => verdict !== 'none')
    .sort(byScore);
  const leader = assessments.find(({ verdict }) => verdict !== 'close');
  const results = assessments.map((assessment): Ranked<T> => {
    const isFull = leader && assessment.verdict === 'full' && !isOutdone(assessment, leader);
    const match = isFull ? 'full' : 'close';
    return { ...assessment.property, match, distanceMeters: assessment.meters };
  });
  return [
    ...results.filter(({ match }) => match === 'full'),
    ...results.filter(({ match }) => match === 'close'),
  ];
}

/** The results for no text: the nearest first, or as they come when there is no position. */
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
