import { openDatabase } from '@whichdoor/server/db/database';
import pg from 'pg';
import type { Logger } from 'pino';

const MAINTENANCE_DATABASE = 'postgres';
/** SQLSTATE invalid_catalog_name. */
const MISSING_DATABASE_CODE = '3D000';

async function executeStatement(url: string, statement: string, logger: Logger): Promise<void> {
  const pool = openDatabase(url, logger).$client;
  await pool.query(statement).finally(() => pool.end());
}

async function isDatabaseMissing(databaseUrl: string, logger: Logger): Promise<boolean> {
  try {
    await executeStatement(databaseUrl, 'select 1', logger);
    return false;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_CODE) return true;
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, logger: Logger): Promise<void> {
  if (!(await isDatabaseMissing(databaseUrl, logger))) return;

  const url = new URL(databaseUrl);
  const databaseName = pg.escapeIdentifier(decodeURI(url.pathname.slice(1)));
  url.pathname = MAINTENANCE_DATABASE;
  const statement = `create database ${databaseName} encoding 'UTF8' template template0`;
  await executeStatement(url.href, statement, logger);
}
