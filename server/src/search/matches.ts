import type { Position } from '@whichdoor/core/api/fields';
import { toListing } from '@whichdoor/core/search/listing';
import { isTelling, parseQuery } from '@whichdoor/core/search/query';
import { rank, type Candidate, type Ranked } from '@whichdoor/core/search/rank';
import { isPlain } from '@whichdoor/core/search/words';

import { probeIndex, type Found, type Limits } from './candidates';
import { lenientProbes, literalProbes, partialProbes } from './probes';
import type { Condition } from './text-search';
import { findCorrections } from './vocabulary';
import type { Database } from '../db/database';

/** Beyond this, a full match may yet lose to a nearby one with a typo. */
const SETTLED_WITHIN_METERS = 80_000;

function isSettled([best]: Ranked<Found>[]): boolean {
  return best?.match === 'full' && (best.distanceMeters ?? 0) < SETTLED_WITHIN_METERS;
}

/** Gathers about `depth` candidates in widening passes, and stops at the first good one. */
export async function findMatches(
  db: Database,
  text: string,
  depth: number,
  position?: Position,
): Promise<Ranked<Found>[]> {
  const query = parseQuery(text);
  const words = query.words.filter(isPlain);
  if (words.length === 0) return [];

  const candidates = new Map<string, Candidate<Found>>();
  async function widen(probes: Condition[], limits: Limits): Promise<Ranked<Found>[]> {
    for (const property of await probeIndex(db, probes, limits, position)) {
      candidates.set(property.id, { property, listing: toListing(property) });
    }
    return rank(query, [...candidates.values()], position);
  }

  const literal = await widen(literalProbes(words, position), { each: depth, total: depth });
  if (isSettled(literal)) return literal;

  // No one guess may crowd out the others.
  const limits = { each: Math.ceil(depth * 0.7), total: depth * 1.5 };
  const corrections = await findCorrections(db, words.filter(isTelling));
  const lenient = await widen(lenientProbes(words, corrections, position), limits);
  if (lenient[0]?.match === 'full') return lenient;
  return widen(partialProbes(words, corrections, position), limits);
}
