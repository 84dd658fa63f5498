import { refusal } from './api/refusals';
import { PHOTO_MAX_BYTES, PHOTO_MAX_EDGE, PHOTO_MIN_EDGE } from './limits';

export interface PhotoSize {
  width: number;
  height: number;
  bytes: number;
}

/** Refuses a photo that is too small to read or too large to take. */
export function checkPhotoSize({ width, height, bytes }: PhotoSize): void {
  const longEdge = Math.max(width, height);
  if (longEdge < PHOTO_MIN_EDGE) throw refusal('photoTooSmall');
  if (longEdge > PHOTO_MAX_EDGE || bytes > PHOTO_MAX_BYTES) throw refusal('photoTooLarge');
}
