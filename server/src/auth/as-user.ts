import { holdAccount } from './users';
import type { Database, DatabasePool } from '../db/database';
import { assumeDriverRole } from '../db/driver-role';

/** A transaction in which PostgreSQL's row rules hide everybody else's favorites and notes. */
export function asUser<Result>(
  db: DatabasePool,
  userId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await holdAccount(transaction, userId);
    await assumeDriverRole(transaction, userId);
    return work(transaction);
  });
}
