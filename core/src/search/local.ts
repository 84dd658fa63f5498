import { rankByDistance, type Ranked } from './rank';
import type { Corrections } from './retrieval/corrections';
import { MemoryIndex } from './retrieval/memory-index';
import { StagedSearch } from './retrieval/staged-search';
import type { Position } from '../api/fields';
import type { PropertyDetails } from '../api/properties';

/** Bounds the ranking cost of one keystroke. */
const CANDIDATE_LIMIT = 100;

/**
 * Returns a function that searches `properties` in memory, with the server's retrieval stages and
 * ranking. The index is built on the first non-empty query.
 */
export function createLocalSearch<T extends PropertyDetails>(
  properties: T[],
): (text: string, position?: Position) => Ranked<T>[] {
  let index: MemoryIndex<T> | undefined;

  return (text, position) => {
    if (!text.trim()) return rankByDistance(properties, position);
    index ??= new MemoryIndex(properties);
    const search = new StagedSearch<T>(text, position, CANDIDATE_LIMIT);
    const seenProperties = new Set<T>();
    let corrections: Corrections | undefined;
    for (const stage of search.iterateStages()) {
      if (stage.isFuzzy) corrections ??= index.findCorrections(search.query);
      for (const candidate of index.findCandidates(search.buildLookup(stage, corrections))) {
        if (!seenProperties.has(candidate.property)) search.addCandidate(candidate);
        seenProperties.add(candidate.property);
      }
    }
    return search.getResults();
  };
}
