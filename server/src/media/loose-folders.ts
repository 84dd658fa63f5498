// Files cannot join a transaction, so the database lists the folders that may be removed. A crash
// at any point then leaves neither a row without its files nor files that nobody knows of.

import { eq, inArray, lt } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { looseFolders } from '../db/schema/media';

/** Call it in the transaction that deletes the rows, and `removeIfLoose` after that. */
export async function markLoose(db: Database, paths: string[], since: Date): Promise<void> {
  if (paths.length === 0) return;
  await db
    .insert(looseFolders)
    .values(paths.map((path) => ({ path, since })))
    .onConflictDoNothing();
}

/** Call it in the transaction that adds the folder's row. */
export async function keepFolder(transaction: Database, path: string): Promise<void> {
  await transaction.delete(looseFolders).where(eq(looseFolders.path, path));
}

export async function removeIfLoose(
  { db, media }: CatalogueContext,
  paths: string[],
): Promise<void> {
  await db.transaction(async (transaction) => {
    const loose = await transaction
      .delete(looseFolders)
      .where(inArray(looseFolders.path, paths))
      .returning();
    await Promise.all(loose.map(({ path }) => media.remove(path)));
  });
}

/** Runs work that fills a folder, and removes the folder unless the work kept it. */
export async function withNewFolder<Result>(
  context: CatalogueContext,
  path: string,
  work: () => Promise<Result>,
): Promise<Result> {
  await markLoose(context.db, [path], context.clock.now());
  return work().finally(() => removeIfLoose(context, [path]));
}

export async function removeFoldersLooseSince(
  context: CatalogueContext,
  time: Date,
): Promise<void> {
  const rows = await context.db.select().from(looseFolders).where(lt(looseFolders.since, time));
  const paths = rows.map(({ path }) => path);
  await removeIfLoose(context, paths);
}
