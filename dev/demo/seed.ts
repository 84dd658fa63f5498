import { grantModerator } from '@whichdoor/server/auth/users';
import type { ServerContext } from '@whichdoor/server/context';

import { seedDriverAccount } from './driver-account';
import { MODERATOR_EMAIL } from './logins';
import { restoreMapImages, seedMaps } from './maps';
import { PROPERTY_KEYS, seedProperties } from './properties';
import { hasDemoResidents, seedResidents } from './residents';
import { seedSurveys } from './surveys';
import { runTasks } from './tasks';
import { DEMO_UPLOADS, restoreUploadImages, seedUpload } from './uploads';

/** Each step inserts only missing rows, so an interrupted run resumes. */
async function insertDemoData(context: ServerContext): Promise<void> {
  const moderator = await grantModerator(context.db, MODERATOR_EMAIL, context.clock.now());
  await seedProperties(context);
  await seedDriverAccount(context);
  await runTasks([
    ...DEMO_UPLOADS.map((upload) => () => seedUpload(context, moderator, upload)),
    ...PROPERTY_KEYS.map((key) => async () => {
      await seedMaps(context, key);
      await seedSurveys(context, key);
    }),
  ]);
  // Must be last: the residents mark the seed as complete.
  await seedResidents(context);
}

/** A second checkout shares the database with the first, but not the media directory. */
async function restoreDemoImages(context: ServerContext): Promise<void> {
  await runTasks([
    ...DEMO_UPLOADS.map((upload) => () => restoreUploadImages(context, upload)),
    ...PROPERTY_KEYS.map((key) => () => restoreMapImages(context, key)),
  ]);
}

/** Idempotent. After one complete run it changes no row, so later edits and deletions persist. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  if (await hasDemoResidents(context)) await restoreDemoImages(context);
  else await insertDemoData(context);
}
