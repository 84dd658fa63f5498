import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { vi } from 'vitest';

export async function queryRows(server, statement, parameters = []) {
  const { rows } = await server.db.$client.query(statement, parameters);
  return rows;
}

/** Returns the sorted paths of all files in the media directory, relative to it. */
export async function listMediaFiles(server) {
  const entries = await readdir(server.context.media.root, { recursive: true });
  return entries.filter((entry) => path.extname(entry)).sort();
}

/** Resolves once at least `expectedCount` queries on `server`'s database are waiting for a lock. */
export async function waitForBlockedQueries(server, expectedCount) {
  const statement =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  const hasExpectedCount = async () => (await queryRows(server, statement)).length >= expectedCount;
  await vi.waitUntil(hasExpectedCount, { timeout: 30_000 });
}
