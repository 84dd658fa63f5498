import pg from 'pg';
import { onTestFinished } from 'vitest';

/**
 * Makes every insert into `tableName` fail with a constraint violation, whose detail contains the
 * whole row. Lasts until the returned function is called or the current test ends.
 */
export async function rejectInserts(server, tableName) {
  const allowInserts = () =>
    server.db.execute(`alter table ${tableName} drop constraint if exists injected_fault`);
  await server.db.execute(
    `alter table ${tableName} add constraint injected_fault check (false) not valid`,
  );
  onTestFinished(allowInserts);
  return allowInserts;
}

/** Makes every query on `tableName` fail until the current test ends. */
export async function rejectQueries(server, tableName) {
  await server.db.execute(`alter table ${tableName} rename to injected_fault`);
  onTestFinished(() => server.db.execute(`alter table injected_fault rename to ${tableName}`));
}

/** Blocks every write to `tableName` until the returned function is called or the test ends. */
export async function lockTable(server, tableName) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);
  const unlockTable = () => client.end();
  onTestFinished(unlockTable);
  return unlockTable;
}
