import type { PropertyDetails } from '@whichdoor/core/api/properties';
import { createDocument } from '@whichdoor/core/search/document';
import { getIndexTerms, getVocabularyWords } from '@whichdoor/core/search/retrieval/terms';
import { eq, sql } from 'drizzle-orm';

import { toMercatorPoint } from './mercator';
import { toTsvector } from './text-search';
import { addToVocabulary } from './vocabulary';
import type { Database } from '../db/database';
import { searchEntries } from '../db/schema/search';

export async function addToIndex(
  transaction: Database,
  batch: (PropertyDetails & { id: string })[],
): Promise<void> {
  if (batch.length === 0) return;
  const entries = batch.map((property) => ({ property, document: createDocument(property) }));
  const ids = batch.map(({ id }) => id);
  const terms = entries.map(({ property, document }) =>
    toTsvector(getIndexTerms(document, property)),
  );
  await transaction.insert(searchEntries).select(
    sql`select * from unnest(
      ${sql.param(ids)}::uuid[],
      ${sql.param(batch.map(toMercatorPoint))}::point[],
      ${sql.param(terms)}::tsvector[]
    )`,
  );
  // GIN's pending list speeds up a bulk insert, but every search scans it until it is merged.
  await transaction.execute(sql`select gin_clean_pending_list('search_entries_terms_index')`);
  await addToVocabulary(
    transaction,
    entries.flatMap(({ document }) => getVocabularyWords(document)),
  );
}

export async function removeFromIndex(transaction: Database, id: string): Promise<void> {
  await transaction.delete(searchEntries).where(eq(searchEntries.propertyId, id));
}
