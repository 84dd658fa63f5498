import type { User } from '@whichdoor/core/api/auth';
import type { Property } from '@whichdoor/core/api/properties';
import { residentSchema, type Resident, type ResidentLookup } from '@whichdoor/core/api/residents';
import { LOOKUPS_PER_ADDRESS, MISSES_PER_NETWORK } from '@whichdoor/core/rolling-limits';
import { and, desc, eq } from 'drizzle-orm';

import { keyedHash } from '../auth/hashing';
import { holdAccount } from '../auth/users';
import type { CatalogueContext, ServerContext } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { lookupLogs, residentProfiles } from '../db/schema/residents';
import { holdAllowance } from '../limits/rolling-limit';
import { loadProperties } from '../properties/queries';

type ProfileRow = typeof residentProfiles.$inferSelect;

interface LookupRequest {
  user: User;
  network: string;
  resId: string;
}

/** Counts and logs the lookup in the transaction that reads the profile. */
function readProfile(
  { db, clock, options }: ServerContext,
  { user, network, resId }: LookupRequest,
): Promise<Omit<ResidentLookup, 'resident'> & { profile?: ProfileRow }> {
  const now = clock.now();
  const addressHash = keyedHash(options.hashKey, user.authSubject);
  const networkHash = keyedHash(options.hashKey, network);

  return db.transaction(async (transaction) => {
    await holdAccount(transaction, user.id);
    const lookups = await holdAllowance(transaction, LOOKUPS_PER_ADDRESS, addressHash, now);
    // At this cap hits are refused too, or the refusal itself would tell a guesser which is which.
    const misses = await holdAllowance(transaction, MISSES_PER_NETWORK, networkHash, now);

    const [profile] = await transaction
      .select()
      .from(residentProfiles)
      .where(and(eq(residentProfiles.resId, resId), residentProfiles.active));
    const found = profile !== undefined;
    await transaction.insert(lookupLogs).values({ userId: user.id, resId, found, at: now });
    await lookups.spend();
    if (!found) await misses.spend();

    const lookupsLeft = lookups.left - 1;
    const nextLookupAt = lookupsLeft === 0 ? lookups.refillsAt.toISOString() : null;
    return { profile, lookupsLeft, nextLookupAt };
  });
}

async function findHome(
  context: CatalogueContext,
  viewer: User,
  profile: ProfileRow,
): Promise<Property | null> {
  const propertyId = profile.propertyId;
  if (!propertyId) return null;
  const [property] = await loadProperties(context, viewer, [propertyId]);
  return property?.status === 'active' ? property : null;
}

function toResident(profile: ProfileRow, property: Property | null): Resident {
  return residentSchema.parse({ ...profile, propertyId: property?.id ?? null, property });
}

export async function lookUpResident(
  context: ServerContext,
  request: LookupRequest,
): Promise<ResidentLookup> {
  const { profile, ...allowance } = await readProfile(context, request);
  if (!profile) return { resident: null, ...allowance };
  const home = await findHome(context, request.user, profile);
  return { resident: toResident(profile, home), ...allowance };
}

/** Who looked a ResID up, newest first. */
export function listLookups(
  db: Database,
  resId: string,
): Promise<{ at: Date; account: string; found: boolean }[]> {
  return db
    .select({ at: lookupLogs.at, account: users.authSubject, found: lookupLogs.found })
    .from(lookupLogs)
    .innerJoin(users, eq(users.id, lookupLogs.userId))
    .where(eq(lookupLogs.resId, resId))
    .orderBy(desc(lookupLogs.at));
}
