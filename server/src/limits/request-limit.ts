import { ApiError } from '@whichdoor/core/api/errors';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { signedInUser } from '../auth/guards';
import type { ServerContext } from '../context';
import { requestCounts } from '../db/schema/limits';

const IMAGE_PATH = /^\/(maps|uploads)\/[^/]+\/\w+\.(webp|jpg)$/;

/** Caps each user's requests in a minute. Images are free, since one list shows dozens. */
export function limitRequests({ db, clock, options }: ServerContext): RequestHandler {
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

  return async (request, response, next) => {
    if (IMAGE_PATH.test(request.path)) return next();
    try {
      await limiter.consume(signedInUser(response).id);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const retryAt = addMilliseconds(clock.now(), outcome.msBeforeNext);
      throw new ApiError('too_many_requests', 'Too many requests. Try again in a minute.', retryAt);
    }
    next();
  };
}
