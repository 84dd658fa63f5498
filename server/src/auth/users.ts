import type { User } from '@whichdoor/core/api/auth';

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
