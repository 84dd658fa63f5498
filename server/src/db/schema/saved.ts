import { NOTE_MAX_CHARACTERS } from '@whichdoor/core/limits';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { ownedByUser } from './accounts';
import { instant } from './columns';
import { aboutProperty } from './properties';

// Outside the transaction that set it, the setting reads as an empty string.
const isOwnRow = sql`user_id = nullif(current_setting('whichdoor.user_id', true), '')::uuid`;
const OWN_ROWS_ONLY = { using: isOwnRow, withCheck: isOwnRow };

export const favorites = pgTable(
  'favorites',
  {
    ...ownedByUser,
    ...aboutProperty,
    addedAt: instant().notNull(),
    lastOpenedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.propertyId] }),
    pgPolicy('own_favorites', OWN_ROWS_ONLY),
  ],
);

export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    ...aboutProperty,
    text: text().notNull(),
    deleted: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique('notes_one_per_property').on(table.userId, table.propertyId),
    check('notes_length', sql.raw(`char_length(text) <= ${NOTE_MAX_CHARACTERS}`)),
    pgPolicy('own_notes', OWN_ROWS_ONLY),
  ],
);
