import { ApiError } from '@whichdoor/core/api/errors';
import { eq } from 'drizzle-orm';

import { findUser } from './users';
import type { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { suspensions } from '../db/schema/accounts';

export function suspendedRefusal(supportEmail: string): ApiError {
  return new ApiError('suspended', `This account is suspended. Write to ${supportEmail}.`);
}

/** The answer holds until the transaction ends, so a first sign-in cannot slip past a suspension. */
export async function isSuspended(transaction: Database, addressHash: string): Promise<boolean> {
  await takeTurn(transaction, `suspension:${addressHash}`);
  return (await transaction.$count(suspensions, eq(suspensions.addressHash, addressHash))) > 0;
}

/** Works whether or not the address has an account. */
export async function suspend(
  db: Database,
  { authSubject, addressHash }: { authSubject: string; addressHash: string },
  now: Date,
): Promise<void> {
  await db.transaction(async (transaction) => {
    if (await isSuspended(transaction, addressHash)) return;
    const user = await findUser(transaction, authSubject);
    await transaction
      .insert(suspensions)
      .values({ addressHash, userId: user?.id, suspendedAt: now });
  });
}

/** Says whether there was one to lift. */
export async function liftSuspension(db: Database, addressHash: string): Promise<boolean> {
  const { rowCount } = await db.delete(suspensions).where(eq(suspensions.addressHash, addressHash));
  return rowCount === 1;
}
