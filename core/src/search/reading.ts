import type { Listing } from './listing';
import { isTelling, type AskedWord, type Query } from './query';
import { findRuns, type Run } from './runs';
import { findStreetRuns, type StreetRun } from './street-runs';
import { isPlain } from './words';

interface Parts {
  name?: Run;
  street?: StreetRun;
  /** A house number that stands apart from its street, or has none yet. */
  house?: Run;
  city?: Run;
  region?: Run;
  zip?: Run;
  /** More of the name, out of order. It earns points, but its words stay left over. */
  restOfName?: Run;
}

/** A query read as if it meant one property: which words are its name, its street, and so on. */
export interface Reading extends Parts {
  query: Query;
  listing: Listing;
  /** The plain words that the property does not account for. */
  leftovers: AskedWord[];
  points: number;
  typos: number;
}

interface Claim {
  part: keyof Parts;
  run: Run;
  points: number;
  priority: number;
}

const WEIGHTS: Record<keyof Parts, number> = {
  name: 1,
  street: 0.85,
  house: 0.8,
  city: 0.85,
  region: 0.5,
  zip: 0.8,
  restOfName: 0.7,
};
const OPENING_BONUS = 0.08;
const WHOLE_BONUS = 0.1;
const TOWN_PRIORITY = 0.5;

function claimsOf(part: keyof Parts, runs: (Run | StreetRun)[], words: AskedWord[]): Claim[] {
  return runs.map((run) => {
    const weight = 'houseGap' in run ? 1 : WEIGHTS[part];
    const bonus = (run.isOpening ? OPENING_BONUS : 0) + (run.isWhole ? WHOLE_BONUS : 0);
    const points = run.points * weight + bonus;
    // After other words, "Howard" is the town, even for a property that is named after it.
    const isTown = part === 'city' && run.isWhole && words.slice(0, run.start).some(isTelling);
    return { part, run, points, priority: points + (isTown ? TOWN_PRIORITY : 0) };
  });
}

function findClaims(words: AskedWord[], { name, street, city, regions, zip }: Listing): Claim[] {
  const nameRuns = findRuns(words, name);
  const houseRuns = street.house ? findRuns(words, [street.house, ...street.directions]) : [];
  const regionRuns = regions.flatMap((region) => findRuns(words, region));
  const isHouse = (run: Run): boolean => words[run.start]?.numeral === 'cardinal';
  const isMeant = (run: Run): boolean =>
    !run.isDoubtful &&
    (run.isWhole || (run.isOpening && run.start > 0 && run.end === words.length));
  return [
    ...claimsOf('street', findStreetRuns(words, street), words),
    ...claimsOf('name', nameRuns, words),
    ...claimsOf('restOfName', nameRuns, words),
    ...claimsOf('house', houseRuns.filter(isHouse), words),
    ...claimsOf('city', findRuns(words, city), words),
    ...claimsOf('region', regionRuns.filter(isMeant), words),
    ...claimsOf('zip', findRuns(words, zip).filter(isMeant), words),
  ];
}

function excludes(granted: Claim, { part, run }: Claim): boolean {
  if (granted.part === part || (run.start < granted.run.end && granted.run.start < run.end)) {
    return true;
  }
  if (part === 'house') return 'houseGap' in granted.run;
  const repeatsName = run.from < granted.run.to && granted.run.from < run.to;
  return part === 'restOfName' && granted.part === 'name' && repeatsName;
}

/** Gives each word to at most one part of the property, the strongest claims first. */
export function readAs(query: Query, listing: Listing): Reading {
  const granted: Claim[] = [];
  for (const claim of findClaims(query.words, listing).sort((a, b) => b.priority - a.priority)) {
    if (!granted.some((earlier) => excludes(earlier, claim))) granted.push(claim);
  }
  const isAccountedFor = (index: number): boolean =>
    granted.some(({ part, run }) => part !== 'restOfName' && run.start <= index && index < run.end);
  const parts: Parts = Object.fromEntries(granted.map(({ part, run }) => [part, run]));
  return {
    query,
    listing,
    leftovers: query.words.filter((word, index) => isPlain(word) && !isAccountedFor(index)),
    points: granted.reduce((sum, claim) => sum + claim.points, 0),
    typos: granted.reduce((sum, claim) => sum + claim.run.typos, 0),
    ...parts,
  };
}

/** Whether the word tells of something that the property does not account for. */
export function isStray({ leftovers }: Reading, word: AskedWord | undefined): word is AskedWord {
  return word !== undefined && !word.isChatter && leftovers.includes(word);
}

/** The stray word that runs straight on from `run`, with no comma between. */
export function strayAfter(reading: Reading, run: Run): AskedWord | undefined {
  const next = reading.query.words[run.end];
  return isStray(reading, next) && !next.opensClause ? next : undefined;
}

/** The stray word that leads straight into `run`, with no comma between. */
export function strayBefore(reading: Reading, run: Run): AskedWord | undefined {
  const { words } = reading.query;
  const previous = words[run.start - 1];
  return isStray(reading, previous) && !words[run.start]?.opensClause ? previous : undefined;
}

/** The text holds the phrase whole, or ends while spelling it. */
export function isSpelled({ query }: Reading, run: Run | undefined): run is Run {
  if (!run || run.isDoubtful) return false;
  return run.isWhole || (run.isOpening && run.end === query.words.length);
}
