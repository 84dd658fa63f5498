import type { PropertyDetails } from '@whichdoor/core/api/properties';
import { toListing } from '@whichdoor/core/search/listing';
import { eq, sql } from 'drizzle-orm';

import { spotOf } from './grid';
import { termsOf, vocabularyOf } from './terms';
import { toVector } from './text-search';
import { addToVocabulary } from './vocabulary';
import type { Database } from '../db/database';
import { searchEntries } from '../db/schema/search';

export async function addToIndex(
  transaction: Database,
  batch: (PropertyDetails & { id: string })[],
): Promise<void> {
  if (batch.length === 0) return;
  const listed = batch.map((property) => ({ property, listing: toListing(property) }));
  const ids = batch.map(({ id }) => id);
  const terms = listed.map(({ property, listing }) => toVector(termsOf(listing, property)));
  await transaction.insert(searchEntries).select(
    sql`select * from unnest(
      ${sql.param(ids)}::uuid[],
      ${sql.param(batch.map(spotOf))}::point[],
      ${sql.param(terms)}::tsvector[]
    )`,
  );
  // GIN's pending list makes a bulk insert quick, but every search would have to read through it.
  await transaction.execute(sql`select gin_clean_pending_list('search_entries_terms_index')`);
  await addToVocabulary(
    transaction,
    listed.flatMap(({ listing }) => vocabularyOf(listing)),
  );
}

export async function removeFromIndex(transaction: Database, id: string): Promise<void> {
  await transaction.delete(searchEntries).where(eq(searchEntries.propertyId, id));
}
