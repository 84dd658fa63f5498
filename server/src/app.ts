import compression from 'compression';
import express, { type Express } from 'express';

import { accountRoutes } from './account/routes';
import { refuseSuspended, requirePro, requireSession } from './auth/guards';
import { signInRoutes } from './auth/routes';
import type { ServerContext } from './context';
import { entitlementRoutes } from './entitlements/routes';
import { favoriteRoutes } from './favorites/routes';
import { createErrorHandler, refuseUnknownRoute } from './http/errors';
import { defaultHeaders, securityHeaders } from './http/headers';
import { limitRequests } from './limits/request-limit';
import { logRequests } from './logging';
import { mapImageRoutes } from './maps/image-routes';
import { correctionRoutes, reviewRoutes } from './moderation/routes';
import { noteRoutes } from './notes/routes';
import { createPageRouter } from './pages/routes';
import { propertyRoutes } from './properties/routes';
import { residentLookupRoutes, residentProfileRoutes } from './residents/routes';
import { statusRoutes } from './status/routes';
import { surveyRoutes } from './surveys/routes';
import { uploadRoutes } from './uploads/routes';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.options.trustedProxies);
  app.set('etag', false);
  app.use(logRequests(context.logger));
  app.use(securityHeaders, defaultHeaders(context.clock));
  app.use(compression(), express.json({ limit: '256kb' }));

  // Order matters: each guard applies to every router registered after it.
  app.use(statusRoutes(context), createPageRouter(context));
  app.use(signInRoutes(context), residentProfileRoutes(context));

  app.use(requireSession(context), limitRequests(context));
  app.use(accountRoutes(context), entitlementRoutes(context));

  app.use(refuseSuspended(context), requirePro);
  app.use(mapImageRoutes(context));
  app.use(propertyRoutes(context));
  app.use(residentLookupRoutes(context), surveyRoutes(context));
  app.use(favoriteRoutes(context), noteRoutes(context));
  // Review comes first, so that /uploads/pending is not read as an upload's id.
  app.use(reviewRoutes(context), uploadRoutes(context), correctionRoutes(context));

  app.use(refuseUnknownRoute, createErrorHandler(context));
  return app;
}
