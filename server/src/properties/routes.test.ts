import { randomUUID } from 'node:crypto';

import { startTestServer } from '@whichdoor/test/server/test-server';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

test('a property comes with its maps, the current one first', async () => {
  const driver = await server.addUser();
  const id = await server.addProperty({ name: 'Oak Ridge Apartments' });
  const older = await server.addMap(id);
  const newer = await server.addMap(id);

  const { body } = await driver.http.get(`/properties/${id}`).expect(200);

  expect(body).toMatchObject({ name: 'Oak Ridge Apartments', thumbUrl: newer.urls.thumb });
  expect(body.maps).toMatchObject([
    { id: newer.id, isCurrent: true },
    { id: older.id, isCurrent: false },
  ]);
  const thumb = await driver.http.get(body.thumbUrl).expect('Cache-Control', /immutable/);
  expect(await sharp(thumb.body).metadata()).toMatchObject({ format: 'webp', width: 240 });
});

test('an unknown id is 404, a malformed one 400, and no token 401', async () => {
  const driver = await server.addUser();
  await driver.http.get(`/properties/${randomUUID()}`).expect(404);
  await driver.http.get('/properties/nope').expect(400);
  await server.http.get(`/properties/${randomUUID()}`).expect(401);
});
