import { PHOTO_MAX_BYTES } from '@whichdoor/core/limits';
import {
  createFakeDocuments,
  readFile,
  writeCacheFile,
} from '@whichdoor/test/app/fake-file-system';
import { createImageFile } from '@whichdoor/test/app/fake-image-manipulator';
import fc from 'fast-check';

import { openFileStore } from './offline/file-store';
import { preparePhoto } from './prepare-photo';

let documents;
let fileStore;

beforeEach(async () => {
  documents = createFakeDocuments();
  fileStore = await openFileStore(documents.openDirectory('photos'));
});

async function prepareImage(image, rotationDegrees) {
  const photo = await preparePhoto(createImageFile(image), fileStore, rotationDegrees);
  return readFile(fileStore.getFile(photo.fileName).uri);
}

test('a portrait photo stored as landscape with an EXIF rotation is limited by height', async () => {
  const file = await prepareImage({ width: 4032, height: 3024, exifRotation: 90 });
  expect(file).toMatchObject({ width: 1800, height: 2400 });
});

test('a PNG screenshot becomes a JPEG', async () => {
  const file = await prepareImage({ width: 1080, height: 2340, format: 'png' });
  expect(file.format).toBe('jpeg');
});

test('a noisy 48-megapixel photo is reduced to 2,400 px and at most 3 MB', async () => {
  const file = await prepareImage({ width: 8000, height: 6000, bytesPerPixel: 1.5 });

  expect(file).toMatchObject({ width: 2400, height: 1800 });
  expect(file.byteCount).toBeLessThanOrEqual(PHOTO_MAX_BYTES);
});

test('a photo that exceeds 3 MB at the lowest quality is refused and leaves no file', async () => {
  await expect(prepareImage({ bytesPerPixel: 4 })).rejects.toThrow('too grainy');
  expect(documents.listFileNames()).toEqual([]);
});

test.each([
  { width: 600, height: 450 },
  { width: 799, height: 799 },
])('a photo of $width by $height px is too small', async (size) => {
  await expect(prepareImage(size)).rejects.toThrow('Photo too small to read');
});

test('a photo with a long edge of exactly 800 px is accepted', async () => {
  expect(await prepareImage({ width: 300, height: 800 })).toMatchObject({ height: 800 });
});

test('a photo is never enlarged, and its long edge is at most 2,400 px', async () => {
  const imageArbitrary = fc.record({
    width: fc.integer({ min: 800, max: 9000 }),
    height: fc.integer({ min: 100, max: 9000 }),
    exifRotation: fc.constantFrom(0, 90, 180, 270),
  });
  const invariant = fc.asyncProperty(imageArbitrary, async (image) => {
    const { width, height } = await prepareImage(image);
    expect(Math.max(width, height)).toBe(Math.min(2400, Math.max(image.width, image.height)));
  });
  await fc.assert(invariant, { seed: 1 });
});

test('a rotation by 90 degrees swaps width and height', async () => {
  const file = await prepareImage({ width: 1200, height: 900 }, 90);
  expect(file).toMatchObject({ width: 900, height: 1200 });
});

test('a file that is not an image gets a readable error', async () => {
  const uri = writeCacheFile({ byteCount: 10 });
  await expect(preparePhoto(uri, fileStore)).rejects.toThrow("isn't a photo we can open");
});
