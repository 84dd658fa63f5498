import { limitRefusal, type RollingLimit } from '@whichdoor/core/rolling-limits';
import { and, count, eq, gt, min } from 'drizzle-orm';

import type { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { onlyRow } from '../db/rows';
import { limitUses } from '../db/schema/limits';

export interface Allowance {
  /** At least one. */
  left: number;
  /** When a use next leaves the window. */
  refillsAt: Date;
  spend(): Promise<void>;
  reset(): Promise<void>;
}

/**
 * Refuses if `holder` has nothing left of a limit, and otherwise keeps everyone else out of it
 * until the transaction ends. Only `spend` counts, so a refusal never lengthens the wait.
 */
export async function holdAllowance(
  transaction: Database,
  limit: RollingLimit,
  holder: string,
  now: Date,
): Promise<Allowance> {
  const key = `${limit.name}:${holder}`;
  const expiresAt = new Date(now.getTime() + limit.windowMs);

  await takeTurn(transaction, key);
  const { used, firstExpiry } = await transaction
    .select({ used: count(), firstExpiry: min(limitUses.expiresAt) })
    .from(limitUses)
    .where(and(eq(limitUses.key, key), gt(limitUses.expiresAt, now)))
    .then(onlyRow);
  const refillsAt = firstExpiry ?? expiresAt;
  if (used >= limit.uses) throw limitRefusal(limit, refillsAt);

  return {
    left: limit.uses - used,
    refillsAt,
    async spend() {
      await transaction.insert(limitUses).values({ key, expiresAt });
    },
    async reset() {
      await transaction.delete(limitUses).where(eq(limitUses.key, key));
    },
  };
}

/** For uses that count whatever comes of them. */
export async function spendAllowance(
  transaction: Database,
  limit: RollingLimit,
  holder: string,
  now: Date,
): Promise<void> {
  const allowance = await holdAllowance(transaction, limit, holder, now);
  await allowance.spend();
}
