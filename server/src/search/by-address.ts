import { isAtAddress } from '@whichdoor/core/search/exact-address';
import { toListing } from '@whichdoor/core/search/listing';
import { parseQuery, type Query } from '@whichdoor/core/search/query';
import { isPlain } from '@whichdoor/core/search/words';
import { eq, sql } from 'drizzle-orm';

import { FOUND_COLUMNS } from './candidates';
import { hasAddress } from './conditions';
import { term } from './terms';
import type { Database } from '../db/database';
import { properties } from '../db/schema/properties';
import { searchEntries } from '../db/schema/search';

export interface Address {
  /** May hold a whole address, unit and all. */
  street: string;
  city?: string;
  region?: string;
  postalCode?: string;
}

function toQuery({ street, city, region, postalCode }: Address): Query {
  return parseQuery([street, city, region, postalCode].filter(Boolean).join(', '));
}

/** For each address, the id of the active property there if exactly one fits, and else null. */
export async function findOnlyPropertyAt(
  db: Database,
  addresses: Address[],
): Promise<(string | null)[]> {
  const searches = addresses.map((address) => ({ query: toQuery(address), ids: [] as string[] }));
  const probes = searches.map(({ query }) => hasAddress(query.words.filter(isPlain), term.house));
  // The subquery keeps the planner on the index, however many addresses there are.
  const found = sql`(
    select turn, unnest(array(select property_id from ${searchEntries} where terms @@ probe)) as id
    from unnest(${sql.param(probes)}::tsquery[]) with ordinality as probes (probe, turn)
  ) as found`;
  const rows = await db
    .select({ turn: sql`found.turn`.mapWith(Number), property: FOUND_COLUMNS })
    .from(found)
    .innerJoin(properties, eq(properties.id, sql`found.id`));

  for (const { turn, property } of rows) {
    const search = searches[turn - 1];
    if (search && isAtAddress(search.query, toListing(property))) search.ids.push(property.id);
  }
  return searches.map(({ ids: [id, another] }) => (id && !another ? id : null));
}
