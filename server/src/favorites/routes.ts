import { parseInput } from '@whichdoor/core/api/errors';
import { favoriteInputSchema } from '@whichdoor/core/api/favorites';
import { idSchema } from '@whichdoor/core/api/fields';
import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import type { CatalogueContext } from '../context';
import { deleteFavorite, listFavorites, putFavorite } from './service';
import { parseCursor } from '../db/paging';

export function favoriteRoutes(context: CatalogueContext): Router {
  const router = Router();

  router.get('/favorites', async (request, response) => {
    const cursor = parseCursor(request.query.cursor);
    response.json(await listFavorites(context, signedInUser(response), cursor));
  });

  router.put('/favorites/:propertyId', async (request, response) => {
    const propertyId = parseInput(idSchema, request.params.propertyId);
    const input = parseInput(favoriteInputSchema.optional(), request.body);
    await putFavorite(context, signedInUser(response), propertyId, input);
    response.sendStatus(204);
  });

  router.delete('/favorites/:propertyId', async (request, response) => {
    const propertyId = parseInput(idSchema, request.params.propertyId);
    await deleteFavorite(context, signedInUser(response), propertyId);
    response.sendStatus(204);
  });

  return router;
}
