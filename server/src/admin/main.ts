import { Command } from 'commander';
import { pino } from 'pino';

import { systemClock, type CatalogueContext } from '../context';
import { addImportCommands } from './import-commands';
import { LOCAL_DATABASE_URL, migrateDatabase, openDatabase } from '../db/database';
import { getErrorMessage } from '../logging';
import { openMediaFolder } from '../media/media-folder';
import { loadEnvironmentFile } from '../settings';
import { rethrowForResource } from '../startup';
import { addAccountCommands } from './account-commands';

loadEnvironmentFile();

// The pool connects at its first query, so --help needs no database.
const db = openDatabase(process.env.DATABASE_URL || LOCAL_DATABASE_URL, pino({ enabled: false }));

async function openContext(): Promise<CatalogueContext> {
  await migrateDatabase(db).catch(rethrowForResource('The database that DATABASE_URL names'));
  return { db, media: openMediaFolder(process.env.MEDIA_DIR || 'media'), clock: systemClock };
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
  console.error(getErrorMessage(error));
  process.exitCode = 1;
} finally {
  await db.$client.end();
}
