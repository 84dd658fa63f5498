import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const HOME_COUNTRY = 'US';
const HOME_CALLING_CODE = '1';
const PHONE_RULE = 'Enter a phone number with its area code.';

/** A phone number however it was typed, as E.164. */
export const phoneSchema = z
  .string(PHONE_RULE)
  .trim()
  .max(40, PHONE_RULE)
  .transform((text, context): string => {
    const phone = parsePhoneNumberFromString(text, {
      defaultCountry: HOME_COUNTRY,
      extract: false,
    });
    if (!phone?.isPossible()) {
      context.addIssue(PHONE_RULE);
      return z.NEVER;
    }
    return phone.number;
  });

/** The two-letter country of an E.164 number, where its digits tell. */
export function phoneCountry(e164: string): string | undefined {
  return parsePhoneNumberFromString(e164)?.country;
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  const isLocal = phone.countryCallingCode === HOME_CALLING_CODE;
  return isLocal ? phone.formatNational() : phone.formatInternational();
}
