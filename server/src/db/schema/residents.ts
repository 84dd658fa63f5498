import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { ownedByUser } from './accounts';
import { instant } from './columns';
import { properties } from './properties';

export const residentProfiles = pgTable('resident_profiles', {
  resId: text().primaryKey(),
  firstName: text().notNull(),
  street: text().notNull(),
  city: text(),
  region: text(),
  postalCode: text(),
  phone: text().notNull(),
  unitNumber: text().notNull(),
  buildingNumber: text(),
  unitFloor: integer(),
  gateCode: text(),
  deliveryNotes: text(),
  propertyId: uuid().references(() => properties.id),
  active: boolean().notNull(),
});

export const lookupLogs = pgTable(
  'lookup_logs',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    resId: text().notNull(),
    found: boolean().notNull().default(false),
    at: instant().notNull(),
  },
  (table) => [index().on(table.resId, table.at), index().on(table.userId)],
);
