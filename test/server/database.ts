import { randomUUID } from 'node:crypto';

import { LOCAL_DATABASE_URL } from '@whichdoor/server/db/database';
import pg from 'pg';

function urlOfDatabase(name) {
  const url = new URL(process.env.DATABASE_URL ?? LOCAL_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function administer(statement) {
  const client = new pg.Client(urlOfDatabase('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A copy of `templateName` (by default empty) on the server that DATABASE_URL names. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `whichdoor_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} encoding 'UTF8' template ${templateName}`);
  return {
    name,
    url: urlOfDatabase(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** The names of the tables in which any row, written as JSON, holds the text. */
export async function tablesHolding(pool, text) {
  const tables = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by tablename",
  );
  const holding = [];
  for (const { tablename } of tables.rows) {
    const { rowCount } = await pool.query(
      `select from ${tablename} entry where strpos(to_jsonb(entry)::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) holding.push(tablename);
  }
  return holding;
}
