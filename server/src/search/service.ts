import { ApiError } from '@whichdoor/core/api/errors';
import type { Page } from '@whichdoor/core/api/fields';
import type { SearchRequest, SearchResult } from '@whichdoor/core/api/search';
import { rankByDistance, type Ranked } from '@whichdoor/core/search/rank';

import { findNearest, findNewlyMapped, type CandidateRow } from './candidates';
import { findMatches } from './matches';
import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { loadSummaries } from '../properties/queries';

const PAGE_SIZE = 20;
const FIRST_PAGE_CANDIDATE_LIMIT = 30;
const LATER_PAGES_CANDIDATE_LIMIT = 500;

function encodeCursor(pageIndex: number): string {
  return Buffer.from(`page:${pageIndex}`).toString('base64url');
}

function decodeCursor(cursor: string): number {
  const pageIndex = /^page:([1-9]\d?)$/.exec(Buffer.from(cursor, 'base64url').toString())?.[1];
  if (!pageIndex) throw new ApiError('invalid_input', 'That cursor is not valid. Search again.');
  return Number(pageIndex);
}

async function findResults(
  db: Database,
  { q = '', lat, lng }: SearchRequest,
  candidateLimit: number,
): Promise<Ranked<CandidateRow>[]> {
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  if (q.trim()) return findMatches(db, q, candidateLimit, position);
  const rows = position
    ? await findNearest(db, position, candidateLimit)
    : await findNewlyMapped(db, candidateLimit);
  return rankByDistance(rows, position);
}

/**
 * Returns the results from `pageIndex` onwards. The first page ranks few candidates, to keep each
 * keystroke cheap. Later pages rank more and exclude the first page, so no result repeats.
 */
async function findResultsFromPage(
  db: Database,
  request: SearchRequest,
  pageIndex: number,
): Promise<Ranked<CandidateRow>[]> {
  const firstResults = await findResults(db, request, FIRST_PAGE_CANDIDATE_LIMIT);
  if (pageIndex === 0) return firstResults;
  const firstPageIds = new Set(firstResults.slice(0, PAGE_SIZE).map(({ id }) => id));
  const allResults = await findResults(db, request, LATER_PAGES_CANDIDATE_LIMIT);
  return allResults.filter(({ id }) => !firstPageIds.has(id)).slice((pageIndex - 1) * PAGE_SIZE);
}

export async function searchProperties(
  context: CatalogueContext,
  request: SearchRequest,
): Promise<Page<SearchResult>> {
  const pageIndex = request.cursor ? decodeCursor(request.cursor) : 0;
  const results = await findResultsFromPage(context.db, request, pageIndex);
  const resultsById = new Map(results.slice(0, PAGE_SIZE).map((result) => [result.id, result]));
  const summaries = await loadSummaries(context, [...resultsById.keys()]);
  const items = summaries.flatMap((summary) => {
    const result = resultsById.get(summary.id);
    // The property may have been hidden between the two queries.
    if (!result || summary.status !== 'active') return [];
    return { ...summary, match: result.match, distanceMeters: result.distanceMeters };
  });
  return {
    items,
    nextCursor: results.length > PAGE_SIZE ? encodeCursor(pageIndex + 1) : undefined,
  };
}
