import type { LocalData } from './local-data';
import type { Photo } from './schemas';

/** A submission that was interrupted leaves a photo referenced by both the draft and the queue. */
export async function deletePhotoIfUnused(
  { uploadDraft, queuedUploads, photoFiles }: LocalData,
  { fileName }: Photo,
): Promise<void> {
  const records = [uploadDraft.get(), ...queuedUploads.store.getState().values()];
  const isUsed = records.some(({ photo }) => photo?.fileName === fileName);
  if (!isUsed) await photoFiles.deleteFile(fileName);
}
