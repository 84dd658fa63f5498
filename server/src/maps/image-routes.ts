import { ApiError, parseInput } from '@whichdoor/core/api/errors';
import { idSchema } from '@whichdoor/core/api/fields';
import { MAP_SIZES } from '@whichdoor/core/api/maps';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';

import type { CatalogueContext } from '../context';
import { renditionPath } from './renditions';
import { propertyMaps } from '../db/schema/properties';

const imageParamsSchema = z.object({ id: idSchema, size: z.enum(MAP_SIZES) });
const IMMUTABLE = { 'Cache-Control': 'private, max-age=31536000, immutable' };

export function mapImageRoutes({ db, media }: CatalogueContext): Router {
  const router = Router();

  router.get('/maps/:id/:size.webp', async (request, response, next) => {
    const { id, size } = parseInput(imageParamsSchema, request.params);
    const [map] = await db
      .select({ imagePath: propertyMaps.imagePath })
      .from(propertyMaps)
      .where(eq(propertyMaps.id, id));
    const notFound = new ApiError('not_found', 'That map is no longer available.');
    if (!map) throw notFound;

    const options = { root: media.root, headers: IMMUTABLE };
    response.sendFile(renditionPath(map.imagePath, size), options, (error) => {
      if (error && !response.headersSent) next(notFound);
    });
  });

  return router;
}
