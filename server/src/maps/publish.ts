import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';
import { eq } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import { toPropertyMap } from './present';
import { writeRenditions } from './renditions';
import { takeTurn } from '../db/locks';
import { onlyRow } from '../db/rows';
import { propertyMaps } from '../db/schema/properties';

export interface NewMap {
  propertyId: string;
  image: Buffer;
  pins?: Pin[];
}

/** Makes an image the property's current map. */
export async function publishMap(
  { db, media, clock }: CatalogueContext,
  { propertyId, image, pins }: NewMap,
): Promise<PropertyMap> {
  const renditions = await writeRenditions(media, image);
  try {
    return await db.transaction(async (transaction) => {
      await takeTurn(transaction, `maps:${propertyId}`);
      await transaction
        .update(propertyMaps)
        .set({ isCurrent: false })
        .where(eq(propertyMaps.propertyId, propertyId));
      const rows = await transaction
        .insert(propertyMaps)
        .values({ ...renditions, propertyId, pins, isCurrent: true, addedAt: clock.now() })
        .returning();
      return toPropertyMap(onlyRow(rows));
    });
  } catch (error) {
    await media.remove(renditions.imagePath);
    throw error;
  }
}
