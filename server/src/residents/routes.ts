import { parseInput } from '@whichdoor/core/api/errors';
import { LOOKUPS_LEFT_HEADER, NEXT_LOOKUP_HEADER } from '@whichdoor/core/api/headers';
import { refusal } from '@whichdoor/core/api/refusals';
import { residentInputSchema, resIdSchema } from '@whichdoor/core/api/residents';
import { Router } from 'express';

import { requireServiceKey, signedInUser } from '../auth/guards';
import type { ServerContext } from '../context';
import { lookUpResident } from './lookups';
import { deleteResident, saveResidents } from './service';
import { networkOf } from '../http/network';

export function residentLookupRoutes(context: ServerContext): Router {
  const router = Router();

  router.get('/resident/:resId', async (request, response) => {
    const { resident, lookupsLeft, nextLookupAt } = await lookUpResident(context, {
      user: signedInUser(response),
      network: networkOf(request),
      resId: parseInput(resIdSchema, request.params.resId),
    });
    response.set(LOOKUPS_LEFT_HEADER, String(lookupsLeft));
    if (nextLookupAt) response.set(NEXT_LOOKUP_HEADER, nextLookupAt);
    if (!resident) throw refusal('unknownResident');
    response.json(resident);
  });

  return router;
}

/** For the free edition, in which residents keep their profiles. */
export function residentProfileRoutes({ db, options }: ServerContext): Router {
  const router = Router();
  const requireKey = requireServiceKey(options.residentServiceKey);

  router.put('/resident/:resId', requireKey, async (request, response) => {
    const resId = parseInput(resIdSchema, request.params.resId);
    await saveResidents(db, [{ ...parseInput(residentInputSchema, request.body), resId }]);
    response.sendStatus(204);
  });

  router.delete('/resident/:resId', requireKey, async (request, response) => {
    await deleteResident(db, parseInput(resIdSchema, request.params.resId));
    response.sendStatus(204);
  });

  return router;
}
