import { Router } from 'express';

import { signedInUser } from '../auth/guards';
import { endSession } from '../auth/sessions';
import type { ServerContext } from '../context';

export function accountRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/sign-out', async (_request, response) => {
    await endSession(context.db, response.locals.caller.sessionId);
    response.sendStatus(204);
  });

  router.get('/account', (_request, response) => {
    response.json(signedInUser(response));
  });

  return router;
}
