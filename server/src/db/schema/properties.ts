import type { Pin } from '@whichdoor/core/api/maps';
import { PROPERTY_STATUSES } from '@whichdoor/core/api/properties';
import { FEATURES } from '@whichdoor/core/features';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from './columns';

export const properties = pgTable(
  'properties',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    street: text().notNull(),
    city: text().notNull(),
    region: text().notNull(),
    postalCode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    placeId: text(),
    status: text({ enum: PROPERTY_STATUSES }).notNull().default('active'),
    /** Name, street and ZIP as first entered. A correction leaves it, so imports still match. */
    importKey: text().notNull().unique('properties_import_key_unique'),
    moderatorFeatures: text({ enum: FEATURES }).array().notNull().default([]),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('properties_hidden_index')
      .on(table.updatedAt)
      .where(sql`status = 'hidden'`),
  ],
);

export const aboutProperty = {
  propertyId: uuid()
    .notNull()
    .references(() => properties.id),
};

export const propertyMaps = pgTable(
  'property_maps',
  {
    id: uuid().primaryKey(),
    ...aboutProperty,
    imagePath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    sourceUploadId: uuid(),
    isCurrent: boolean().notNull(),
    pins: jsonb().$type<Pin[]>().notNull().default([]),
    addedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.propertyId),
    index().on(table.sourceUploadId),
    uniqueIndex('property_maps_one_current')
      .on(table.propertyId)
      .where(sql`is_current`),
    index('property_maps_newly_mapped')
      .on(table.addedAt)
      .where(sql`is_current`),
  ],
);
