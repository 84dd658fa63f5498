import { findOrCreateUser } from '@whichdoor/server/auth/users';
import type { ServerContext } from '@whichdoor/server/context';
import { putFavorite } from '@whichdoor/server/favorites/service';
import { putNote } from '@whichdoor/server/notes/service';
import { subDays } from 'date-fns';

import { backdateContext } from './backdate';
import { DRIVER_EMAIL } from './logins';
import { findPropertyId, type PropertyKey } from './properties';

/** Sorted by `lastOpenedAt`, descending. */
const FAVORITE_KEYS: PropertyKey[] = ['oakRidge', 'juniper', 'heron', 'mill'];
const FAVORITE_INTERVAL_DAYS = 3;
const NOTE_TEXT = 'Park by the pool for buildings 10 to 13. Lockers close at 9 pm.';
const NOTE_AGE_DAYS = 5;

/** Creates the `DRIVER_EMAIL` account with its favorites and one note. */
export async function seedDriverAccount(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const driver = await findOrCreateUser(context.db, DRIVER_EMAIL, now);

  for (const [index, key] of FAVORITE_KEYS.entries()) {
    const backdatedContext = backdateContext(context, index * FAVORITE_INTERVAL_DAYS);
    await putFavorite(backdatedContext, driver, await findPropertyId(context, key));
  }

  const note = { text: NOTE_TEXT, updatedAt: subDays(now, NOTE_AGE_DAYS).toISOString() };
  await putNote(context, driver, await findPropertyId(context, 'oakRidge'), note);
}
