import sharp from 'sharp';

import { pickPhoto, submitPhoto } from './support/actions';
import { NEW_USER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { createApiUser } from './support/server-setup';
import {
  createExifPortraitJpeg,
  createNoisyJpeg,
  createSolidImage,
  getPixelBrightness,
} from '../server/photos';
import { getJson } from '../server/requests';
import { plainJpeg } from '../server/test-server';

let phone;

/** Waits for the server to accept the upload, which it does only for a JPEG within the limits. */
async function fetchAcceptedPhoto(server) {
  await expect(phone.getText('Pending review')).toBeVisible();
  const user = await createApiUser(server, NEW_USER_EMAIL);
  const { items } = await getJson(user, '/uploads');
  const response = await user.http.get(items[0].imageUrl).expect(200);
  return response.body;
}

test.beforeEach(async ({ openApp }) => {
  phone = await openApp({ path: '/property/{cedarBend}' });
  await phone.tapButton('Upload a map');
});

test('a portrait photo rotated by EXIF arrives upright', async ({ server }) => {
  await submitPhoto(phone, await createExifPortraitJpeg());

  const photo = await fetchAcceptedPhoto(server);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 900, height: 1200 });
  expect(await getPixelBrightness(photo, { left: 800, top: 100 })).toBeLessThan(20);
  expect(await getPixelBrightness(photo, { left: 100, top: 1100 })).toBeGreaterThan(235);
});

test('a PNG screenshot is converted without being enlarged', async ({ server }) => {
  await submitPhoto(phone, await createSolidImage(750, 1334).png().toBuffer(), { format: 'png' });

  const photo = await fetchAcceptedPhoto(server);
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 750, height: 1334 });
});

test('a noisy 48-megapixel photo is reduced to the limits', async ({ server }) => {
  await submitPhoto(phone, await createNoisyJpeg(8000, 6000));

  const photo = await fetchAcceptedPhoto(server);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 2400, height: 1800 });
});

test('Rotate photo turns the image that is sent', async ({ server }) => {
  await pickPhoto(phone, await plainJpeg(1200, 900));

  await phone.tapButton('Rotate photo');
  await expect(phone.getByRole('img', 'Your photo').last()).toHaveJSProperty('naturalWidth', 900);
  await phone.tapButton('Submit');

  const photo = await fetchAcceptedPhoto(server);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 900, height: 1200 });
});

test('a file that is not an image is explained', async () => {
  await pickPhoto(phone, Buffer.from('not an image'));

  await expect(phone.getText(/^That file isn't a photo/)).toBeInViewport();
});
