import type { ServerContext } from '@whichdoor/server/context';
import { propertyMaps } from '@whichdoor/server/db/schema/properties';
import { publishMap } from '@whichdoor/server/maps/publish';
import { eq } from 'drizzle-orm';

import { daysAgo } from './backdate';
import { DESIGNS, UNPINNED } from './designs';
import { drawPlan, renderPlan } from './plans/plan';
import { detailsOf, idOf, PROPERTY_KEYS, type PropertyKey } from './properties';

const DAYS_BETWEEN_PROPERTIES = 9;
const DAYS_BETWEEN_MAPS = 430;

/** Publishes those of a property's maps that it doesn't have yet. */
export async function seedMaps(context: ServerContext, key: PropertyKey): Promise<void> {
  const propertyId = await idOf(context, key);
  const published = await context.db.$count(propertyMaps, eq(propertyMaps.propertyId, propertyId));
  const missing = DESIGNS[key]?.slice(published) ?? [];
  const newestAge = (PROPERTY_KEYS.indexOf(key) + 1) * DAYS_BETWEEN_PROPERTIES;

  for (const [index, design] of missing.entries()) {
    const plan = drawPlan(detailsOf(key), design);
    const age = newestAge + (missing.length - 1 - index) * DAYS_BETWEEN_MAPS;
    await publishMap(daysAgo(context, age), {
      propertyId,
      image: await renderPlan(plan),
      pins: UNPINNED.includes(key) ? [] : plan.pins,
    });
  }
}
