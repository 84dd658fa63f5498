import { ApiError } from '@whichdoor/core/api/errors';
import type { Page } from '@whichdoor/core/api/fields';
import type { SearchRequest, SearchResult } from '@whichdoor/core/api/search';
import { rankByDistance, type Ranked } from '@whichdoor/core/search/rank';

import { findNearest, findNewlyMapped, type Found } from './candidates';
import { findMatches } from './matches';
import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { loadSummaries } from '../properties/queries';

const PAGE_SIZE = 20;
const FIRST_PAGE_DEPTH = 30;
const FULL_DEPTH = 500;

function toCursor(page: number): string {
  return Buffer.from(`page:${page}`).toString('base64url');
}

function pageOfCursor(cursor: string): number {
  const page = /^page:([1-9]\d?)$/.exec(Buffer.from(cursor, 'base64url').toString())?.[1];
  if (!page) throw new ApiError('invalid_input', 'That cursor is not valid. Search again.');
  return Number(page);
}

async function findResults(
  db: Database,
  { q = '', lat, lng }: SearchRequest,
  depth: number,
): Promise<Ranked<Found>[]> {
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  if (q.trim()) return findMatches(db, q, depth, position);
  const found = position ? findNearest(db, position, depth) : findNewlyMapped(db, depth);
  return rankByDistance(await found, position);
}

/**
 * The results from a page onwards. A keystroke pays only for a shallow search. Later pages search
 * deeply and leave out what the first one showed, so that nothing is repeated or skipped.
 */
async function findFromPage(
  db: Database,
  request: SearchRequest,
  page: number,
): Promise<Ranked<Found>[]> {
  const shallow = await findResults(db, request, FIRST_PAGE_DEPTH);
  if (page === 0) return shallow;
  const shown = new Set(shallow.slice(0, PAGE_SIZE).map(({ id }) => id));
  const deep = await findResults(db, request, FULL_DEPTH);
  return deep.filter(({ id }) => !shown.has(id)).slice((page - 1) * PAGE_SIZE);
}

export async function searchProperties(
  context: CatalogueContext,
  request: SearchRequest,
): Promise<Page<SearchResult>> {
  const page = request.cursor ? pageOfCursor(request.cursor) : 0;
  const results = await findFromPage(context.db, request, page);
  const resultsById = new Map(results.slice(0, PAGE_SIZE).map((result) => [result.id, result]));
  const summaries = await loadSummaries(context, [...resultsById.keys()]);
  const items = summaries.flatMap((summary) => {
    const result = resultsById.get(summary.id);
    // It may have been hidden since it was found.
    if (!result || summary.status !== 'active') return [];
    return { ...summary, match: result.match, distanceMeters: result.distanceMeters };
  });
  return { items, nextCursor: results.length > PAGE_SIZE ? toCursor(page + 1) : undefined };
}
