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

function redactMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  const quotesValue = error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION);
  return quotesValue ? 'The database refused a value.' : error.message;
}

/** Converts `error` to a log field, omitting the parameters of a failed query. */
export function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Not an Error' };
  return {
    type: error.constructor.name,
    message: redactMessage(error),
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Returns the root cause's message for the terminal, without query parameters. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) return getErrorMessage(error.cause);
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? redactMessage(error) : String(error);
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
