import { storeProofSchema } from '@whichdoor/core/api/entitlement';
import { parseInput } from '@whichdoor/core/api/errors';
import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import type { ServerContext } from '../context';
import { issueChallenge } from './challenges';
import { provePurchase } from './service';
import { networkOf } from '../http/network';

export function entitlementRoutes(context: ServerContext): Router {
  const router = Router();

  router.get('/entitlement', (_request, response) => {
    response.json({ pro: response.locals.caller.hasPro });
  });

  router.post('/entitlement', async (request, response) => {
    const proof = parseInput(storeProofSchema, request.body);
    const { user, hasPro } = response.locals.caller;
    const network = networkOf(request);
    response.json({ pro: hasPro || (await provePurchase(context, { user, network }, proof)) });
  });

  router.post('/entitlement/challenge', async (_request, response) => {
    response.json({ challenge: await issueChallenge(context, signedInUser(response).id) });
  });

  return router;
}
