import { subHours } from 'date-fns/subHours';
import { lte } from 'drizzle-orm';

import type { CatalogueContext } from './context';
import { sessions, signInCodes } from './db/schema/accounts';
import { entitlementChallenges, purchaseSeats } from './db/schema/entitlements';
import { limitUses, requestCounts } from './db/schema/limits';
import { deleteOrphansMarkedBefore } from './media/orphaned-directories';

const EXPIRING_TABLES = [signInCodes, sessions, limitUses, entitlementChallenges, purchaseSeats];

/** A newer unreferenced directory may belong to a request that is still in progress. */
const ORPHAN_MIN_AGE_HOURS = 1;

/** Deletes expired rows and orphaned media directories. Safe to run concurrently. */
export async function deleteExpiredData(context: CatalogueContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  for (const table of EXPIRING_TABLES) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
  await db.delete(requestCounts).where(lte(requestCounts.expire, now.getTime()));
  await deleteOrphansMarkedBefore(context, subHours(now, ORPHAN_MIN_AGE_HOURS));
}
