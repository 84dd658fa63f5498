import { randomUUID } from 'node:crypto';

import type { User } from '@whichdoor/core/api/auth';
import type { Page } from '@whichdoor/core/api/fields';
import { refusal } from '@whichdoor/core/api/refusals';
import type { Upload, UploadInput } from '@whichdoor/core/api/uploads';
import { UPLOADS_PER_ADDRESS } from '@whichdoor/core/rolling-limits';

import { keyedHash } from '../auth/hashing';
import { holdAccount } from '../auth/users';
import type { CatalogueContext, ServerContext } from '../context';
import { cleanPhoto } from './photo';
import { presentUploads } from './present';
import { addUpload, selectUpload, selectUploadsBy, type UploadRow } from './queries';
import type { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import type { Cursor } from '../db/paging';
import { onlyRow } from '../db/rows';
import { holdAllowance, type Allowance } from '../limits/rolling-limit';
import { createTrackedDirectory } from '../media/orphaned-directories';
import { checkProperty } from '../properties/queries';

type UploadContext = CatalogueContext & { options: Pick<ServerContext['options'], 'hashKey'> };
type NewUpload = UploadInput & { id: string };

/** To anyone but its uploader and moderators, an upload does not exist. */
export async function requireUploadRow(db: Database, viewer: User, id: string): Promise<UploadRow> {
  const row = await selectUpload(db, id);
  const maySee = row?.userId === viewer.id || viewer.role === 'moderator';
  if (!row || !maySee) throw refusal('unknownUpload');
  return row;
}

export async function requireUpload(
  context: CatalogueContext,
  viewer: User,
  id: string,
): Promise<Upload> {
  const row = await requireUploadRow(context.db, viewer, id);
  return onlyRow(await presentUploads(context, viewer, [row]));
}

export async function listUploads(
  context: CatalogueContext,
  user: User,
  cursor?: Cursor,
): Promise<Page<Upload>> {
  const page = await selectUploadsBy(context.db, user.id, cursor);
  return { ...page, items: await presentUploads(context, user, page.items) };
}

/** The allowance that an upload would spend, or null if it has already arrived. */
async function admit(
  { clock, options }: UploadContext,
  transaction: Database,
  user: User,
  { id, propertyId }: NewUpload,
): Promise<Allowance | null> {
  await holdAccount(transaction, user.id);
  await takeTurn(transaction, `upload:${id}`);
  const earlier = await selectUpload(transaction, id);
  if (earlier?.userId === user.id) return null;
  if (earlier) throw refusal('idTaken');

  if (propertyId) await checkProperty(transaction, propertyId, user);
  const addressHash = keyedHash(options.hashKey, user.authSubject);
  return holdAllowance(transaction, UPLOADS_PER_ADDRESS, addressHash, clock.now());
}

async function storeUpload(
  context: UploadContext,
  user: User,
  upload: NewUpload,
  photo: Buffer,
): Promise<void> {
  const { files, ...size } = await cleanPhoto(photo);
  // Not named after upload.id, because concurrent retries must not share a directory.
  const imagePath = `uploads/${randomUUID()}`;

  await createTrackedDirectory(context, imagePath, async () => {
    for (const [name, bytes] of Object.entries(files)) {
      await context.media.write(`${imagePath}/${name}`, bytes);
    }
    await context.db.transaction(async (transaction) => {
      const allowance = await admit(context, transaction, user, upload);
      if (!allowance) return;
      await allowance.spend();
      const createdAt = context.clock.now();
      await addUpload(transaction, { ...upload, ...size, userId: user.id, imagePath, createdAt });
    });
  });
}

/** Sending the same id again gives the first upload, and counts against no limit. */
export async function submitUpload(
  context: UploadContext,
  user: User,
  input: UploadInput,
  photo: Buffer,
): Promise<Upload> {
  const upload = { ...input, id: input.id ?? randomUUID() };
  // Asked once before the photo is decoded, so that repeats and refusals cost little.
  const isNew = await context.db.transaction((transaction) =>
    admit(context, transaction, user, upload),
  );
  if (isNew) await storeUpload(context, user, upload, photo);
  return requireUpload(context, user, upload.id);
}
