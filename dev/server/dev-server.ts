import { randomToken } from '@whichdoor/server/auth/hashing';
import {
  systemClock,
  type Clock,
  type ServerContext,
  type ServerOptions,
} from '@whichdoor/server/context';
import { openDatabase } from '@whichdoor/server/db/database';
import type { ProPolicy } from '@whichdoor/server/entitlements/pro-policy';
import { openMediaFolder } from '@whichdoor/server/media/media-folder';
import type { TextMessage } from '@whichdoor/server/messaging/senders';
import { serveApp, type RunningServer } from '@whichdoor/server/serve';
import {
  ensureWritableDirectory,
  rethrowForResource,
  runMigrations,
} from '@whichdoor/server/startup';
import { pino, type Logger } from 'pino';

import { createDatabaseIfMissing } from './create-database';
import { createDevApp } from './dev-app';
import { createInbox, type Inbox } from './inbox';
import { LOOPBACK_HOST } from './loopback';
import { seedDemoData } from '../demo/seed';

export const DEV_SUPPORT_EMAIL = 'support@example.com';

const ALWAYS_PRO_POLICY: ProPolicy = { hasPro: () => true };

export interface DevServerConfig {
  databaseUrl: string;
  mediaDirectory: string;
  /** Default: a free port. */
  port?: number;
  /** An IPv4 address. Default: loopback. */
  host?: string;
  /** Default: every account has Pro. */
  proPolicy?: ProPolicy;
  clock?: Clock;
  skipDemoData?: boolean;
  /** `hashKey` defaults to a random value that lasts until `stop`. */
  options?: Partial<ServerOptions>;
  /** Called for each email and SMS. */
  onMessage?: (message: TextMessage) => void;
}

export interface DevServer extends RunningServer {
  /** Has no trailing slash. */
  url: string;
  context: ServerContext;
}

function createDevContext(config: DevServerConfig, inbox: Inbox, logger: Logger): ServerContext {
  return {
    db: openDatabase(config.databaseUrl, logger),
    media: openMediaFolder(config.mediaDirectory),
    clock: config.clock ?? systemClock,
    logger,
    mailer: inbox,
    sms: inbox,
    proPolicy: config.proPolicy ?? ALWAYS_PRO_POLICY,
    options: {
      hashKey: randomToken(),
      supportEmail: DEV_SUPPORT_EMAIL,
      requestsPerMinute: 600,
      trustedProxies: 0,
      phoneCountries: ['US', 'CA'],
      ...config.options,
    },
  };
}

async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await createDatabaseIfMissing(databaseUrl, logger);
  await runMigrations(databaseUrl, logger);
}

/** Resolves when the database is migrated and seeded and the API accepts requests. */
export async function startDevServer(config: DevServerConfig): Promise<DevServer> {
  const { databaseUrl, mediaDirectory, port = 0, host = LOOPBACK_HOST } = config;
  const logger = pino({ level: 'warn' });
  await prepareDatabase(databaseUrl, logger).catch(
    rethrowForResource('The PostgreSQL database that DATABASE_URL names'),
  );
  await ensureWritableDirectory(mediaDirectory).catch(
    rethrowForResource('The directory that MEDIA_DIR names'),
  );

  const inbox = createInbox(config.onMessage);
  const context = createDevContext(config, inbox, logger);
  // Listens before seeding, so that a busy port fails immediately.
  const server = await serveApp(context, { port, host }, createDevApp(context, inbox)).catch(
    rethrowForResource('The port that PORT names'),
  );

  try {
    if (!config.skipDemoData) await seedDemoData(context);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return { ...server, url: `http://${host}:${server.port}`, context };
}
