import type { User } from '@whichdoor/core/api/auth';
import type { StoreProof } from '@whichdoor/core/api/entitlement';
import { ACTIVATIONS_PER_NETWORK, STORE_CHECKS_PER_ADDRESS } from '@whichdoor/core/rolling-limits';
import { eq } from 'drizzle-orm';

import { keyedHash } from '../auth/hashing';
import { holdAccount } from '../auth/users';
import type { ServerContext } from '../context';
import { redeemChallenge } from './challenges';
import { takeSeat } from './seats';
import type { Database } from '../db/database';
import { entitlements } from '../db/schema/entitlements';
import { failAsUnavailable } from '../http/errors';
import { spendAllowance } from '../limits/rolling-limit';

type ProSource = (typeof entitlements.$inferSelect)['source'];

const failAsStoreOutage = failAsUnavailable("The store couldn't check your purchase. Try again.");

export async function grantPro(
  db: Database,
  userId: string,
  now: Date,
  source: ProSource = 'grant',
): Promise<void> {
  await db.insert(entitlements).values({ userId, source, grantedAt: now }).onConflictDoNothing();
}

export async function revokePro(db: Database, userId: string): Promise<void> {
  await db.delete(entitlements).where(eq(entitlements.userId, userId));
}

/** Names the purchase behind a proof. Google names no purchaser, so the install stands for one. */
async function identifyPurchase(
  context: ServerContext,
  user: User,
  proof: StoreProof,
): Promise<string | null> {
  const { appStore, playStore } = context;
  if (proof.store === 'app_store') {
    return appStore?.identifyPurchase(proof.receipt).catch(failAsStoreOutage) ?? null;
  }
  if (!playStore || !(await redeemChallenge(context, user.id, proof.challenge))) return null;
  const isLicensed = await playStore
    .isLicensed(proof.integrityToken, proof.challenge)
    .catch(failAsStoreOutage);
  return isLicensed ? proof.installId : null;
}

/** Asks the store, and keeps a yes for good. Says whether the account now has Pro. */
export async function provePurchase(
  context: ServerContext,
  { user, network }: { user: User; network: string },
  proof: StoreProof,
): Promise<boolean> {
  const { db, clock, options } = context;
  const now = clock.now();
  const addressHash = keyedHash(options.hashKey, user.authSubject);
  await db.transaction((transaction) =>
    spendAllowance(transaction, STORE_CHECKS_PER_ADDRESS, addressHash, now),
  );

  const purchase = await identifyPurchase(context, user, proof);
  if (!purchase) return false;

  await db.transaction(async (transaction) => {
    await holdAccount(transaction, user.id);
    const purchaseHash = keyedHash(options.hashKey, `${proof.store}:${purchase}`);
    await takeSeat(transaction, { purchaseHash, addressHash }, now);
    if (proof.store === 'play_store') {
      const networkHash = keyedHash(options.hashKey, network);
      await spendAllowance(transaction, ACTIVATIONS_PER_NETWORK, networkHash, now);
    }
    await grantPro(transaction, user.id, now, proof.store);
  });
  return true;
}
