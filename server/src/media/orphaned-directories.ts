// File operations cannot join a transaction, so the database lists the directories that no row
// references. A crash at any point then leaves neither a row without files nor untracked files.

import { eq, inArray, lt, type SQL } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { orphanedDirectories } from '../db/schema/media';

/** Call in the transaction that deletes the referencing rows, then call `tryDeleteOrphans`. */
export async function markOrphaned(db: Database, paths: string[], markedAt: Date): Promise<void> {
  if (paths.length === 0) return;
  await db
    .insert(orphanedDirectories)
    .values(paths.map((path) => ({ path, markedAt })))
    .onConflictDoNothing();
}

/** Call in the transaction that inserts the row that references `path`. */
export async function markReferenced(transaction: Database, path: string): Promise<void> {
  await transaction.delete(orphanedDirectories).where(eq(orphanedDirectories.path, path));
}

async function deleteOrphans({ db, media }: CatalogueContext, condition: SQL): Promise<void> {
  await db.transaction(async (transaction) => {
    const orphans = await transaction.delete(orphanedDirectories).where(condition).returning();
    await Promise.all(orphans.map(({ path }) => media.remove(path)));
  });
}

export function deleteOrphansMarkedBefore(context: CatalogueContext, cutoff: Date): Promise<void> {
  return deleteOrphans(context, lt(orphanedDirectories.markedAt, cutoff));
}

/** Deletes those of `paths` that are marked as orphaned. Never rejects. */
export async function tryDeleteOrphans(context: CatalogueContext, paths: string[]): Promise<void> {
  try {
    await deleteOrphans(context, inArray(orphanedDirectories.path, paths));
  } catch {
    // The caller's transaction has ended, and its outcome must reach the client unchanged.
    // `paths` stay marked, so the cleanup job retries them and logs a failure.
  }
}

/** Runs `writeContents`, then deletes the directory unless that called `markReferenced`. */
export async function createTrackedDirectory<Result>(
  context: CatalogueContext,
  path: string,
  writeContents: () => Promise<Result>,
): Promise<Result> {
  await markOrphaned(context.db, [path], context.clock.now());
  return writeContents().finally(() => tryDeleteOrphans(context, [path]));
}
