import { grantModerator } from '@whichdoor/server/auth/users';
import type { ServerContext } from '@whichdoor/server/context';

import { daysAgo } from './backdate';
import { MODERATOR_EMAIL } from './logins';
import { seedMaps } from './maps';
import { PROPERTY_KEYS, seedProperties } from './properties';

const CATALOGUE_AGE_DAYS = 720;

export async function seedDemoData(context: ServerContext): Promise<void> {
  await grantModerator(context.db, MODERATOR_EMAIL, context.clock.now());
  await seedProperties(daysAgo(context, CATALOGUE_AGE_DAYS));
  await Promise.all(PROPERTY_KEYS.map((key) => seedMaps(context, key)));
}
