import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';
import { refusal } from '@whichdoor/core/api/refusals';
import { and, desc, eq, inArray } from 'drizzle-orm';

import { toPropertyMap, type MapRow } from './present';
import type { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { onlyRow } from '../db/rows';
import { propertyMaps } from '../db/schema/properties';
import { markReferenced } from '../media/orphaned-directories';

/** For each property: its current map first, then newest to oldest. */
export async function selectMaps(
  db: Database,
  propertyIds: string[],
): Promise<Map<string, PropertyMap[]>> {
  const rows = await db
    .select()
    .from(propertyMaps)
    .where(inArray(propertyMaps.propertyId, propertyIds))
    .orderBy(desc(propertyMaps.isCurrent), desc(propertyMaps.addedAt));
  const mapsByProperty = new Map<string, PropertyMap[]>(propertyIds.map((id) => [id, []]));
  for (const row of rows) mapsByProperty.get(row.propertyId)?.push(toPropertyMap(row));
  return mapsByProperty;
}

function holdMapsOf(transaction: Database, propertyId: string): Promise<void> {
  return takeTurn(transaction, `maps:${propertyId}`);
}

export async function requireMap(db: Database, id: string): Promise<MapRow> {
  const [map] = await db.select().from(propertyMaps).where(eq(propertyMaps.id, id));
  if (!map) throw refusal('unknownMap');
  return map;
}

/** Reads a map, and keeps others from changing its property's maps until the transaction ends. */
export async function holdMap(transaction: Database, id: string): Promise<MapRow> {
  const { propertyId } = await requireMap(transaction, id);
  await holdMapsOf(transaction, propertyId);
  // It may have changed during the wait.
  return requireMap(transaction, id);
}

async function retireCurrentMap(transaction: Database, propertyId: string): Promise<void> {
  await transaction
    .update(propertyMaps)
    .set({ isCurrent: false })
    .where(and(eq(propertyMaps.propertyId, propertyId), propertyMaps.isCurrent));
}

export async function addCurrentMap(
  transaction: Database,
  map: Omit<typeof propertyMaps.$inferInsert, 'isCurrent'>,
): Promise<PropertyMap> {
  await holdMapsOf(transaction, map.propertyId);
  await retireCurrentMap(transaction, map.propertyId);
  await markReferenced(transaction, map.imagePath);
  const rows = await transaction
    .insert(propertyMaps)
    .values({ ...map, isCurrent: true })
    .returning();
  return toPropertyMap(onlyRow(rows));
}

export async function makeCurrent(
  transaction: Database,
  { id, propertyId }: Pick<MapRow, 'id' | 'propertyId'>,
): Promise<void> {
  await retireCurrentMap(transaction, propertyId);
  await transaction.update(propertyMaps).set({ isCurrent: true }).where(eq(propertyMaps.id, id));
}

/** If it was the current map, the newest that remains takes its place. */
export async function deleteMap(transaction: Database, { id, propertyId }: MapRow): Promise<void> {
  await transaction.delete(propertyMaps).where(eq(propertyMaps.id, id));
  const remaining = await selectMaps(transaction, [propertyId]);
  const first = remaining.get(propertyId)?.[0];
  if (first && !first.isCurrent) await makeCurrent(transaction, { id: first.id, propertyId });
}

export async function updatePins(db: Database, id: string, pins: Pin[]): Promise<void> {
  await db.update(propertyMaps).set({ pins }).where(eq(propertyMaps.id, id));
}
