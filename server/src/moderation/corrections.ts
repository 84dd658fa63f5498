import type { User } from '@whichdoor/core/api/auth';
import type { Page } from '@whichdoor/core/api/fields';
import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';
import type { Property, PropertyChanges, PropertySummary } from '@whichdoor/core/api/properties';
import { ITEMS_PER_PAGE } from '@whichdoor/core/limits';
import { and, eq } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import { decide } from './decisions';
import { pagingBy, type Cursor } from '../db/paging';
import { properties } from '../db/schema/properties';
import { toPropertyMap } from '../maps/present';
import { deleteMap, holdMap, makeCurrent, requireMap, updatePins } from '../maps/queries';
import { markOrphaned, tryDeleteOrphans } from '../media/orphaned-directories';
import { changeProperty } from '../properties/catalogue';
import { checkProperty, loadSummaries, requireProperty } from '../properties/queries';

const LAST_CHANGE = { time: properties.updatedAt, id: properties.id };
const paging = pagingBy({ ...LAST_CHANGE, first: 'newest', size: ITEMS_PER_PAGE });

/** Search never shows these, so this list is how a moderator finds one to bring back. */
export async function listHiddenProperties(
  context: CatalogueContext,
  cursor?: Cursor,
): Promise<Page<PropertySummary>> {
  const rows = await context.db
    .select(LAST_CHANGE)
    .from(properties)
    .where(and(eq(properties.status, 'hidden'), paging.after(cursor)))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const page = paging.cut(rows, (row) => row);
  const ids = page.items.map((row) => row.id);
  return { ...page, items: await loadSummaries(context, ids) };
}

export async function editProperty(
  context: CatalogueContext,
  moderator: User,
  propertyId: string,
  changes: PropertyChanges,
): Promise<Property> {
  await decide(context, moderator, async (transaction, now) => {
    await checkProperty(transaction, propertyId);
    await changeProperty(transaction, propertyId, changes, now);
    return { action: 'edit_property', propertyId, detail: JSON.stringify(changes) };
  });
  return requireProperty(context, moderator, propertyId);
}

export async function restoreMap(
  context: CatalogueContext,
  moderator: User,
  mapId: string,
): Promise<void> {
  await decide(context, moderator, async (transaction) => {
    const map = await holdMap(transaction, mapId);
    await makeCurrent(transaction, map);
    return { action: 'restore_map', mapId, propertyId: map.propertyId };
  });
}

export async function takeDownMap(
  context: CatalogueContext,
  moderator: User,
  mapId: string,
): Promise<void> {
  const { propertyId, imagePath } = await requireMap(context.db, mapId);
  await decide(context, moderator, async (transaction, now) => {
    await deleteMap(transaction, await holdMap(transaction, mapId));
    await markOrphaned(transaction, [imagePath], now);
    return { action: 'take_down_map', mapId, propertyId };
  });
  await tryDeleteOrphans(context, [imagePath]);
}

export async function setPins(
  context: CatalogueContext,
  moderator: User,
  mapId: string,
  pins: Pin[],
): Promise<PropertyMap> {
  await decide(context, moderator, async (transaction) => {
    const { propertyId } = await holdMap(transaction, mapId);
    await updatePins(transaction, mapId, pins);
    return { action: 'set_pins', mapId, propertyId, detail: `Pins: ${pins.length}` };
  });
  return toPropertyMap(await requireMap(context.db, mapId));
}
