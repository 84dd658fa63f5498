import { pino } from 'pino';

import { getErrorMessage } from './logging';
import { createReleaseContext } from './release-context';
import { serveApp } from './serve';
import { loadEnvironmentFile, readSettings } from './settings';
import {
  ensureWritableDirectory,
  rethrowForResource,
  runMigrations,
  waitForStopSignal,
} from './startup';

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
