import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '../limits';
import { phoneSchema } from '../phone';
import { idSchema, timeSchema } from './fields';

const EMAIL_RULE = 'Enter a valid email address.';
const CODE_RULE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`;

export const emailSchema = z
  .string(EMAIL_RULE)
  .overwrite((text) => text.replace(/\s/g, ''))
  .toLowerCase()
  .max(254, EMAIL_RULE)
  .pipe(z.email(EMAIL_RULE));

export const SIGN_IN_METHODS = ['email', 'phone'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

export type SignInAddress = { email: string } | { phone: string };

export const signInAddressSchema = z
  .object({ email: emailSchema.optional(), phone: phoneSchema.optional() })
  .transform(({ email, phone }, context): SignInAddress => {
    if (email && !phone) return { email };
    if (phone && !email) return { phone };
    context.addIssue('Give either an email address or a phone number.');
    return z.NEVER;
  });

export const signInCodeSchema = z.object({
  code: z.string(CODE_RULE).trim().length(SIGN_IN_CODE_LENGTH, CODE_RULE).regex(/^\d+$/, CODE_RULE),
});

/** The normalised email address or phone number that names an account. */
export function authSubjectOf(address: SignInAddress): string {
  return 'email' in address ? address.email : address.phone;
}

export const ROLES = ['user', 'moderator'] as const;

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  role: z.enum(ROLES),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const configSchema = z.object({
  signInMethods: z.array(z.enum(SIGN_IN_METHODS)),
  supportEmail: z.string(),
});
export type Config = z.infer<typeof configSchema>;
