import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { requirePro, requireSession } from './auth/guards';
import type { ServerContext } from './context';
import { answerWithError, refuseUnknownRoute } from './http/errors';
import { defaultHeaders } from './http/headers';
import { mapImageRoutes } from './maps/image-routes';
import { propertyRoutes } from './properties/routes';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.options.trustedProxies);
  app.set('etag', false);
  app.use(helmet(), defaultHeaders(context.clock), compression(), express.json({ limit: '256kb' }));

  // A route is as guarded as its place in this list.
  app.use(requireSession(context));

  app.use(requirePro);
  app.use(mapImageRoutes(context));
  app.use(propertyRoutes(context));

  app.use(refuseUnknownRoute, answerWithError(context));
  return app;
}
