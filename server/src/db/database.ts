import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or a transaction: queries take either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabasePool = NodePgDatabase & { $client: pg.Pool };

export const LOCAL_DATABASE_URL = 'postgres://localhost:5432/whichdoor';

const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 5000;

// As psql does. The driver looks only at $USER, which containers often leave unset.
pg.defaults.user ??= userInfo().username;

export function openDatabase(url: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, a connection that drops while idle would end the process.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Database connection lost'));
  return drizzle(pool, { casing: 'snake_case' });
}

export async function migrateDatabase(db: DatabasePool): Promise<void> {
  const connection = await db.$client.connect();
  try {
    // Copies that start together take turns. Closing the connection releases the lock.
    await connection.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    connection.release(true);
  }
}
