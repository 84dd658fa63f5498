import { ApiError, type ErrorCode } from '@whichdoor/core/api/errors';

/** A client-side error whose `message` is written for display. */
export class UserFacingError extends Error {}

/** The server did not respond: no connection, a timeout, or a captive portal's response. */
export class UnreachableError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super("Can't reach Whichdoor. Check your signal and try again.", options);
    this.name = 'UnreachableError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'invalid_input',
  'photo_too_small',
  'forbidden',
  'not_found',
  'conflict',
  'too_large',
];

/** True when a retry of the same request cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return error instanceof ApiError && PERMANENT_ERROR_CODES.includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  const isDisplayable = error instanceof ApiError || error instanceof UserFacingError;
  return isDisplayable ? error.message : 'Something went wrong. Try again.';
}
