import type { Position } from '@whichdoor/core/api/fields';
import { createDocument } from '@whichdoor/core/search/document';
import type { Ranked } from '@whichdoor/core/search/rank';
import type { Corrections } from '@whichdoor/core/search/retrieval/corrections';
import { StagedSearch } from '@whichdoor/core/search/retrieval/staged-search';

import { findCandidates, type CandidateRow } from './candidates';
import { findCorrections } from './vocabulary';
import type { Database } from '../db/database';

/** Runs a text search against the PostgreSQL index. */
export async function findMatches(
  db: Database,
  text: string,
  candidateLimit: number,
  position?: Position,
): Promise<Ranked<CandidateRow>[]> {
  const search = new StagedSearch<CandidateRow>(text, position, candidateLimit);
  const seenIds = new Set<string>();
  let corrections: Corrections | undefined;
  for (const stage of search.iterateStages()) {
    if (stage.isFuzzy) corrections ??= await findCorrections(db, search.query);
    const rows = await findCandidates(db, search.buildLookup(stage, corrections));
    for (const property of rows.filter(({ id }) => !seenIds.has(id))) {
      seenIds.add(property.id);
      search.addCandidate({ property, document: createDocument(property) });
    }
  }
  return search.getResults();
}
