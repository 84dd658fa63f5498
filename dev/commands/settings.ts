import { appendFileSync } from 'node:fs';

import { randomToken } from '@whichdoor/server/auth/hashing';
import { LOCAL_DATABASE_URL } from '@whichdoor/server/db/database';
import { loadEnvironmentFile, parseSettings, settingsSchema } from '@whichdoor/server/settings';
import { z } from 'zod';

import { DEV_SUPPORT_EMAIL, type DevServerConfig } from '../server/dev-server';

const devSettingsSchema = settingsSchema
  .pick({
    HASH_KEY: true,
    PORT: true,
    MEDIA_DIR: true,
    REQUESTS_PER_MINUTE: true,
    PHONE_COUNTRIES: true,
    RESIDENT_SERVICE_KEY: true,
  })
  .extend({
    DATABASE_URL: settingsSchema.shape.DATABASE_URL.default(LOCAL_DATABASE_URL),
    SUPPORT_EMAIL: settingsSchema.shape.SUPPORT_EMAIL.default(DEV_SUPPORT_EMAIL),
    LAN_ADDRESS: z.ipv4('must be an IPv4 address').optional(),
    PREVIEW_PORT: z.coerce
      .number('must be an integer from 1 to 65535')
      .int()
      .min(1)
      .max(65_535)
      .default(8081),
  });

export type DevSettings = z.infer<typeof devSettingsSchema>;

/** Persists the key in .env, where `npm run admin` and later runs read the same value. */
function generateHashKey(): string {
  const hashKey = randomToken();
  const lines = `\n# Generated for the dev server.\nHASH_KEY=${hashKey}\n`;
  appendFileSync('.env', lines, { mode: 0o600 });
  return hashKey;
}

/** Reads the environment and .env. Throws an error that names each invalid setting. */
export function loadDevSettings(): DevSettings {
  loadEnvironmentFile();
  const hashKey = process.env.HASH_KEY || generateHashKey();
  return parseSettings(devSettingsSchema, { ...process.env, HASH_KEY: hashKey });
}

export function toDevServerConfig(settings: DevSettings): DevServerConfig {
  return {
    databaseUrl: settings.DATABASE_URL,
    mediaDirectory: settings.MEDIA_DIR,
    port: settings.PORT,
    options: {
      hashKey: settings.HASH_KEY,
      supportEmail: settings.SUPPORT_EMAIL,
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
      phoneCountries: settings.PHONE_COUNTRIES,
      residentServiceKey: settings.RESIDENT_SERVICE_KEY,
    },
  };
}
