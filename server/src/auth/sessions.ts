import type { User } from '@whichdoor/core/api/auth';
import { addDays } from 'date-fns/addDays';
import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { randomToken, tokenHash } from './hashing';
import { toUser } from './users';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { sessions, suspensions, users } from '../db/schema/accounts';
import { entitlements } from '../db/schema/entitlements';
import { paidPro } from '../entitlements/pro-policy';

/** A session ends this long after it was last used. */
export const SESSION_DAYS = 90;

export interface Caller {
  user: User;
  sessionId: string;
  hasPro: boolean;
  isSuspended: boolean;
}

export async function startSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomToken();
  await db
    .insert(sessions)
    .values({ tokenHash: tokenHash(token), userId, expiresAt: addDays(now, SESSION_DAYS) });
  return token;
}

async function renewSession(db: Database, sessionId: string, now: Date): Promise<void> {
  await db
    .update(sessions)
    .set({ expiresAt: addDays(now, SESSION_DAYS) })
    .where(eq(sessions.tokenHash, sessionId));
}

export async function endSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sessionId));
}

const sessionQuery = preparedOnce((db) =>
  db
    .select({
      user: users,
      expiresAt: sessions.expiresAt,
      proSource: entitlements.source,
      suspendedAt: suspensions.suspendedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .leftJoin(suspensions, eq(suspensions.userId, users.id))
    .where(eq(sessions.tokenHash, sql.placeholder('sessionId')))
    .prepare('session'),
);

/** Runs before every request, so it is one prepared read, and a write at most once a day. */
export async function findCaller(
  { db, clock, proPolicy = paidPro }: ServerContext,
  token: string,
): Promise<Caller | null> {
  const now = clock.now();
  const sessionId = tokenHash(token);
  const [row] = await sessionQuery(db).execute({ sessionId });
  if (!row || row.expiresAt <= now) return null;
  if (row.expiresAt < addDays(now, SESSION_DAYS - 1)) await renewSession(db, sessionId, now);

  const user = toUser(row.user);
  const hasPro = proPolicy.hasPro(user, row.proSource !== null);
  return { user, sessionId, hasPro, isSuspended: row.suspendedAt !== null };
}
