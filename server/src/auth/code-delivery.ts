import type { SignInAddress } from '@whichdoor/core/api/auth';
import { ApiError } from '@whichdoor/core/api/errors';
import { SIGN_IN_CODE_MINUTES } from '@whichdoor/core/limits';
import { phoneCountry } from '@whichdoor/core/phone';

import type { ServerContext } from '../context';

type DeliverCode = (code: string) => Promise<void>;

function codeText(code: string): string {
  return `${code} is your Whichdoor code. It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`;
}

/** Picks mail or SMS, and refuses a number that this server does not text. */
export function deliveryTo(
  { mailer, sms, options }: ServerContext,
  address: SignInAddress,
): DeliverCode {
  if ('email' in address) {
    return (code) =>
      mailer.send({
        to: address.email,
        subject: 'Your Whichdoor sign-in code',
        text: `${codeText(code)}\n\nIf you didn't ask for it, you can ignore this email.`,
      });
  }
  if (!sms || !options.phoneCountries.includes(phoneCountry(address.phone) ?? '')) {
    throw new ApiError('invalid_input', "We can't text that number. Sign in by email instead.");
  }
  return (code) => sms.send({ to: address.phone, text: codeText(code) });
}
