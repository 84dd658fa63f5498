import type { Position } from '@whichdoor/core/api/fields';
import type { PropertyDetails } from '@whichdoor/core/api/properties';
import type { IndexLookup } from '@whichdoor/core/search/retrieval/staged-search';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { toMercatorPoint } from './mercator';
import { toTsquery } from './text-search';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { properties, propertyMaps } from '../db/schema/properties';
import { searchEntries } from '../db/schema/search';

export type CandidateRow = PropertyDetails & { id: string; hasMap: boolean };

interface LookupQuery {
  execute(values: { filters: string[]; point?: string }): Promise<CandidateRow[]>;
}

/** Bounds the rows that one filter reads in order to pick the nearest. */
const MAX_SCANNED_ROWS = 1000;

const { id, name, street, city, region, postalCode, lat, lng } = properties;
const hasMap = sql<boolean>`exists (
  select from ${propertyMaps} as map where map.property_id = ${properties}.id and map.is_current
)`;
export const CANDIDATE_COLUMNS = { id, name, street, city, region, postalCode, lat, lng, hasMap };

const DISTANCE = sql`spot <-> ${sql.placeholder('point')}::point`;

/** Inlines `rowCount`: with a parameter, PostgreSQL would replan the statement on every call. */
function buildLimitClause(rowCount: number): SQL {
  return sql`limit ${rowCount}`.inlineParams();
}

/** The executor is lazy, so it skips the filters that remain once `totalLimit` is reached. */
function buildLookupCondition({ filterLimit, totalLimit, position }: IndexLookup): SQL {
  const ids = sql`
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
  return sql`${id} = any (array(${ids}))`;
}

const lookupQueriesByName = new Map<string, (db: Database) => LookupQuery>();

/** Returns the prepared statement for the limits and the ordering of `lookup`. */
function getLookupQuery(db: Database, lookup: IndexLookup): LookupQuery {
  const ordering = lookup.position ? 'nearest' : 'unordered';
  const statementName = `search_${ordering}_${lookup.filterLimit}_${lookup.totalLimit}`;
  const getQuery =
    lookupQueriesByName.get(statementName) ??
    preparedOnce((database) =>
      database
        .select(CANDIDATE_COLUMNS)
        .from(properties)
        .where(buildLookupCondition(lookup))
        .prepare(statementName),
    );
  lookupQueriesByName.set(statementName, getQuery);
  return getQuery(db);
}

export async function findCandidates(db: Database, lookup: IndexLookup): Promise<CandidateRow[]> {
  const { filters, position } = lookup;
  if (filters.length === 0) return [];
  return getLookupQuery(db, lookup).execute({
    filters: filters.map(toTsquery),
    point: position && toMercatorPoint(position),
  });
}

export async function findNearest(
  db: Database,
  position: Position,
  count: number,
): Promise<CandidateRow[]> {
  return db
    .select(CANDIDATE_COLUMNS)
    .from(searchEntries)
    .innerJoin(properties, eq(id, searchEntries.propertyId))
    .orderBy(DISTANCE)
    .limit(count)
    .execute({ point: toMercatorPoint(position) });
}

export async function findNewlyMapped(db: Database, count: number): Promise<CandidateRow[]> {
  return db
    .select(CANDIDATE_COLUMNS)
    .from(propertyMaps)
    .innerJoin(properties, eq(id, propertyMaps.propertyId))
    .where(and(propertyMaps.isCurrent, eq(properties.status, 'active')))
    .orderBy(desc(propertyMaps.addedAt), id)
    .limit(count);
}
