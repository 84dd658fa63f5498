import { sql } from 'drizzle-orm';

import type { Database } from './database';

/** Makes transactions that name the same key take turns, across every copy of the server. */
export async function takeTurn(transaction: Database, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
