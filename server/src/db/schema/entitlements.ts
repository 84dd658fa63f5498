import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { instant } from './columns';

export const entitlements = pgTable(
  'entitlements',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    source: text({ enum: ['grant', 'app_store', 'play_store'] }).notNull(),
    /** A hash that names the iOS purchase or the Android install. */
    purchaseKey: text(),
    grantedAt: instant().notNull(),
  },
  (table) => [index().on(table.purchaseKey)],
);

export const entitlementChallenges = pgTable('entitlement_challenges', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
});
