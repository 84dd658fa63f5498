import { access, constants, mkdir } from 'node:fs/promises';

import type { Logger } from 'pino';

import { migrateDatabase, openDatabase } from './db/database';
import { getErrorMessage } from './logging';

/** Returns a `catch` handler that rethrows with `resourceName` in the message. */
export function rethrowForResource(resourceName: string): (error: unknown) => never {
  return (error) => {
    throw new Error(`${resourceName} can't be used (${getErrorMessage(error)}).`);
  };
}

/** Uses a separate pool, because a migration may exceed the request pool's statement timeout. */
export async function runMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const db = openDatabase(databaseUrl, logger);
  await migrateDatabase(db).finally(() => db.$client.end());
}

export async function ensureWritableDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.W_OK);
}

/** The listeners stay registered, because npm forwards a second SIGINT after Ctrl-C. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
