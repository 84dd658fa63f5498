import type { User } from '@whichdoor/core/api/auth';
import { eq } from 'drizzle-orm';

import { keyedHash } from '../auth/hashing';
import type { CatalogueContext, ServerOptions } from '../context';
import { users } from '../db/schema/accounts';
import { requestCounts } from '../db/schema/limits';
import { releaseSeats } from '../entitlements/seats';
import { tryDeleteOrphans } from '../media/orphaned-directories';
import { deleteSurveysBy } from '../surveys/queries';
import { deleteUploadsBy } from '../uploads/queries';

type DeletionContext = CatalogueContext & { options: Pick<ServerOptions, 'hashKey'> };

/** Afterwards only keyed hashes of the address remain, for its limits and any suspension. */
export async function deleteAccount(context: DeletionContext, user: User): Promise<void> {
  const now = context.clock.now();

  const directories = await context.db.transaction(async (transaction) => {
    // Waits for the user's in-flight writes, and blocks new ones.
    await transaction.select().from(users).where(eq(users.id, user.id)).for('update');

    const uploadDirectories = await deleteUploadsBy(transaction, user.id, now);
    await deleteSurveysBy(transaction, user.id, now);
    await releaseSeats(transaction, keyedHash(context.options.hashKey, user.authSubject), now);
    await transaction.delete(requestCounts).where(eq(requestCounts.key, user.id));
    // Notes, favorites, lookup logs, sessions and the entitlement are deleted by cascade.
    await transaction.delete(users).where(eq(users.id, user.id));
    return uploadDirectories;
  });
  await tryDeleteOrphans(context, directories);
}
