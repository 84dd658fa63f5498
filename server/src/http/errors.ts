import { ApiError, type ErrorBody } from '@whichdoor/core/api/errors';
import type { ErrorRequestHandler, RequestHandler, Response } from 'express';

import type { ServerContext } from '../context';
import { isDatabaseOutage } from '../db/outage';
import { serializeError } from '../logging';

export const refuseUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'There is nothing at this address.');
};

/** For `catch`: turns the failure of something we depend on into a 503 that keeps its cause. */
export function failAsUnavailable(message: string): (cause: unknown) => never {
  return (cause) => {
    throw Object.assign(new ApiError('unavailable', message), { cause });
  };
}

/** Express and its body parser mark a bad request with a 4xx `status`. */
function getHttpStatus(error: unknown): number {
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseOutage(error)) {
    return new ApiError('unavailable', 'Whichdoor is unavailable for a moment. Try again.');
  }
  const status = getHttpStatus(error);
  if (status === 413) return new ApiError('too_large', 'That request is too large.');
  if (status < 500) return new ApiError('invalid_input', "That request couldn't be read.");
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}

/** Logs 5xx errors, sets the status and Retry-After, and returns the error to show the client. */
export function prepareErrorResponse(
  { clock, db, logger }: ServerContext,
  response: Response,
  error: unknown,
): ApiError {
  const apiError = toApiError(error);
  const { status, retryAt } = apiError;
  // At shutdown, a request whose client has disconnected can outlive the connection pool.
  if (status >= 500 && !db.$client.ending) {
    logger.error({ error: serializeError(error) }, 'Request failed');
  }
  if (retryAt) {
    const seconds = Math.ceil((retryAt.getTime() - clock.now().getTime()) / 1000);
    response.set('Retry-After', String(Math.max(1, seconds)));
  }
  response.status(status);
  return apiError;
}

export function createErrorHandler(context: ServerContext): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, retryAt } = prepareErrorResponse(context, response, error);
    const body: ErrorBody = { error: { code, message, retryAt: retryAt?.toISOString() } };
    response.json(body);
  };
}
