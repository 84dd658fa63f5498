import { ApiError, type ErrorCode } from '@whichdoor/core/api/errors';

/** No answer came from our server: no signal, a timeout, or a Wi-Fi portal answering instead. */
export class UnreachableError extends Error {
  constructor(options?: ErrorOptions) {
    super("Can't reach Whichdoor. Check your signal and try again.", options);
    this.name = 'UnreachableError';
  }
}

export function isRefusal(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

const FINAL_REFUSALS: ErrorCode[] = [
  'invalid_input',
  'photo_too_small',
  'forbidden',
  'not_found',
  'conflict',
  'too_large',
];

/** True when sending the same request again can never succeed. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && FINAL_REFUSALS.includes(error.code);
}

export function describeFailure(error: unknown): string {
  const isFitToShow = error instanceof ApiError || error instanceof UnreachableError;
  return isFitToShow ? error.message : 'Something went wrong. Try again.';
}
