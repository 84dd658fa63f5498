import type { Position } from '@whichdoor/core/api/fields';
import { createDocument } from '@whichdoor/core/search/document';
import type { Ranked } from '@whichdoor/core/search/rank';
import type { Corrections } from '@whichdoor/core/search/retrieval/corrections';
import { StagedSearch } from '@whichdoor/core/search/retrieval/staged-search';

import { findCandidates } from './candidates';
import { findCorrections } from './vocabulary';
import type { Database } from '../db/database';
import type { PropertyRow } from '../properties/rows';

export interface Matches {
  results: Ranked<PropertyRow>[];
  /** A filter may have reached its limit, so a higher `resultLimit` could find more results. */
  isTruncated: boolean;
}

/** Runs a text search against the PostgreSQL index. */
export async function findMatches(
  db: Database,
  text: string,
  resultLimit: number,
  position?: Position,
): Promise<Matches> {
  const search = new StagedSearch<PropertyRow>(text, position, resultLimit);
  const seenIds = new Set<string>();
  let corrections: Corrections | undefined;
  let isTruncated = false;
  for (const stage of search.iterateStages()) {
    if (stage.isFuzzy) corrections ??= await findCorrections(db, search.query);
    const rows = await findCandidates(db, search.buildLookup(stage, corrections));
    isTruncated ||= rows.length >= resultLimit;
    for (const property of rows.filter(({ id }) => !seenIds.has(id))) {
      seenIds.add(property.id);
      search.addCandidate({ property, document: createDocument(property) });
    }
  }
  return { results: search.getResults(), isTruncated };
}
