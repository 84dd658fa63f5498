import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';

import { randomToken } from '../auth/hashing';
import type { CatalogueContext } from '../context';
import { entitlementChallenges } from '../db/schema/entitlements';

const CHALLENGE_MINUTES = 10;

/** A value that ties one Android proof to one account, once. */
export async function issueChallenge(
  { db, clock }: CatalogueContext,
  userId: string,
): Promise<string> {
  const issued = {
    challenge: randomToken(),
    expiresAt: addMinutes(clock.now(), CHALLENGE_MINUTES),
  };
  await db
    .insert(entitlementChallenges)
    .values({ userId, ...issued })
    .onConflictDoUpdate({ target: entitlementChallenges.userId, set: issued });
  return issued.challenge;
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
