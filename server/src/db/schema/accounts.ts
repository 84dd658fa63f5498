import { ROLES } from '@whichdoor/core/api/auth';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text().notNull().unique('users_auth_subject_unique'),
  role: text({ enum: ROLES }).notNull().default('user'),
  createdAt: instant().notNull(),
});

/** For rows that go when their account goes. */
export const ownedByUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ...ownedByUser,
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
  userId: uuid()
    .unique('suspensions_user_id_unique')
    .references(() => users.id, { onDelete: 'set null' }),
  suspendedAt: instant().notNull(),
});
