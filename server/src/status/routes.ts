import type { Config } from '@whichdoor/core/api/auth';
import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { failAsUnavailable } from '../http/errors';

export function statusRoutes({ db, sms, options }: ServerContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await db.execute(sql`select 1`).catch(failAsUnavailable("The database isn't answering."));
    response.json({ status: 'ok' });
  });

  router.get('/config', (_request, response) => {
    const config: Config = {
      signInMethods: sms ? ['email', 'phone'] : ['email'],
      supportEmail: options.supportEmail,
    };
    response.json(config);
  });

  return router;
}
