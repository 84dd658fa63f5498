import { UPLOAD_STATUSES } from '@whichdoor/core/api/uploads';
import { sql } from 'drizzle-orm';
import { bigint, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { ownedByUser, users } from './accounts';
import { instant } from './columns';
import { properties } from './properties';

export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    propertyId: uuid().references(() => properties.id),
    newName: text(),
    newAddress: text(),
    comment: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    imagePath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    status: text({ enum: UPLOAD_STATUSES }).notNull().default('pending'),
    rejectReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index('uploads_pending_index')
      .on(table.createdAt, table.id)
      .where(sql`status = 'pending'`),
  ],
);

/** What each moderator did, and when. */
export const decisions = pgTable(
  'decisions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text({
      enum: ['approve', 'reject', 'edit_property', 'restore_map', 'take_down_map', 'set_pins'],
    }).notNull(),
    propertyId: uuid().references(() => properties.id),
    uploadId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    /** Not a reference, since it outlasts a map that was taken down. */
    mapId: uuid(),
    detail: text(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.moderatorId),
    index().on(table.propertyId),
    index().on(table.uploadId),
  ],
);
