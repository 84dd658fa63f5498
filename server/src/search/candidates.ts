import type { Position } from '@whichdoor/core/api/fields';
import type { PropertyDetails } from '@whichdoor/core/api/properties';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { spotOf } from './grid';
import { NOTHING, type Condition } from './text-search';
import type { Database } from '../db/database';
import { properties, propertyMaps } from '../db/schema/properties';
import { searchEntries } from '../db/schema/search';

export type Found = PropertyDetails & { id: string; hasMap: boolean };

export interface Limits {
  each: number;
  total: number;
}

/** Of a probe's matches, this many are read to pick the nearest. */
const ROWS_TO_SORT = 500;

const { id, name, street, city, region, postalCode, lat, lng } = properties;
const hasMap = sql<boolean>`exists (
  select from ${propertyMaps} as map where map.property_id = ${properties}.id and map.is_current
)`;
export const FOUND_COLUMNS = { id, name, street, city, region, postalCode, lat, lng, hasMap };

function byDistanceFrom(position: Position): SQL {
  return sql`spot <-> ${spotOf(position)}::point`;
}

/**
 * Tries the probes in order, in one statement. PostgreSQL makes rows on demand, so it never runs
 * the probes that come after the total is reached.
 */
export async function probeIndex(
  db: Database,
  conditions: Condition[],
  { each, total }: Limits,
  position?: Position,
): Promise<Found[]> {
  const probes = [...new Set(conditions)].filter((condition) => condition !== NOTHING);
  const unseen = sql`
    select property_id, spot from ${searchEntries}
    where terms @@ probes[turn] and not terms @@ any (probes[:turn - 1])`;
  const preferred = position
    ? sql`select * from (${unseen} limit ${ROWS_TO_SORT}) as unseen order by ${byDistanceFrom(position)}`
    : unseen;
  const ids = sql`
    select property_id
    from cast(${sql.param(probes)} as tsquery[]) as probes,
      generate_subscripts(probes, 1) as turn,
      lateral (${preferred} limit ${each}) as found
    limit ${total}`;
  return db
    .select(FOUND_COLUMNS)
    .from(properties)
    .where(sql`${id} = any (array(${ids}))`)
    .orderBy(id);
}

export async function findNearest(
  db: Database,
  position: Position,
  count: number,
): Promise<Found[]> {
  return db
    .select(FOUND_COLUMNS)
    .from(searchEntries)
    .innerJoin(properties, eq(id, searchEntries.propertyId))
    .orderBy(byDistanceFrom(position))
    .limit(count);
}

export async function findNewlyMapped(db: Database, count: number): Promise<Found[]> {
  return db
    .select(FOUND_COLUMNS)
    .from(propertyMaps)
    .innerJoin(properties, eq(id, propertyMaps.propertyId))
    .where(and(propertyMaps.isCurrent, eq(properties.status, 'active')))
    .orderBy(desc(propertyMaps.addedAt), id)
    .limit(count);
}
