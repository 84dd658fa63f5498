import type { User } from '@whichdoor/core/api/auth';
import { refusal } from '@whichdoor/core/api/refusals';
import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { onlyRow } from '../db/rows';
import { users } from '../db/schema/accounts';

export function toUser(row: typeof users.$inferSelect): User {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function findOrCreateUser(
  db: Database,
  authSubject: string,
  now: Date,
): Promise<User> {
  const rows = await db
    .insert(users)
    .values({ authSubject, createdAt: now })
    // Changes nothing, but makes an existing row come back.
    .onConflictDoUpdate({ target: users.authSubject, set: { authSubject } })
    .returning();
  return toUser(onlyRow(rows));
}

export async function findUser(db: Database, authSubject: string): Promise<User | undefined> {
  const [row] = await db.select().from(users).where(eq(users.authSubject, authSubject));
  return row && toUser(row);
}

export async function setRole(db: Database, user: User, role: User['role']): Promise<User> {
  await db.update(users).set({ role }).where(eq(users.id, user.id));
  return { ...user, role };
}

/** Creates the account if its owner has yet to sign in. */
export async function grantModerator(db: Database, authSubject: string, now: Date): Promise<User> {
  return setRole(db, await findOrCreateUser(db, authSubject, now), 'moderator');
}

/** The first step of a user's write: their account cannot be deleted until the write has ended. */
export async function holdAccount(transaction: Database, userId: string): Promise<void> {
  const [account] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  if (!account) throw refusal('notSignedIn');
}
