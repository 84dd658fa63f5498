import type { User } from '@whichdoor/core/api/auth';
import { ApiError } from '@whichdoor/core/api/errors';
import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property, PropertySummary } from '@whichdoor/core/api/properties';
import { and, desc, eq, inArray } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import { toProperty, toSummary, type PropertyRow } from './present';
import type { Database } from '../db/database';
import { properties, propertyMaps } from '../db/schema/properties';
import { toPropertyMap } from '../maps/present';

async function selectRows({ db }: CatalogueContext, ids: string[]): Promise<PropertyRow[]> {
  const { id, width, height, addedAt } = propertyMaps;
  const rows = await db
    .select({ property: properties, currentMap: { id, width, height, addedAt } })
    .from(properties)
    .leftJoin(propertyMaps, and(eq(propertyMaps.propertyId, properties.id), propertyMaps.isCurrent))
    .where(inArray(properties.id, ids));
  const rowsById = new Map(rows.map((row) => [row.property.id, row]));
  return ids.flatMap((propertyId) => rowsById.get(propertyId) ?? []);
}

async function selectMaps(db: Database, ids: string[]): Promise<Map<string, PropertyMap[]>> {
  const rows = await db
    .select()
    .from(propertyMaps)
    .where(inArray(propertyMaps.propertyId, ids))
    .orderBy(desc(propertyMaps.isCurrent), desc(propertyMaps.addedAt));
  const mapsByProperty = new Map<string, PropertyMap[]>(ids.map((id) => [id, []]));
  for (const row of rows) mapsByProperty.get(row.propertyId)?.push(toPropertyMap(row));
  return mapsByProperty;
}

/** In the order of `ids`, hidden ones included. */
export async function loadSummaries(
  context: CatalogueContext,
  ids: string[],
): Promise<PropertySummary[]> {
  const rows = await selectRows(context, ids);
  return rows.map(toSummary);
}

/** In the order of `ids`. Only a moderator gets hidden ones. */
export async function loadProperties(
  context: CatalogueContext,
  viewer: User,
  ids: string[],
): Promise<Property[]> {
  const [rows, maps] = await Promise.all([selectRows(context, ids), selectMaps(context.db, ids)]);
  return rows
    .filter(({ property }) => property.status === 'active' || viewer.role === 'moderator')
    .map((row) => toProperty(row, maps.get(row.property.id) ?? []));
}

export async function requireProperty(
  context: CatalogueContext,
  viewer: User,
  id: string,
): Promise<Property> {
  const [property] = await loadProperties(context, viewer, [id]);
  if (!property) throw new ApiError('not_found', 'That property is no longer listed.');
  return property;
}
