import { userInfo } from 'node:os';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { packagePath } from '../package-path';
import { provideDriverRole } from './driver-role';
import { isDatabaseOutage } from './outage';

/** The pool or a transaction: queries take either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabasePool = NodePgDatabase & { $client: pg.Pool };

export const LOCAL_DATABASE_URL = 'postgres://localhost:5432/whichdoor';

const CONNECT_TIMEOUT_MS = 5000;
const NAMING = { casing: 'snake_case' } as const;

// As psql does. The driver looks only at $USER, which containers often leave unset.
pg.defaults.user ??= userInfo().username;

export function openDatabase(url: string, logger: Logger, config?: pg.PoolConfig): DatabasePool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...config,
  });
  // An unhandled `error` event would end the process. The pool re-emits those of idle connections.
  pool.on('connect', (connection) => {
    connection.on('error', ({ message }) => {
      if (!pool.ending) logger.warn({ message }, 'Database connection lost');
    });
  });
  pool.on('error', () => {});

  const db = drizzle(pool, NAMING);
  // Drizzle never returns a connection whose BEGIN failed, so outages would drain the pool.
  db.transaction = async (work, options) => {
    const connection = await pool.connect();
    try {
      const result = await drizzle(connection, NAMING).transaction(work, options);
      connection.release();
      return result;
    } catch (error) {
      // After an outage the transaction may still be open, so destroy the connection.
      connection.release(isDatabaseOutage(error));
      throw error;
    }
  };
  return db;
}

export async function migrateDatabase(db: DatabasePool): Promise<void> {
  const connection = await db.$client.connect();
  try {
    // Copies that start together take turns. Closing the connection releases the lock.
    await connection.query("select pg_advisory_lock(hashtext('migrations'))");
    const migrator = drizzle(connection);
    await migrate(migrator, { migrationsFolder: packagePath('migrations') });
    await provideDriverRole(migrator);
  } finally {
    connection.release(true);
  }
}
