import { parseInput } from '@whichdoor/core/api/errors';
import { uploadInputSchema } from '@whichdoor/core/api/uploads';

import type { LocalData } from './local-data';
import { deletePhotoIfUnused } from './photo-files';
import { EMPTY_UPLOAD_DRAFT, type Photo, type UploadDraft } from './schemas';
import type { NewUpload, UploadQueue } from './upload-queue';
import { UserFacingError } from '../api/failures';
import { formatShortAddress } from '../format';
import { preparePhoto } from '../prepare-photo';

async function replaceDraftPhoto(localData: LocalData, photo: Photo | null): Promise<void> {
  const previousPhoto = localData.uploadDraft.get().photo;
  await localData.uploadDraft.update({ photo });
  if (previousPhoto) await deletePhotoIfUnused(localData, previousPhoto);
}

export async function setDraftPhoto(
  localData: LocalData,
  uri: string,
  rotationDegrees = 0,
): Promise<void> {
  const photo = await preparePhoto(uri, localData.photoFiles, rotationDegrees);
  await replaceDraftPhoto(localData, photo);
}

export async function discardDraft(localData: LocalData): Promise<void> {
  await replaceDraftPhoto(localData, null);
  await localData.uploadDraft.update(EMPTY_UPLOAD_DRAFT);
}

function validateDraft({ photo, property, newProperty, comment }: UploadDraft): NewUpload {
  if (!photo) throw new UserFacingError('Take or choose a photo first.');

  if (property) {
    const input = parseInput(uploadInputSchema, { propertyId: property.id, comment });
    return { input, photo, name: property.name, address: formatShortAddress(property) };
  }
  const { name = '', address = '', position = null } = newProperty ?? {};
  const input = parseInput(uploadInputSchema, {
    newName: name,
    newAddress: address,
    comment,
    ...position,
  });
  return { input, photo, name, address };
}

export async function submitDraft(
  { uploadDraft }: LocalData,
  uploadQueue: UploadQueue,
): Promise<void> {
  await uploadQueue.enqueueUpload(validateDraft(uploadDraft.get()));
  await uploadDraft.update(EMPTY_UPLOAD_DRAFT);
}
