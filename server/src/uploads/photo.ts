import { ApiError } from '@whichdoor/core/api/errors';
import { refusal } from '@whichdoor/core/api/refusals';
import { checkPhotoSize } from '@whichdoor/core/photo';
import sharp from 'sharp';

import { render } from '../maps/renditions';

export const PHOTO_FILE = 'photo.jpg';
export const THUMB_FILE = 'thumb.webp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** High, since the published map is made from this copy. */
const JPEG_QUALITY = 88;

export interface CleanPhoto {
  width: number;
  height: number;
  files: Record<string, Buffer>;
}

function refuseAsDamaged(): never {
  throw new ApiError('invalid_input', "That photo is damaged and can't be read. Take it again.");
}

/** Checks a photo by its bytes alone, and encodes it afresh: upright, and without metadata. */
export async function cleanPhoto(bytes: Buffer): Promise<CleanPhoto> {
  // Checked first, so that no other format's decoder ever sees a stranger's file.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw refusal('photoNotJpeg');
  }
  const image = sharp(bytes, { autoOrient: true });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  checkPhotoSize({ width, height, bytes: bytes.length });

  const [photo, thumb] = await Promise.all([
    image.jpeg({ quality: JPEG_QUALITY }).toBuffer({ resolveWithObject: true }),
    render(bytes, 'thumb'),
  ]).catch(refuseAsDamaged);
  return {
    width: photo.info.width,
    height: photo.info.height,
    files: { [PHOTO_FILE]: photo.data, [THUMB_FILE]: thumb.bytes },
  };
}
