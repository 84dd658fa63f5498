import { listMediaFiles } from '@whichdoor/test/server/inspection';
import {
  createExifPortraitJpeg,
  createGeotaggedJpeg,
  createNoisyJpeg,
  createSolidImage,
  getPixelBrightness,
} from '@whichdoor/test/server/photos';
import { createUpload, postUpload } from '@whichdoor/test/server/requests';
import { plainJpeg, startTestServer } from '@whichdoor/test/server/test-server';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const THREE_MEGABYTES = 3 * 1024 * 1024;

const server = await startTestServer();
afterAll(server.stop);

const propertyId = await server.addProperty();

let driver;
beforeEach(async () => {
  driver = await server.addUser();
});

async function downloadImage(url) {
  const { body } = await driver.http.get(url).expect(200);
  return body;
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await plainJpeg()], byteCount);
}

async function createTruncatedJpeg(byteCount) {
  const jpeg = await createNoisyJpeg(1200, 900);
  return jpeg.subarray(0, byteCount);
}

describe('a portrait photo rotated by EXIF', () => {
  test('reports its upright dimensions', async () => {
    const upload = await createUpload(driver, {
      propertyId,
      photo: await createExifPortraitJpeg(),
    });
    expect(upload).toMatchObject({ width: 900, height: 1200 });
  });

  test.each(['imageUrl', 'thumbUrl'])('has upright pixels at %s', async (urlField) => {
    const upload = await createUpload(driver, {
      propertyId,
      photo: await createExifPortraitJpeg(),
    });
    const image = await downloadImage(upload[urlField]);
    const { width, height } = await sharp(image).metadata();

    expect(await getPixelBrightness(image, { left: width - 1, top: 0 })).toBeLessThan(20);
    expect(await getPixelBrightness(image, { left: 0, top: height - 1 })).toBeGreaterThan(235);
  });
});

test('GPS metadata is in no stored file', async () => {
  const photo = await createGeotaggedJpeg();
  expect(Object.keys(await sharp(photo).metadata())).toEqual(
    expect.arrayContaining(['exif', 'xmp']),
  );

  await createUpload(driver, { propertyId, photo });

  const filePaths = await listMediaFiles(server);
  expect(filePaths).not.toEqual([]);
  for (const filePath of filePaths) {
    const metadata = await sharp(await server.context.media.read(filePath)).metadata();
    expect(metadata).not.toHaveProperty('exif');
    expect(metadata).not.toHaveProperty('xmp');
  }
});

test('bytes appended to a JPEG are not stored', async () => {
  const photo = Buffer.concat([await plainJpeg(), Buffer.from('appended payload')]);
  const { imageUrl } = await createUpload(driver, { propertyId, photo });

  const storedPhoto = await downloadImage(imageUrl);
  expect(storedPhoto.includes('appended payload')).toBe(false);
});

test.each([
  ['exactly 3 MB', () => createPaddedJpeg(THREE_MEGABYTES)],
  ['progressive', () => createSolidImage(900, 900).jpeg({ progressive: true }).toBuffer()],
  ['greyscale', () => createSolidImage(900, 900).toColourspace('b-w').jpeg().toBuffer()],
  ['CMYK', () => createSolidImage(900, 900).toColourspace('cmyk').jpeg().toBuffer()],
  ['one pixel high', () => plainJpeg(2400, 1)],
])('accepts a JPEG that is %s', async (_description, createPhoto) => {
  const { status } = await postUpload(driver, { propertyId, photo: await createPhoto() });
  expect(status).toBe(201);
});

test.each([
  ['a 600 px photo', 'photo_too_small', () => plainJpeg(600, 450)],
  ['a noisy 48-megapixel photo', 'too_large', () => createNoisyJpeg(8000, 6000)],
  ['a 48-megapixel photo under 3 MB', 'too_large', () => plainJpeg(8000, 6000)],
  ['a file one byte over 3 MB', 'too_large', () => createPaddedJpeg(THREE_MEGABYTES + 1)],
  ['a PNG screenshot', 'invalid_input', () => createSolidImage(1080, 2340).png().toBuffer()],
  ['an SVG', 'invalid_input', () => Buffer.from('<svg width="900" height="900"/>')],
  ['an empty file', 'invalid_input', () => Buffer.alloc(0)],
  ['a JPEG truncated in its header', 'invalid_input', () => createTruncatedJpeg(40)],
  ['a JPEG truncated in its pixel data', 'invalid_input', () => createTruncatedJpeg(200_000)],
])('rejects %s, labelled image/jpeg, as %s', async (_description, expectedCode, createPhoto) => {
  const filesBefore = await listMediaFiles(server);
  const { body } = await postUpload(driver, { propertyId, photo: await createPhoto() });

  expect(body.error.code).toBe(expectedCode);
  expect(await listMediaFiles(server)).toEqual(filesBefore);
});

test('rejects an oversized Content-Length without waiting for the body', async () => {
  await driver.http
    .post('/uploads')
    .set('Content-Type', 'multipart/form-data; boundary=x')
    .set('Content-Length', String(100 * THREE_MEGABYTES))
    .expect(413);
});

test('rejects a multipart body that ends early', async () => {
  await driver.http
    .post('/uploads')
    .set('Content-Type', 'multipart/form-data; boundary=x')
    .send('--x\r\nContent-Disposition: form-data; name="photo"; filename="map.jpg"\r\n\r\nabc')
    .expect(400);
});
