import { parseInput } from '@whichdoor/core/api/errors';
import { idSchema } from '@whichdoor/core/api/fields';
import { MAP_SIZES } from '@whichdoor/core/api/maps';
import { isVisibleTo } from '@whichdoor/core/api/properties';
import { refusal } from '@whichdoor/core/api/refusals';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';

import { signedInUser } from '../auth/guards';
import type { CatalogueContext } from '../context';
import { renditionPath } from './renditions';
import { properties, propertyMaps } from '../db/schema/properties';
import { sendImage } from '../media/send-image';

const imageParamsSchema = z.object({ id: idSchema, size: z.enum(MAP_SIZES) });
const IMMUTABLE = { 'Cache-Control': 'private, max-age=31536000, immutable' };

export function mapImageRoutes({ db, media }: CatalogueContext): Router {
  const router = Router();

  router.get('/maps/:id/:size.webp', async (request, response) => {
    const { id, size } = parseInput(imageParamsSchema, request.params);
    const [map] = await db
      .select({ imagePath: propertyMaps.imagePath, status: properties.status })
      .from(propertyMaps)
      .innerJoin(properties, eq(properties.id, propertyMaps.propertyId))
      .where(eq(propertyMaps.id, id));
    if (!map || !isVisibleTo(signedInUser(response), map)) throw refusal('unknownMap');
    await sendImage(response, media, renditionPath(map.imagePath, size), IMMUTABLE);
  });

  return router;
}
