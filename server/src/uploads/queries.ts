import type { Page } from '@whichdoor/core/api/fields';
import { refusal } from '@whichdoor/core/api/refusals';
import { ITEMS_PER_PAGE } from '@whichdoor/core/limits';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import type { Database } from '../db/database';
import { pagingBy, type Cursor, type Paging } from '../db/paging';
import { propertyMaps } from '../db/schema/properties';
import { uploads } from '../db/schema/uploads';
import { markReferenced, markOrphaned } from '../media/orphaned-directories';

export type UploadRow = typeof uploads.$inferSelect & { mapId: string | null };
type Verdict =
  { status: 'approved'; propertyId: string } | { status: 'rejected'; rejectReason: string };

const BY_AGE = { time: uploads.createdAt, id: uploads.id, size: ITEMS_PER_PAGE };
const NEWEST_FIRST = pagingBy({ ...BY_AGE, first: 'newest' });
const OLDEST_FIRST = pagingBy({ ...BY_AGE, first: 'oldest' });
const IS_PENDING = eq(uploads.status, 'pending');

async function selectPage(
  db: Database,
  condition: SQL,
  paging: Paging,
  cursor?: Cursor,
): Promise<Page<UploadRow>> {
  const rows = await db
    .select({ ...getTableColumns(uploads), mapId: propertyMaps.id })
    .from(uploads)
    .leftJoin(propertyMaps, eq(propertyMaps.sourceUploadId, uploads.id))
    .where(and(condition, paging.after(cursor)))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.cut(rows, (row) => ({ time: row.createdAt, id: row.id }));
}

export async function selectUpload(db: Database, id: string): Promise<UploadRow | undefined> {
  const { items } = await selectPage(db, eq(uploads.id, id), NEWEST_FIRST);
  return items[0];
}

export function selectUploadsBy(
  db: Database,
  userId: string,
  cursor?: Cursor,
): Promise<Page<UploadRow>> {
  return selectPage(db, eq(uploads.userId, userId), NEWEST_FIRST, cursor);
}

export function selectPendingUploads(db: Database, cursor?: Cursor): Promise<Page<UploadRow>> {
  return selectPage(db, IS_PENDING, OLDEST_FIRST, cursor);
}

export function countPendingUploads(db: Database): Promise<number> {
  return db.$count(uploads, IS_PENDING);
}

export async function addUpload(
  transaction: Database,
  upload: typeof uploads.$inferInsert,
): Promise<void> {
  await transaction.insert(uploads).values(upload);
  await markReferenced(transaction, upload.imagePath);
}

/** Of two moderators at once, the second waits here for the first, and is then refused. */
export async function holdPendingUpload(
  transaction: Database,
  id: string,
): Promise<typeof uploads.$inferSelect> {
  const [upload] = await transaction.select().from(uploads).where(eq(uploads.id, id)).for('update');
  if (!upload) throw refusal('unknownUpload');
  if (upload.status !== 'pending') throw refusal('alreadyDecided');
  return upload;
}

export async function settleUpload(db: Database, id: string, verdict: Verdict): Promise<void> {
  await db.update(uploads).set(verdict).where(eq(uploads.id, id));
}

/** Deletes a user's uploads, unlinks the maps made from them, and returns their directories. */
export async function deleteUploadsBy(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<string[]> {
  const deleted = await transaction.delete(uploads).where(eq(uploads.userId, userId)).returning();
  const ids = deleted.map((upload) => upload.id);
  const directories = deleted.map((upload) => upload.imagePath);
  await transaction
    .update(propertyMaps)
    .set({ sourceUploadId: null })
    .where(inArray(propertyMaps.sourceUploadId, ids));
  await markOrphaned(transaction, directories, now);
  return directories;
}
