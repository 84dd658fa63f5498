import { ApiError } from '@whichdoor/core/api/errors';
import type { Page } from '@whichdoor/core/api/fields';
import type { SearchRequest, SearchResult } from '@whichdoor/core/api/search';
import { rankByDistance, type Ranked } from '@whichdoor/core/search/rank';

import { findNearest, findNewlyMapped } from './candidates';
import { findMatches, type Matches } from './matches';
import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { toSummary } from '../properties/present';
import { refreshStaleTallies, type PropertyRow } from '../properties/rows';

const PAGE_SIZE = 20;
/** One more than a page shows whether there is a next page. */
const FIRST_PAGE_RESULT_LIMIT = PAGE_SIZE + 1;
const LATER_PAGES_RESULT_LIMIT = 500;

interface ResultPage {
  rows: Ranked<PropertyRow>[];
  hasNextPage: boolean;
}

export function encodeCursor(pageIndex: number): string {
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
  resultLimit: number,
): Promise<Matches> {
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  if (q.trim()) return findMatches(db, q, resultLimit, position);
  const rows = position
    ? await findNearest(db, position, resultLimit)
    : await findNewlyMapped(db, resultLimit);
  return { results: rankByDistance(rows, position), isTruncated: rows.length === resultLimit };
}

/** Ranks few candidates, to keep each keystroke cheap. */
async function findFirstPage(db: Database, request: SearchRequest): Promise<ResultPage> {
  const { results, isTruncated } = await findResults(db, request, FIRST_PAGE_RESULT_LIMIT);
  // Ranking drops some candidates, so an ambiguous query can have matches beyond a short page.
  const isAmbiguous = results.filter(({ match }) => match === 'full').length > 1;
  return {
    rows: results.slice(0, PAGE_SIZE),
    hasNextPage: results.length > PAGE_SIZE || (isTruncated && isAmbiguous),
  };
}

/** Ranks more candidates and excludes the first page, so that no result repeats. */
async function findLaterPage(
  db: Database,
  request: SearchRequest,
  pageIndex: number,
): Promise<ResultPage> {
  const firstPage = await findFirstPage(db, request);
  const firstPageIds = new Set(firstPage.rows.map(({ id }) => id));
  const { results } = await findResults(db, request, LATER_PAGES_RESULT_LIMIT);
  const remainingRows = results
    .filter(({ id }) => !firstPageIds.has(id))
    .slice((pageIndex - 1) * PAGE_SIZE);
  return { rows: remainingRows.slice(0, PAGE_SIZE), hasNextPage: remainingRows.length > PAGE_SIZE };
}

function toSearchResult(row: Ranked<PropertyRow>): SearchResult {
  return { match: row.match, distanceMeters: row.distanceMeters, ...toSummary(row) };
}

export async function searchProperties(
  context: CatalogueContext,
  request: SearchRequest,
): Promise<Page<SearchResult>> {
  const pageIndex = request.cursor ? decodeCursor(request.cursor) : 0;
  const page =
    pageIndex === 0
      ? await findFirstPage(context.db, request)
      : await findLaterPage(context.db, request, pageIndex);
  const rows = await refreshStaleTallies(context, page.rows);
  return {
    items: rows.map(toSearchResult),
    nextCursor: page.hasNextPage ? encodeCursor(pageIndex + 1) : undefined,
  };
}
