import type { Entitlement } from '@whichdoor/core/api/entitlement';
import { Router } from 'express';

export function entitlementRoutes(): Router {
  const router = Router();

  router.get('/entitlement', (_request, response) => {
    response.json({ pro: response.locals.caller.hasPro } satisfies Entitlement);
  });

  return router;
}
