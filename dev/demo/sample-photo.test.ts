import { PHOTO_MAX_BYTES } from '@whichdoor/core/limits';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createSamplePhoto } from './sample-photo';

const photo = await createSamplePhoto();

it('creates a JPEG with a long edge of 2,400 px', async () => {
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 2400 });
});

it('creates a file between 2 MB and the upload limit', () => {
  expect(photo.length).toBeGreaterThan(2 * 1024 * 1024);
  expect(photo.length).toBeLessThan(PHOTO_MAX_BYTES);
});
