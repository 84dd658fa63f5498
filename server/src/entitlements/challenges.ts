import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';

import { randomToken } from '../auth/hashing';
import { holdAccount } from '../auth/users';
import type { CatalogueContext } from '../context';
import { entitlementChallenges } from '../db/schema/entitlements';

const CHALLENGE_MINUTES = 10;

/** Returns a single-use nonce that binds a Play Integrity token to `userId`. */
export async function issueChallenge(
  { db, clock }: CatalogueContext,
  userId: string,
): Promise<string> {
  const values = {
    challenge: randomToken(),
    expiresAt: addMinutes(clock.now(), CHALLENGE_MINUTES),
  };
  await db.transaction(async (transaction) => {
    await holdAccount(transaction, userId);
    await transaction
      .insert(entitlementChallenges)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: entitlementChallenges.userId, set: values });
  });
  return values.challenge;
}

export async function redeemChallenge(
  { db, clock }: CatalogueContext,
  userId: string,
  challenge: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(entitlementChallenges)
    .where(
      and(
        eq(entitlementChallenges.userId, userId),
        eq(entitlementChallenges.challenge, challenge),
        gt(entitlementChallenges.expiresAt, clock.now()),
      ),
    );
  return rowCount === 1;
}
