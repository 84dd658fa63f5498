import * as apiHeaders from '@whichdoor/core/api/headers';
import { createApp } from '@whichdoor/server/app';
import type { ServerContext } from '@whichdoor/server/context';
import cors from 'cors';
import express, { type Express } from 'express';

import type { Inbox } from './inbox';
import { isLoopbackRequest, LOOPBACK_ORIGIN_PATTERN } from './loopback';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

/** The release API, plus CORS for the browser preview and `GET /dev/inbox`. */
export function createDevApp(context: ServerContext, inbox: Inbox): Express {
  const app = express();
  app.use(
    cors({
      origin: LOOPBACK_ORIGIN_PATTERN,
      exposedHeaders: [...Object.values(apiHeaders), 'Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );

  // The inbox contains every account's sign-in codes, so the route exists for loopback only.
  app.get('/dev/inbox', (request, response, next) => {
    if (!isLoopbackRequest(request)) return next();
    response.set('Cache-Control', 'no-store').json({ items: inbox.listMessages() });
  });

  app.use(createApp(context));
  return app;
}
