import { ApiError } from '@whichdoor/core/api/errors';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, isNull, ne, or } from 'drizzle-orm';

import type { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { purchaseSeats } from '../db/schema/entitlements';

const SEATS_PER_PURCHASE = 3;
/** Were a seat freed at once, deleting and signing up under new addresses would never run out. */
export const SEAT_HOLD_DAYS = 30;

export async function takeSeat(
  transaction: Database,
  seat: { purchaseHash: string; addressHash: string },
  now: Date,
): Promise<void> {
  const { purchaseHash, addressHash, expiresAt } = purchaseSeats;
  await takeTurn(transaction, `seats:${seat.purchaseHash}`);
  const takenByOthers = await transaction.$count(
    purchaseSeats,
    and(
      eq(purchaseHash, seat.purchaseHash),
      ne(addressHash, seat.addressHash),
      or(isNull(expiresAt), gt(expiresAt, now)),
    ),
  );
  if (takenByOthers >= SEATS_PER_PURCHASE) {
    throw new ApiError(
      'forbidden',
      `This purchase already unlocks ${SEATS_PER_PURCHASE} accounts.`,
    );
  }
  await transaction
    .insert(purchaseSeats)
    .values(seat)
    .onConflictDoUpdate({ target: [purchaseHash, addressHash], set: { expiresAt: null } });
}

export async function releaseSeats(db: Database, addressHash: string, now: Date): Promise<void> {
  await db
    .update(purchaseSeats)
    .set({ expiresAt: addDays(now, SEAT_HOLD_DAYS) })
    .where(and(eq(purchaseSeats.addressHash, addressHash), isNull(purchaseSeats.expiresAt)));
}
