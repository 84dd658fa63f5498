import type { PropertyChanges, PropertyDetails } from '@whichdoor/core/api/properties';
import { joinTokens, tokenizeText, type Token } from '@whichdoor/core/search/tokenizer';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { properties } from '../db/schema/properties';
import { searchEntries, searchWords } from '../db/schema/search';
import { addToIndex, removeFromIndex } from '../search/indexing';

export interface AddedProperty {
  id: string;
  importKey: string;
}

function normalizeField(text: string, ignoredRole: Token['role']): string {
  const tokens = tokenizeText(text).filter(({ role }) => role !== ignoredRole);
  return tokens.map(({ normalized }) => normalized).join(' ') || text.toLowerCase();
}

/** Returns a key that is equal for all spellings of one name, street and ZIP. */
export function buildImportKey({ name, street, postalCode }: PropertyDetails): string {
  const zip = joinTokens(tokenizeText(postalCode));
  return [normalizeField(name, 'stopWord'), normalizeField(street, 'unit'), zip].join('|');
}

/** Writers take turns, since two that add the same keys or words could deadlock. */
async function writeCatalogue<Result>(
  db: Database,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await takeTurn(transaction, 'catalogue');
    return write(transaction);
  });
}

/** Adds those whose import key is new, and says which they were. */
export async function addProperties(
  db: Database,
  batch: PropertyDetails[],
  now: Date,
): Promise<AddedProperty[]> {
  if (batch.length === 0) return [];
  const rows = batch.map((details) => ({
    ...details,
    importKey: buildImportKey(details),
    createdAt: now,
    updatedAt: now,
  }));
  return writeCatalogue(db, async (transaction) => {
    const added = await transaction
      .insert(properties)
      .values(rows)
      .onConflictDoNothing({ target: properties.importKey })
      .returning();
    await addToIndex(
      transaction,
      added.filter(({ status }) => status === 'active'),
    );
    return added.map(({ id, importKey }) => ({ id, importKey }));
  });
}

export async function changeProperty(
  db: Database,
  id: string,
  { features, ...changes }: PropertyChanges,
  now: Date,
): Promise<void> {
  await writeCatalogue(db, async (transaction) => {
    const changed = await transaction
      .update(properties)
      .set({ ...changes, moderatorFeatures: features, updatedAt: now })
      .where(eq(properties.id, id))
      .returning();
    await removeFromIndex(transaction, id);
    await addToIndex(
      transaction,
      changed.filter(({ status }) => status === 'active'),
    );
  });
}

/** After a large import the planner would go on planning for small tables, until autovacuum. */
export async function refreshSearchStatistics(db: Database): Promise<void> {
  await db.execute(sql`analyze ${properties}, ${searchEntries}, ${searchWords}`);
}
