import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { ApiError, type ErrorCode } from './api/errors';
import { LOOKUPS_PER_HOUR, UPLOADS_PER_DAY } from './limits';
import { MESSAGES } from './messages';

/** So many uses in any stretch of `windowMs`. */
export interface RollingLimit {
  name: string;
  uses: number;
  windowMs: number;
  code: ErrorCode;
  message: string;
}

export function limitRefusal({ code, message }: RollingLimit, retryAt: Date): ApiError {
  return new ApiError(code, message, retryAt);
}

export const CODES_PER_ADDRESS: RollingLimit = {
  name: 'codes',
  uses: 20,
  windowMs: millisecondsInHour,
  code: 'too_many_requests',
  message: 'Too many codes requested. Try again later.',
};

/** Five each for a depot of 200 drivers on one Wi-Fi. */
export const CODES_PER_NETWORK: RollingLimit = {
  ...CODES_PER_ADDRESS,
  name: 'network-codes',
  uses: 1000,
};

/** The window outlasts a code, so no code meets more guesses than this. */
export const WRONG_CODES_PER_ADDRESS: RollingLimit = {
  name: 'wrong-codes',
  uses: 5,
  windowMs: 15 * millisecondsInMinute,
  code: 'too_many_requests',
  message: 'Too many wrong codes. Try again later.',
};

export const WRONG_CODES_PER_DAY: RollingLimit = {
  ...WRONG_CODES_PER_ADDRESS,
  name: 'daily-wrong-codes',
  uses: 20,
  windowMs: millisecondsInDay,
};

export const WRONG_CODES_PER_NETWORK: RollingLimit = {
  ...WRONG_CODES_PER_ADDRESS,
  name: 'network-wrong-codes',
  uses: 1000,
  windowMs: millisecondsInHour,
};

export const LOOKUPS_PER_ADDRESS: RollingLimit = {
  name: 'lookups',
  uses: LOOKUPS_PER_HOUR,
  windowMs: millisecondsInHour,
  code: 'lookup_limit',
  message: `You've used this hour's ${LOOKUPS_PER_HOUR} lookups.`,
};

/** Far more than a depot mistypes, and no more than ten accounts could guess. */
export const MISSES_PER_NETWORK: RollingLimit = {
  name: 'network-misses',
  uses: 300,
  windowMs: millisecondsInHour,
  code: 'lookup_limit',
  message: 'Too many unknown IDs were tried from this network.',
};

export const UPLOADS_PER_ADDRESS: RollingLimit = {
  name: 'uploads',
  uses: UPLOADS_PER_DAY,
  windowMs: millisecondsInDay,
  code: 'upload_limit',
  message: MESSAGES.uploadLimit,
};

/** Keeps one account from using up the day's quota at a store. */
export const STORE_CHECKS_PER_ADDRESS: RollingLimit = {
  name: 'store-checks',
  uses: 20,
  windowMs: millisecondsInHour,
  code: 'too_many_requests',
  message: 'Too many purchase checks. Try again later.',
};

export const ACTIVATIONS_PER_NETWORK: RollingLimit = {
  name: 'network-activations',
  uses: 20,
  windowMs: millisecondsInDay,
  code: 'too_many_requests',
  message: 'Too many accounts were unlocked from this network today. Try another connection.',
};
