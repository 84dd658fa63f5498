import type { Position } from '@whichdoor/core/api/fields';
import type { IndexLookup } from '@whichdoor/core/search/retrieval/staged-search';
import { sql, type SQL } from 'drizzle-orm';

import { toMercatorPoint } from './mercator';
import { pruneFilters } from './term-pruning';
import { toTsquery } from './text-search';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { properties, propertyMaps } from '../db/schema/properties';
import { searchEntries } from '../db/schema/search';
import {
  preparePropertyRowQuery,
  type PropertyRow,
  type PropertyRowQuery,
} from '../properties/rows';

/** Bounds the rows that one filter reads in order to pick the nearest. */
const MAX_SCANNED_ROWS = 1000;

const DISTANCE = sql`spot <-> ${sql.placeholder('point')}::point`;

const queriesByName = new Map<string, (db: Database) => PropertyRowQuery>();

/** Returns a prepared statement for the properties whose ids `buildIdQuery` selects. */
function getCandidateQuery(
  db: Database,
  statementName: string,
  buildIdQuery: () => SQL,
): PropertyRowQuery {
  const getQuery =
    queriesByName.get(statementName) ??
    preparedOnce((database) =>
      preparePropertyRowQuery(database, statementName, sql`array(${buildIdQuery()})`),
    );
  queriesByName.set(statementName, getQuery);
  return getQuery(db);
}

/** Inlines `rowCount`: with a parameter, PostgreSQL would replan the statement on every call. */
function buildLimitClause(rowCount: number): SQL {
  return sql`limit ${rowCount}`.inlineParams();
}

/** The executor is lazy, so it skips the filters that remain once `totalLimit` is reached. */
function buildMatchingIdQuery({ filterLimit, totalLimit, position }: IndexLookup): SQL {
  return sql`
    select property_id
    from cast(${sql.placeholder('filters')} as tsquery[]) as filters,
      generate_subscripts(filters, 1) as filter_index,
      lateral (
        select property_id
        from (
          select * from ${searchEntries} where terms @@ filters[filter_index]
          ${buildLimitClause(MAX_SCANNED_ROWS)}
        ) as scanned
        where not terms @@ any (filters[:filter_index - 1])
        ${position ? sql`order by ${DISTANCE}` : sql.empty()}
        ${buildLimitClause(filterLimit)}
      ) as matches
    ${buildLimitClause(totalLimit)}`;
}

function buildNearestIdQuery(rowCount: number): SQL {
  return sql`
    select property_id from ${searchEntries}
    order by ${DISTANCE}
    ${buildLimitClause(rowCount)}`;
}

function buildNewlyMappedIdQuery(rowCount: number): SQL {
  return sql`
    select property_id
    from ${propertyMaps} join ${properties} on ${properties.id} = property_id
    where is_current and status = 'active'
    order by added_at desc, property_id
    ${buildLimitClause(rowCount)}`;
}

export async function findCandidates(db: Database, lookup: IndexLookup): Promise<PropertyRow[]> {
  const { filterLimit, totalLimit, position } = lookup;
  const filters = await pruneFilters(db, lookup.filters);
  if (filters.length === 0) return [];
  const ordering = position ? 'nearest' : 'unordered';
  const statementName = `search_${ordering}_${filterLimit}_${totalLimit}`;
  const query = getCandidateQuery(db, statementName, () => buildMatchingIdQuery(lookup));
  return query.execute({
    filters: filters.map(toTsquery),
    point: position && toMercatorPoint(position),
  });
}

export function findNearest(
  db: Database,
  position: Position,
  rowCount: number,
): Promise<PropertyRow[]> {
  const query = getCandidateQuery(db, `nearest_${rowCount}`, () => buildNearestIdQuery(rowCount));
  return query.execute({ point: toMercatorPoint(position) });
}

export function findNewlyMapped(db: Database, rowCount: number): Promise<PropertyRow[]> {
  const statementName = `newly_mapped_${rowCount}`;
  return getCandidateQuery(db, statementName, () => buildNewlyMappedIdQuery(rowCount)).execute();
}
