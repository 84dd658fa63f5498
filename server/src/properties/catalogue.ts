import type { PropertyChanges, PropertyDetails } from '@whichdoor/core/api/properties';
import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { properties } from '../db/schema/properties';

export interface AddedProperty {
  id: string;
  importKey: string;
}

export function importKeyOf({ name, street, postalCode }: PropertyDetails): string {
  return [name, street, postalCode].join('|').toLowerCase();
}

/** Adds those whose import key is new, and says which they were. */
export async function addProperties(
  transaction: Database,
  batch: PropertyDetails[],
  now: Date,
): Promise<AddedProperty[]> {
  const rows = batch.map((details) => ({
    ...details,
    importKey: importKeyOf(details),
    createdAt: now,
    updatedAt: now,
  }));
  return transaction
    .insert(properties)
    .values(rows)
    .onConflictDoNothing({ target: properties.importKey })
    .returning({ id: properties.id, importKey: properties.importKey });
}

export async function changeProperty(
  transaction: Database,
  id: string,
  { features, ...changes }: PropertyChanges,
  now: Date,
): Promise<void> {
  await transaction
    .update(properties)
    .set({ ...changes, moderatorFeatures: features, updatedAt: now })
    .where(eq(properties.id, id));
}
