import { parseInput } from '@whichdoor/core/api/errors';
import { idSchema } from '@whichdoor/core/api/fields';
import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import type { CatalogueContext } from '../context';
import { requireProperty } from './queries';

export function propertyRoutes(context: CatalogueContext): Router {
  const router = Router();

  router.get('/properties/:id', async (request, response) => {
    const id = parseInput(idSchema, request.params.id);
    response.json(await requireProperty(context, signedInUser(response), id));
  });

  return router;
}
