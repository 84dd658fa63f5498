import { Command } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';

import { systemClock, type CatalogueContext } from '../context';
import { addImportCommands } from './import-commands';
import { LOCAL_DATABASE_URL, migrateDatabase, openDatabase } from '../db/database';
import { openMediaFolder } from '../media/media-folder';
import { loadEnvironmentFile } from '../settings';
import { addAccountCommands } from './account-commands';

loadEnvironmentFile();

// The pool connects at its first query, so --help needs no database.
const db = openDatabase(process.env.DATABASE_URL || LOCAL_DATABASE_URL, pino({ enabled: false }));

async function openContext(): Promise<CatalogueContext> {
  await migrateDatabase(db).catch((error: unknown) => {
    throw new Error(`The database that DATABASE_URL names can't be used (${reasonOf(error)}).`);
  });
  return { db, media: openMediaFolder(process.env.MEDIA_DIR || 'media'), clock: systemClock };
}

function reasonOf(error: unknown): string {
  // Drizzle's own message lists the statement's values, which may be phones and gate codes.
  if (error instanceof DrizzleQueryError) return reasonOf(error.cause);
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

const program = new Command('npm run admin --')
  .description('Operator commands for Whichdoor. Each migrates the database first.')
  .addHelpText(
    'after',
    `
Settings, from the environment or .env:
  DATABASE_URL  default: ${LOCAL_DATABASE_URL}
  MEDIA_DIR     default: ./media`,
  );
addImportCommands(program, openContext);
addAccountCommands(program, openContext);

try {
  await program.parseAsync();
} catch (error) {
  console.error(reasonOf(error));
  process.exitCode = 1;
} finally {
  await db.$client.end();
}
