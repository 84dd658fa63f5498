import { DrizzleQueryError } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** PostgreSQL's class of errors whose messages quote the value at fault. */
const DATA_EXCEPTION = '22';

function messageWithoutValues(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  const quotesValue = error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION);
  return quotesValue ? 'The database refused a value.' : error.message;
}

/** An error as it may be logged. Whole, a failed query would bring its parameters along. */
export function loggable(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Not an Error' };
  return {
    type: error.constructor.name,
    message: messageWithoutValues(error),
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : loggable(error.cause),
  };
}

/** Logs a route's pattern and never its URL, which can hold a ResID, a search or a position. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.once('close', () => {
      const ms = Math.round(performance.now() - startedAt);
      const status = response.headersSent ? response.statusCode : 'abandoned';
      logger.info({ method: request.method, route: request.route?.path, status, ms }, 'Request');
    });
    next();
  };
}
