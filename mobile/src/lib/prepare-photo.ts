import { PHOTO_MAX_BYTES, PHOTO_MAX_EDGE, PHOTO_MIN_EDGE } from '@whichdoor/core/limits';
import { MESSAGES } from '@whichdoor/core/messages';
import { randomUUID } from 'expo-crypto';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { UserFacingError } from './api/failures';
import type { FileStore } from './offline/file-store';
import type { Photo } from './offline/schemas';

const JPEG_QUALITIES = [0.85, 0.7, 0.55, 0.4, 0.25];

async function renderWithinLimits(context: ImageManipulatorContext): Promise<ImageRef> {
  // The picker can report zero or swapped dimensions, so the rendered image is measured instead.
  const image = await context.renderAsync().catch((cause: unknown) => {
    throw new UserFacingError("That file isn't a photo we can open. Try another.", { cause });
  });
  const { width, height } = image;
  const longEdge = Math.max(width, height);
  if (longEdge >= PHOTO_MIN_EDGE && longEdge <= PHOTO_MAX_EDGE) return image;

  image.release();
  if (longEdge < PHOTO_MIN_EDGE) throw new UserFacingError(MESSAGES.photoTooSmall);
  const size = width >= height ? { width: PHOTO_MAX_EDGE } : { height: PHOTO_MAX_EDGE };
  return context.resize(size).renderAsync();
}

async function saveWithinLimits(image: ImageRef, fileStore: FileStore): Promise<Photo> {
  const fileName = `${randomUUID()}.jpg`;
  for (const compress of JPEG_QUALITIES) {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = await fileStore.importFile(fileName, uri);
    if (file.byteCount <= PHOTO_MAX_BYTES) return { fileName, width, height };
    await fileStore.deleteFile(fileName);
  }
  throw new UserFacingError('That photo is too grainy to send. Try again in better light.');
}

/** Converts the image at `uri` to an upright JPEG within the upload limits, in `fileStore`. */
export async function preparePhoto(
  uri: string,
  fileStore: FileStore,
  rotationDegrees = 0,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (rotationDegrees) context.rotate(rotationDegrees);
    const image = await renderWithinLimits(context);
    return await saveWithinLimits(image, fileStore).finally(() => image.release());
  } finally {
    context.release();
  }
}
