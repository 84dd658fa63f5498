import { findOrCreateUser } from '@whichdoor/server/auth/users';
import type { ServerContext } from '@whichdoor/server/context';
import { users } from '@whichdoor/server/db/schema/accounts';
import { publishMap } from '@whichdoor/server/maps/publish';
import { addProperties } from '@whichdoor/server/properties/catalogue';
import { eq } from 'drizzle-orm';

import { MODERATOR_EMAIL } from './logins';
import { drawPlan, renderPlan } from './plans/plan';
import { DEMO_PROPERTIES } from './properties';

export async function seedDemoData(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const moderator = await findOrCreateUser(db, MODERATOR_EMAIL, clock.now());
  await db.update(users).set({ role: 'moderator' }).where(eq(users.id, moderator.id));
  for (const { maps, ...place } of DEMO_PROPERTIES) {
    const details = { ...place, city: 'Austin', region: 'TX', postalCode: '78745' };
    const [added] = await addProperties(db, [details], clock.now());
    if (!added) continue;
    for (const design of maps) {
      const plan = drawPlan(details, design);
      await publishMap(context, {
        propertyId: added.id,
        image: await renderPlan(plan),
        pins: plan.pins,
      });
    }
  }
}
