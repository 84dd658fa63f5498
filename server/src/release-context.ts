import type { Logger } from 'pino';

import { systemClock, type ServerContext } from './context';
import { openDatabase } from './db/database';
import { createAppStore } from './entitlements/app-store';
import { createPlayStore } from './entitlements/play-store';
import type { PlayStore } from './entitlements/stores';
import { openMediaFolder } from './media/media-folder';
import { createSmsGateway } from './messaging/sms-gateway';
import { createSmtpMailer } from './messaging/smtp-mailer';
import type { Settings } from './settings';

const DATABASE_TIMEOUTS = {
  statement_timeout: 10_000,
  /** Client-side timeout, for when an unreachable database cannot enforce statement_timeout. */
  query_timeout: 12_000,
  idle_in_transaction_session_timeout: 30_000,
};

function createConfiguredPlayStore(settings: Settings): PlayStore | undefined {
  const {
    PLAY_PACKAGE_NAME: packageName,
    PLAY_CLIENT_EMAIL: clientEmail,
    PLAY_PRIVATE_KEY: privateKey,
    PLAY_TOKEN_URL: tokenUrl,
    PLAY_INTEGRITY_URL: integrityUrl,
  } = settings;
  if (!packageName || !clientEmail || !privateKey) return undefined;
  const playSettings = { packageName, clientEmail, privateKey, tokenUrl, integrityUrl };
  return createPlayStore(playSettings, systemClock);
}

/** Creates the production dependencies from `settings`. */
export function createReleaseContext(settings: Settings, logger: Logger): ServerContext {
  const {
    SMS_GATEWAY_URL: smsUrl,
    APP_STORE_BUNDLE_ID: bundleId,
    APP_STORE_VERIFY_URL: verifyUrl,
  } = settings;
  return {
    db: openDatabase(settings.DATABASE_URL, logger, DATABASE_TIMEOUTS),
    media: openMediaFolder(settings.MEDIA_DIR),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: smsUrl ? createSmsGateway(smsUrl, settings.SMS_GATEWAY_TOKEN) : undefined,
    appStore: bundleId ? createAppStore({ bundleId, verifyUrl }) : undefined,
    playStore: createConfiguredPlayStore(settings),
    options: {
      hashKey: settings.HASH_KEY,
      supportEmail: settings.SUPPORT_EMAIL,
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
      trustedProxies: settings.TRUSTED_PROXIES,
      phoneCountries: settings.PHONE_COUNTRIES,
      residentServiceKey: settings.RESIDENT_SERVICE_KEY,
    },
  };
}
