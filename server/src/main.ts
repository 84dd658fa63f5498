import { access, constants, mkdir } from 'node:fs/promises';

import { pino, type Logger } from 'pino';

import { migrateDatabase, openDatabase } from './db/database';
import { getErrorMessage } from './logging';
import { createReleaseContext } from './release-context';
import { serveApp } from './serve';
import { loadEnvironmentFile, readSettings } from './settings';

/** Returns a `catch` handler that rethrows with `resourceName` in the message. */
function rethrowForResource(resourceName: string): (error: unknown) => never {
  return (error) => {
    throw new Error(`${resourceName} can't be used (${getErrorMessage(error)}).`);
  };
}

/** Uses a separate pool, because a migration may exceed the request pool's statement timeout. */
async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const db = openDatabase(databaseUrl, logger);
  await migrateDatabase(db).finally(() => db.$client.end());
}

async function ensureWritableDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.W_OK);
}

/** The listeners stay registered, because npm forwards a second SIGINT after Ctrl-C. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function main(): Promise<void> {
  loadEnvironmentFile();
  const settings = readSettings(process.env);
  const logger = pino({ level: settings.LOG_LEVEL });

  await runMigrations(settings.DATABASE_URL, logger).catch(
    rethrowForResource('The database that DATABASE_URL names'),
  );
  await ensureWritableDirectory(settings.MEDIA_DIR).catch(
    rethrowForResource('The directory that MEDIA_DIR names'),
  );
  const context = createReleaseContext(settings, logger);
  const server = await serveApp(context, { port: settings.PORT, host: settings.HOST }).catch(
    rethrowForResource('The address that HOST and PORT name'),
  );

  const stopSignal = waitForStopSignal();
  logger.info({ port: server.port }, 'Listening');
  logger.info({ signal: await stopSignal }, 'Stopping');
  await server.stop();
}

await main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
