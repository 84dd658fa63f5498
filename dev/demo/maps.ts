import { MAP_SIZES } from '@whichdoor/core/api/maps';
import type { ServerContext } from '@whichdoor/server/context';
import { propertyMaps } from '@whichdoor/server/db/schema/properties';
import { publishMap } from '@whichdoor/server/maps/publish';
import { render, renditionPath } from '@whichdoor/server/maps/renditions';
import { addHours } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import { DESIGNS, UNPINNED } from './designs';
import { isMediaMissing } from './media';
import { drawPlan, renderPlan, type Design } from './plans/plan';
import {
  findProperty,
  getPropertyDetails,
  PROPERTY_AGE_DAYS,
  PROPERTY_KEYS,
  type PropertyKey,
} from './properties';

const PROPERTY_INTERVAL_DAYS = 9;
const MAP_INTERVAL_DAYS = 430;

/** `propertyId` and `addedAt` together identify the row of a demo map in later runs. */
interface DemoMap {
  propertyId: string;
  addedAt: Date;
  design: Design;
}

async function listDemoMaps(context: ServerContext, key: PropertyKey): Promise<DemoMap[]> {
  const property = await findProperty(context, key);
  const designs = DESIGNS[key] ?? [];
  const newestAgeDays = (PROPERTY_KEYS.indexOf(key) + 1) * PROPERTY_INTERVAL_DAYS;

  return designs.map((design, index) => {
    const ageDays = newestAgeDays + (designs.length - 1 - index) * MAP_INTERVAL_DAYS;
    // Unlike addDays, addHours does not depend on the time zone.
    const addedAt = addHours(property.createdAt, (PROPERTY_AGE_DAYS - ageDays) * 24);
    return { propertyId: property.id, addedAt, design };
  });
}

async function findImagePath(
  { db }: ServerContext,
  { propertyId, addedAt }: DemoMap,
): Promise<string | undefined> {
  const [row] = await db
    .select({ imagePath: propertyMaps.imagePath })
    .from(propertyMaps)
    .where(and(eq(propertyMaps.propertyId, propertyId), eq(propertyMaps.addedAt, addedAt)));
  return row?.imagePath;
}

/** Publishes the missing maps of the property `key`, oldest first. */
export async function seedMaps(context: ServerContext, key: PropertyKey): Promise<void> {
  for (const demoMap of await listDemoMaps(context, key)) {
    if (await findImagePath(context, demoMap)) continue;

    const plan = drawPlan(getPropertyDetails(key), demoMap.design);
    const backdatedContext = { ...context, clock: { now: () => demoMap.addedAt } };
    await publishMap(backdatedContext, {
      propertyId: demoMap.propertyId,
      image: await renderPlan(plan),
      pins: UNPINNED.includes(key) ? [] : plan.pins,
    });
  }
}

/** Renders again each map of the property `key` that has a row but no files. */
export async function restoreMapImages(context: ServerContext, key: PropertyKey): Promise<void> {
  for (const demoMap of await listDemoMaps(context, key)) {
    const imagePath = await findImagePath(context, demoMap);
    if (!imagePath || !isMediaMissing(context, imagePath)) continue;

    const image = await renderPlan(drawPlan(getPropertyDetails(key), demoMap.design));
    const renditions = await Promise.all(MAP_SIZES.map((size) => render(image, size)));
    for (const { size, bytes } of renditions) {
      await context.media.write(renditionPath(imagePath, size), bytes);
    }
  }
}
