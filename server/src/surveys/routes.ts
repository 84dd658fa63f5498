import { parseInput } from '@whichdoor/core/api/errors';
import { surveyInputSchema } from '@whichdoor/core/api/surveys';
import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import type { CatalogueContext } from '../context';
import { submitSurvey } from './service';

export function surveyRoutes(context: CatalogueContext): Router {
  const router = Router();

  router.post('/surveys', async (request, response) => {
    const input = parseInput(surveyInputSchema, request.body);
    response.json(await submitSurvey(context, signedInUser(response), input));
  });

  return router;
}
