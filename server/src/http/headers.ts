import { SERVER_TIME_HEADER } from '@whichdoor/core/api/headers';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

import type { Clock } from '../context';

/** Page assets have relative URLs. Upgrading them to HTTPS would break a page served over HTTP. */
export const securityHeaders = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

/** Nothing is cached unless its route says so. */
export function defaultHeaders(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.set({ 'Cache-Control': 'no-store', [SERVER_TIME_HEADER]: clock.now().toISOString() });
    next();
  };
}
