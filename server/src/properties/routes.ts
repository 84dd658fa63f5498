import { parseInput } from '@whichdoor/core/api/errors';
import { idSchema } from '@whichdoor/core/api/fields';
import { searchRequestSchema } from '@whichdoor/core/api/search';
import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import type { CatalogueContext } from '../context';
import { requireProperty } from './queries';
import { searchProperties } from '../search/service';

export function propertyRoutes(context: CatalogueContext): Router {
  const router = Router();

  router.get('/properties', async (request, response) => {
    response.json(await searchProperties(context, parseInput(searchRequestSchema, request.query)));
  });

  router.get('/properties/:id', async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    response.json(await requireProperty(context, signedInUser(response), id));
  });

  return router;
}
