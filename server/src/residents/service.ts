import { ApiError } from '@whichdoor/core/api/errors';
import type { ResidentInput } from '@whichdoor/core/api/residents';
import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import { byId } from '../db/rows';
import { properties } from '../db/schema/properties';
import { residentProfiles } from '../db/schema/residents';
import { replaceRow } from '../db/upsert';

type Profile = ResidentInput & { resId: string };

async function checkPropertyIds(db: Database, ids: string[]): Promise<void> {
  const known = await db
    .select({ id: properties.id })
    .from(properties)
    .where(inArray(properties.id, ids))
    .then(byId);
  const unknown = ids.find((id) => !known.has(id));
  if (unknown) throw new ApiError('invalid_input', `No property has the id ${unknown}.`);
}

/** Adds or replaces up to 4,000 profiles in one statement. Of two with one ResID, the last wins. */
export async function saveResidents(db: Database, profiles: Profile[]): Promise<void> {
  const distinct = [...new Map(profiles.map((profile) => [profile.resId, profile])).values()];
  if (distinct.length === 0) return;

  const linked = distinct.filter((profile) => profile.propertyId);
  const unlinked = distinct.filter((profile) => !profile.propertyId);
  await checkPropertyIds(
    db,
    linked.flatMap((profile) => profile.propertyId ?? []),
  );
  await db
    .insert(residentProfiles)
    .values([...linked, ...unlinked])
    .onConflictDoUpdate({ target: residentProfiles.resId, set: replaceRow(residentProfiles) });
}

export async function deleteResident(db: Database, resId: string): Promise<void> {
  await db.delete(residentProfiles).where(eq(residentProfiles.resId, resId));
}
