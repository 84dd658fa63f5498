import { MINUTE } from '../../support/clock';
import { PHONE_OPTIONS } from '../harness/device';

/** Formats `isoTime` in the phone's time zone, rounded up to a whole minute. */
export function formatRetryTime(isoTime, intlOptions) {
  const time = new Date(Math.ceil(Date.parse(isoTime) / MINUTE) * MINUTE);
  return time.toLocaleString('en-US', { timeZone: PHONE_OPTIONS.timezoneId, ...intlOptions });
}
