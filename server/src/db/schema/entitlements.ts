import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { instant } from './columns';

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  source: text({ enum: ['grant', 'app_store', 'play_store'] }).notNull(),
  grantedAt: instant().notNull(),
});

/** The accounts that one purchase has unlocked. */
export const purchaseSeats = pgTable(
  'purchase_seats',
  {
    /** Names the iOS purchase or the Android install. */
    purchaseHash: text().notNull(),
    addressHash: text().notNull(),
    /** Set when the account is deleted. */
    expiresAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.purchaseHash, table.addressHash] }),
    index().on(table.addressHash),
  ],
);

export const entitlementChallenges = pgTable('entitlement_challenges', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
});
