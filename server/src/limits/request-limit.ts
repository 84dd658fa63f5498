import { ApiError } from '@whichdoor/core/api/errors';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { signedInUser } from '../auth/guards';
import type { ServerContext } from '../context';
import { requestCounts } from '../db/schema/limits';

const IMAGE_PATH = /^\/(maps|uploads)\/[^/]+\/\w+\.(webp|jpg)$/;

/** Returns a function that counts a request and throws once `clientKey` exceeds the limit. */
export function createRequestCounter({
  db,
  clock,
  options,
}: ServerContext): (clientKey: string) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(requestCounts),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: options.requestsPerMinute,
    duration: 60,
  });

  return async (clientKey) => {
    await limiter.consume(clientKey).catch((rejection: unknown) => {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAt = addMilliseconds(clock.now(), rejection.msBeforeNext);
      throw new ApiError('too_many_requests', 'Too many requests. Try again in a minute.', retryAt);
    });
  };
}

/** Rate-limits requests per user. Images are exempt, because one list loads dozens. */
export function limitRequests(context: ServerContext): RequestHandler {
  const countRequest = createRequestCounter(context);
  return async (request, response, next) => {
    if (!IMAGE_PATH.test(request.path)) await countRequest(signedInUser(response).id);
    next();
  };
}
