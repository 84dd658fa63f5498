import { listMediaFiles } from '@whichdoor/test/server/inspection';
import { plainJpeg, startTestServer } from '@whichdoor/test/server/test-server';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

const driver = await server.addUser();
const moderator = await server.addUser({ role: 'moderator' });

let propertyId;
beforeEach(async () => {
  propertyId = await server.addProperty();
});

test.each([
  ['thumb', 3000, 240],
  ['preview', 3000, 900],
  ['full', 3000, 2400],
  ['full', 850, 850],
])('the %s size of a %i px image is a %i px WebP', async (size, sourceWidth, expectedWidth) => {
  const map = await server.addMap(propertyId, { image: await plainJpeg(sourceWidth, 600) });

  const { body } = await driver.http.get(map.urls[size]).expect('Content-Type', 'image/webp');
  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: expectedWidth });
});

test('an image is immutable, and excluded from shared caches', async () => {
  const map = await server.addMap(propertyId);
  await driver.http
    .get(map.urls.full)
    .expect('Cache-Control', 'private, max-age=31536000, immutable');
});

test('a missing file is an uncached 404', async () => {
  const map = await server.addMap(propertyId);
  await server.context.media.remove(`maps/${map.id}`);

  const { body } = await driver.http.get(map.urls.full).expect('Cache-Control', 'no-store');
  expect(body.error.code).toBe('not_found');
});

test("a hidden property's image is served to moderators only", async () => {
  const map = await server.addMap(propertyId);
  await moderator.http.patch(`/properties/${propertyId}`).send({ status: 'hidden' }).expect(200);

  await driver.http.get(map.urls.full).expect(404);
  await moderator.http.get(map.urls.full).expect(200);
});

test('taking a map down deletes its files', async () => {
  const filesBefore = await listMediaFiles(server);
  const map = await server.addMap(propertyId);

  await moderator.http.delete(`/maps/${map.id}`).expect(204);
  expect(await listMediaFiles(server)).toEqual(filesBefore);
});
