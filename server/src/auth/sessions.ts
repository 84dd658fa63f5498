import { randomBytes } from 'node:crypto';

import type { User } from '@whichdoor/core/api/auth';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt } from 'drizzle-orm';

import { tokenHash } from './hashing';
import { toUser } from './users';
import type { Database } from '../db/database';
import { sessions, users } from '../db/schema/accounts';
import { entitlements } from '../db/schema/entitlements';

const SESSION_DAYS = 90;
const TOKEN_BYTES = 32;

export interface Caller {
  user: User;
  hasPro: boolean;
}

export async function startSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: tokenHash(token), userId, expiresAt: addDays(now, SESSION_DAYS) });
  return token;
}

export async function findCaller(db: Database, token: string, now: Date): Promise<Caller | null> {
  const [row] = await db
    .select({ user: users, proSource: entitlements.source })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(and(eq(sessions.tokenHash, tokenHash(token)), gt(sessions.expiresAt, now)));
  if (!row) return null;
  return {
    user: toUser(row.user),
    hasPro: row.proSource !== null || row.user.role === 'moderator',
  };
}
