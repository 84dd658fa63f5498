import { rankByDistance, type Ranked } from './rank';
import type { Corrections } from './retrieval/corrections';
import { MemoryIndex } from './retrieval/memory-index';
import { StagedSearch } from './retrieval/staged-search';
import type { Position } from '../api/fields';
import type { PropertyDetails } from '../api/properties';

/** Bounds the ranking cost of one keystroke. */
const RESULT_LIMIT = 100;

/**
 * Returns a function that searches `properties` in memory, with the server's retrieval stages and
 * ranking. A non-empty query first updates `index`, which a caller can fill in advance or reuse.
 */
export function createLocalSearch<T extends PropertyDetails>(
  properties: T[],
  index = new MemoryIndex<T>(),
): (text: string, position?: Position) => Ranked<T>[] {
  return (text, position) => {
    if (!text.trim()) return rankByDistance(properties, position);
    index.syncProperties(properties);
    const search = new StagedSearch<T>(text, position, RESULT_LIMIT);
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
