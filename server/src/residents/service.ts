import { ApiError } from '@whichdoor/core/api/errors';
import type { ResidentInput } from '@whichdoor/core/api/residents';
import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import { byId } from '../db/rows';
import { properties } from '../db/schema/properties';
import { residentProfiles } from '../db/schema/residents';
import { replaceRow } from '../db/upsert';
import { findOnlyPropertyAt } from '../search/by-address';

type Profile = ResidentInput & { resId: string };

async function assertPropertiesExist(db: Database, profiles: Profile[]): Promise<void> {
  const propertyIds = profiles.flatMap((profile) => profile.propertyId ?? []);
  const existingProperties = await db
    .select({ id: properties.id })
    .from(properties)
    .where(inArray(properties.id, propertyIds))
    .then(byId);
  const unknownId = propertyIds.find((id) => !existingProperties.has(id));
  if (unknownId) throw new ApiError('invalid_input', `No property has the id ${unknownId}.`);
}

/** Sets each profile's `propertyId` if exactly one active property has its address. */
export async function linkByAddress(db: Database, profiles: Profile[]): Promise<Profile[]> {
  const propertyIds = await findOnlyPropertyAt(db, profiles);
  return profiles.map((profile, index) => ({ ...profile, propertyId: propertyIds[index] }));
}

/** Upserts up to 4,000 profiles in one statement. If a `resId` repeats, the last one is saved. */
export async function saveResidents(db: Database, profiles: Profile[]): Promise<void> {
  const profilesByResId = new Map(profiles.map((profile) => [profile.resId, profile]));
  const uniqueProfiles = [...profilesByResId.values()];
  if (uniqueProfiles.length === 0) return;

  const linkedProfiles = uniqueProfiles.filter((profile) => profile.propertyId);
  const unlinkedProfiles = uniqueProfiles.filter((profile) => !profile.propertyId);
  await assertPropertiesExist(db, linkedProfiles);
  await db
    .insert(residentProfiles)
    .values([...linkedProfiles, ...(await linkByAddress(db, unlinkedProfiles))])
    .onConflictDoUpdate({ target: residentProfiles.resId, set: replaceRow(residentProfiles) });
}

export async function deleteResident(db: Database, resId: string): Promise<void> {
  await db.delete(residentProfiles).where(eq(residentProfiles.resId, resId));
}
