import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import { endSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { deleteAccount } from './deletion';

export function accountRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/sign-out', async (_request, response) => {
    await endSession(context.db, response.locals.caller.sessionId);
    response.sendStatus(204);
  });

  router.get('/account', (_request, response) => {
    response.json(signedInUser(response));
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(context, signedInUser(response));
    response.sendStatus(204);
  });

  return router;
}
