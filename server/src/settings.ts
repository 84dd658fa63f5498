import { createPrivateKey } from 'node:crypto';

import { config } from 'dotenv';
import { z } from 'zod';

const SECRET_MIN_LENGTH = 32;
const SECRET_RULE = `must be at least ${SECRET_MIN_LENGTH} characters, with no spaces`;
const URL_WITH_CREDENTIALS = /^https?:\/\/[^/?#]*@/i;

const secret = z.string().regex(new RegExp(`^\\S{${SECRET_MIN_LENGTH},}$`), SECRET_RULE);

/** `fetch` rejects a URL with credentials, and its error message would put them in the log. */
const webUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .refine((url) => !URL_WITH_CREDENTIALS.test(url), 'must not contain a user name or password');

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
}

const countryList = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}( *, *[A-Z]{2})*$/, 'must be two-letter countries, such as US,CA')
  .transform((list) => list.split(/ *, */));

function isPkcs8PrivateKey(pem: string): boolean {
  try {
    createPrivateKey(pem);
    return pem.startsWith('-----BEGIN PRIVATE KEY-----');
  } catch {
    return false;
  }
}

/** Accepts newlines escaped as \n, as in a service account's JSON key file. */
const privateKey = z
  .string()
  .overwrite((pem) => pem.replaceAll('\\n', '\n'))
  .refine(isPkcs8PrivateKey, 'must be a PKCS #8 private key in PEM form');

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HASH_KEY: secret,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  SUPPORT_EMAIL: z.email('must be an email address'),

  HOST: z.string().optional(),
  PORT: wholeNumber(0, 65_535).default(3000),
  MEDIA_DIR: z.string().default('media'),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(600),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
  RESIDENT_SERVICE_KEY: secret.optional(),

  SMS_GATEWAY_URL: webUrl.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  PHONE_COUNTRIES: countryList.default(['US', 'CA']),

  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_VERIFY_URL: webUrl.default('https://buy.itunes.apple.com/verifyReceipt'),
  PLAY_PACKAGE_NAME: z.string().optional(),
  PLAY_CLIENT_EMAIL: z.string().optional(),
  PLAY_PRIVATE_KEY: privateKey.optional(),
  PLAY_TOKEN_URL: webUrl.default('https://oauth2.googleapis.com/token'),
  PLAY_INTEGRITY_URL: webUrl.default('https://playintegrity.googleapis.com'),
});

export type Settings = z.infer<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

/** Any one of these is of no use without the others. */
const PLAY_SETTINGS = {
  PLAY_PACKAGE_NAME: true,
  PLAY_CLIENT_EMAIL: true,
  PLAY_PRIVATE_KEY: true,
} as const;

/** Adds the working directory's `.env`, if there is one. The real environment wins. */
export function loadEnvironmentFile(): void {
  config({ quiet: true });
}

export function parseSettings<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyValues = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(nonEmptyValues);
  if (result.success) return result.data;

  const errorLines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in nonEmptyValues ? message : 'is not set'}.`;
  });
  const heading = 'Fix these settings, in the environment or in .env (see .env.example):';
  throw new Error([heading, ...errorLines].join('\n'));
}

/** Throws an error that names each setting that is missing or wrong. */
export function readSettings(environment: Environment): Settings {
  const usesPlay = Object.keys(PLAY_SETTINGS).some((name) => environment[name]);
  const schema = usesPlay ? settingsSchema.required(PLAY_SETTINGS) : settingsSchema;
  return parseSettings<Settings>(schema, environment);
}

export function readHashKey(environment: Environment): string {
  return parseSettings(settingsSchema.pick({ HASH_KEY: true }), environment).HASH_KEY;
}
