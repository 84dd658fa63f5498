import type { User } from '@whichdoor/core/api/auth';
import { refusal } from '@whichdoor/core/api/refusals';
import type { Approval, PendingUploads, Upload } from '@whichdoor/core/api/uploads';

import type { CatalogueContext } from '../context';
import { decide } from './decisions';
import type { Database } from '../db/database';
import type { Cursor } from '../db/paging';
import { failAsUnavailable } from '../http/errors';
import { addCurrentMap } from '../maps/queries';
import { withRenditions } from '../maps/renditions';
import { addProperties } from '../properties/catalogue';
import { checkProperty } from '../properties/queries';
import { PHOTO_FILE } from '../uploads/photo';
import { presentUploads } from '../uploads/present';
import {
  countPendingUploads,
  holdPendingUpload,
  selectPendingUploads,
  settleUpload,
} from '../uploads/queries';
import { requireUpload, requireUploadRow } from '../uploads/service';

export async function listPendingUploads(
  context: CatalogueContext,
  moderator: User,
  cursor?: Cursor,
): Promise<PendingUploads> {
  const [page, total] = await Promise.all([
    selectPendingUploads(context.db, cursor),
    countPendingUploads(context.db),
  ]);
  return { ...page, items: await presentUploads(context, moderator, page.items), total };
}

async function findOrAddProperty(
  transaction: Database,
  approval: Approval,
  now: Date,
): Promise<string> {
  if ('propertyId' in approval) {
    await checkProperty(transaction, approval.propertyId);
    return approval.propertyId;
  }
  const [added] = await addProperties(transaction, [approval.newProperty], now);
  if (!added) throw refusal('alreadyListed');
  return added.id;
}

export async function approveUpload(
  context: CatalogueContext,
  moderator: User,
  uploadId: string,
  approval: Approval,
): Promise<Upload> {
  const { status, imagePath } = await requireUploadRow(context.db, moderator, uploadId);
  if (status !== 'pending') throw refusal('alreadyDecided');
  const photo = await context.media
    .read(`${imagePath}/${PHOTO_FILE}`)
    .catch(failAsUnavailable("This upload's photo can't be read on the server."));

  await withRenditions(context, photo, (renditions) =>
    decide(context, moderator, async (transaction, now) => {
      await holdPendingUpload(transaction, uploadId);
      const propertyId = await findOrAddProperty(transaction, approval, now);
      const map = { ...renditions, propertyId, sourceUploadId: uploadId, addedAt: now };
      await addCurrentMap(transaction, map);
      await settleUpload(transaction, uploadId, { status: 'approved', propertyId });
      return { action: 'approve', uploadId, propertyId, mapId: map.id };
    }),
  );
  return requireUpload(context, moderator, uploadId);
}

export async function rejectUpload(
  context: CatalogueContext,
  moderator: User,
  uploadId: string,
  reason: string,
): Promise<Upload> {
  await decide(context, moderator, async (transaction) => {
    const { propertyId } = await holdPendingUpload(transaction, uploadId);
    await settleUpload(transaction, uploadId, { status: 'rejected', rejectReason: reason });
    return { action: 'reject', uploadId, propertyId, detail: reason };
  });
  return requireUpload(context, moderator, uploadId);
}
