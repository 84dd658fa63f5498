import { createDocument } from '@whichdoor/core/search/document';
import { matchesExactAddress } from '@whichdoor/core/search/exact-address';
import { parseQuery, type Query } from '@whichdoor/core/search/query';
import { buildAddressFilter, isSatisfiable } from '@whichdoor/core/search/retrieval/filters';
import { eq, sql } from 'drizzle-orm';

import { toTsquery } from './text-search';
import type { Database } from '../db/database';
import { properties } from '../db/schema/properties';
import { searchEntries } from '../db/schema/search';

interface Address {
  /** May contain a complete address, including the unit. */
  street: string;
  city?: string;
  region?: string;
  postalCode?: string;
}

function parseAddress({ street, city, region, postalCode }: Address): Query {
  return parseQuery([street, city, region, postalCode].filter(Boolean).join(', '));
}

function toAddressTsquery({ keywords }: Query): string | null {
  const filter = buildAddressFilter(keywords);
  return isSatisfiable(filter) ? toTsquery(filter) : null;
}

/** For each address, returns the id of the only active property there, or null for none or many. */
export async function findOnlyPropertyAt(
  db: Database,
  addresses: Address[],
): Promise<(string | null)[]> {
  const queries = addresses.map(parseAddress);
  // The subquery forces an index scan for any number of addresses.
  const matches = sql`(
    select ordinal, unnest(array(select property_id from ${searchEntries} where terms @@ filter)) as id
    from unnest(${sql.param(queries.map(toAddressTsquery))}::tsquery[])
      with ordinality as filters (filter, ordinal)
  ) as matches`;
  const rows = await db
    .select({ queryIndex: sql`matches.ordinal - 1`.mapWith(Number), property: properties })
    .from(matches)
    .innerJoin(properties, eq(properties.id, sql`matches.id`));

  const idsByQuery = queries.map((): string[] => []);
  for (const { queryIndex, property } of rows) {
    const query = queries[queryIndex];
    if (query && matchesExactAddress(query, createDocument(property))) {
      idsByQuery[queryIndex]?.push(property.id);
    }
  }
  return idsByQuery.map(([id, secondId]) => (id && !secondId ? id : null));
}
