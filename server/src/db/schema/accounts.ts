import { ROLES } from '@whichdoor/core/api/auth';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().notNull().unique('users_auth_subject_unique'),
  role: text({ enum: ROLES }).notNull().default('user'),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Keyed by a hash of the sign-in address, so that it outlasts the account. */
export const suspensions = pgTable('suspensions', {
  addressHash: text().primaryKey(),
  suspendedAt: instant().notNull(),
});
