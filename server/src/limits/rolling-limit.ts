import { and, asc, eq, gt } from 'drizzle-orm';

import type { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { limitUses } from '../db/schema/limits';

export interface RollingLimit {
  name: string;
  uses: number;
  windowMs: number;
}

export interface Allowance {
  left: number;
  /** When a use next leaves the window. */
  refillsAt: Date;
  spend(): Promise<void>;
}

/**
 * Reads what `holder` has left of a limit, and keeps everyone else out of it until the
 * transaction ends. Only `spend` counts, so a refusal never lengthens the wait.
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
  const uses = await transaction
    .select({ expiresAt: limitUses.expiresAt })
    .from(limitUses)
    .where(and(eq(limitUses.key, key), gt(limitUses.expiresAt, now)))
    .orderBy(asc(limitUses.expiresAt));

  return {
    left: Math.max(0, limit.uses - uses.length),
    refillsAt: uses[0]?.expiresAt ?? expiresAt,
    async spend() {
      await transaction.insert(limitUses).values({ key, expiresAt });
    },
  };
}
