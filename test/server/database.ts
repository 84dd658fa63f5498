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

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `whichdoor_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} encoding 'UTF8' template template0`);
  return {
    url: urlOfDatabase(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
