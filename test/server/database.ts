import { randomUUID } from 'node:crypto';

import { LOCAL_DATABASE_URL } from '@whichdoor/server/db/database';
import pg from 'pg';

function buildDatabaseUrl(name: string) {
  const url = new URL(process.env.DATABASE_URL ?? LOCAL_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminStatement(statement: string) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A copy of `templateName` (by default empty) on the server that DATABASE_URL names. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `whichdoor_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${name} encoding 'UTF8' template ${templateName}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}

/** Returns the names of the tables with a row whose JSON form contains `text`. */
export async function findTablesContaining(pool: pg.Pool, text: string) {
  const tables = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by tablename",
  );
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const { rowCount } = await pool.query(
      `select from ${tablename} entry where strpos(to_jsonb(entry)::text, $1) > 0`,
      [text],
    );
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}
