import { ApiError } from '@whichdoor/core/api/errors';
import type { ResidentInput } from '@whichdoor/core/api/residents';
import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import { byId } from '../db/rows';
import { properties } from '../db/schema/properties';
import { residentProfiles } from '../db/schema/residents';
import { replaceRow } from '../db/upsert';
import { findOnlyPropertyAt } from '../search/by-address';

export type ResidentProfile = ResidentInput & { resId: string };

/** Returns each `propertyId` in `profiles` that no property has. */
export async function findUnknownPropertyIds(
  db: Database,
  profiles: ResidentProfile[],
): Promise<string[]> {
  const propertyIds = profiles.flatMap((profile) => profile.propertyId ?? []);
  const existingProperties = await db
    .select({ id: properties.id })
    .from(properties)
    .where(inArray(properties.id, propertyIds))
    .then(byId);
  return propertyIds.filter((id) => !existingProperties.has(id));
}

/** Sets each missing `propertyId` if exactly one active property has the profile's address. */
export async function linkByAddress(
  db: Database,
  profiles: ResidentProfile[],
): Promise<ResidentProfile[]> {
  const linkedProfiles = profiles.filter((profile) => profile.propertyId);
  const unlinkedProfiles = profiles.filter((profile) => !profile.propertyId);
  const propertyIds = await findOnlyPropertyAt(db, unlinkedProfiles);
  return [
    ...linkedProfiles,
    ...unlinkedProfiles.map((profile, index) => ({ ...profile, propertyId: propertyIds[index] })),
  ];
}

/** Upserts up to 4,000 profiles in one statement. If a `resId` repeats, the last one is saved. */
export async function saveResidents(db: Database, profiles: ResidentProfile[]): Promise<void> {
  const profilesByResId = new Map(profiles.map((profile) => [profile.resId, profile]));
  const uniqueProfiles = [...profilesByResId.values()];
  if (uniqueProfiles.length === 0) return;

  const [unknownId] = await findUnknownPropertyIds(db, uniqueProfiles);
  if (unknownId) throw new ApiError('invalid_input', `No property has the id ${unknownId}.`);

  await db
    .insert(residentProfiles)
    .values(await linkByAddress(db, uniqueProfiles))
    .onConflictDoUpdate({ target: residentProfiles.resId, set: replaceRow(residentProfiles) });
}

export async function deleteResident(db: Database, resId: string): Promise<void> {
  await db.delete(residentProfiles).where(eq(residentProfiles.resId, resId));
}
