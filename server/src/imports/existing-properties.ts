import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import { properties } from '../db/schema/properties';
import { decisions } from '../db/schema/uploads';
import { buildImportKey } from '../properties/catalogue';

export type PropertyIdsByKey = Map<string, string>;
type PropertyFinder = (importKeys: string[]) => Promise<PropertyIdsByKey>;

/** Keys the properties that moderators have edited by their current name, street and ZIP code. */
async function selectEditedPropertyIds(db: Database): Promise<PropertyIdsByKey> {
  const editedIds = db
    .select({ id: decisions.propertyId })
    .from(decisions)
    .where(eq(decisions.action, 'edit_property'));
  const rows = await db.select().from(properties).where(inArray(properties.id, editedIds));
  return new Map(rows.map((property) => [buildImportKey(property), property.id]));
}

/**
 * Returns a function that finds properties by import key. An edited property matches both its
 * original key and the key of its current values, because a later file may use either spelling.
 */
export async function createPropertyFinder(db: Database): Promise<PropertyFinder> {
  const editedIdsByKey = await selectEditedPropertyIds(db);

  return async (importKeys) => {
    const rows = await db
      .select({ id: properties.id, importKey: properties.importKey })
      .from(properties)
      .where(inArray(properties.importKey, importKeys));
    const idsByKey = new Map(rows.map(({ importKey, id }) => [importKey, id]));

    for (const importKey of importKeys) {
      const editedId = editedIdsByKey.get(importKey);
      if (editedId && !idsByKey.has(importKey)) idsByKey.set(importKey, editedId);
    }
    return idsByKey;
  };
}
