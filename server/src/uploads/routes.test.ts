import { randomUUID } from 'node:crypto';

import { rejectInserts } from '@whichdoor/test/server/fault-injection';
import { listMediaFiles } from '@whichdoor/test/server/inspection';
import {
  countStatuses,
  createUpload,
  getJson,
  postUpload,
  runConcurrently,
} from '@whichdoor/test/server/requests';
import { plainJpeg, startTestServer } from '@whichdoor/test/server/test-server';
import { DAY } from '@whichdoor/test/support/clock';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

const FILES_PER_UPLOAD = 2;

const server = await startTestServer();
afterAll(server.stop);

const propertyId = await server.addProperty();
const moderator = await server.addUser({ role: 'moderator' });

let driver;
beforeEach(async () => {
  await server.context.media.remove('uploads');
  driver = await server.addUser();
});

function postUploads(uploadCount, overrides) {
  return runConcurrently(uploadCount, () => postUpload(driver, { propertyId, ...overrides }));
}

async function countStoredUploads() {
  const { items } = await getJson(driver, '/uploads');
  const filePaths = await listMediaFiles(server);
  return { inDatabase: items.length, onDisk: filePaths.length / FILES_PER_UPLOAD };
}

describe('the daily limit', () => {
  test('accepts exactly ten of twenty concurrent uploads', async () => {
    expect(countStatuses(await postUploads(20))).toEqual({ 201: 10, 429: 10 });
    expect(await countStoredUploads()).toEqual({ inDatabase: 10, onDisk: 10 });
  });

  test('releases each upload exactly 24 hours after it was made', async () => {
    await postUploads(1);
    server.clock.advance(DAY - 1);
    expect(countStatuses(await postUploads(10))).toEqual({ 201: 9, 429: 1 });

    server.clock.advance(1);
    expect(countStatuses(await postUploads(2))).toEqual({ 201: 1, 429: 1 });
  });

  test('is reported with its message and retry time', async () => {
    await postUploads(10);
    const { body } = await postUpload(driver, { propertyId });

    expect(body.error).toEqual({
      code: 'upload_limit',
      message: 'Daily upload limit reached.',
      retryAt: new Date(server.clock.now().getTime() + DAY).toISOString(),
    });
  });

  test('does not count invalid photos', async () => {
    await postUploads(10, { photo: await plainJpeg(600, 450) });
    expect(countStatuses(await postUploads(1))).toEqual({ 201: 1 });
  });

  test('outlasts deleting and recreating the account', async () => {
    await postUploads(10);
    await driver.http.delete('/account').expect(204);

    driver = await server.addUser({ email: driver.authSubject });
    expect(countStatuses(await postUploads(1))).toEqual({ 429: 1 });
  });
});

test('concurrent retries with one id all succeed and store one upload', async () => {
  expect(countStatuses(await postUploads(5, { id: randomUUID() }))).toEqual({ 201: 5 });
  expect(await countStoredUploads()).toEqual({ inDatabase: 1, onDisk: 1 });
});

describe('a failure between writing the files and the row', () => {
  test('leaves neither', async () => {
    await rejectInserts(server, 'uploads');

    expect(countStatuses(await postUploads(1))).toEqual({ 500: 1 });
    expect(await countStoredUploads()).toEqual({ inDatabase: 0, onDisk: 0 });
  });

  test('does not count against the daily limit', async () => {
    const allowInserts = await rejectInserts(server, 'uploads');
    await postUploads(1);
    await allowInserts();

    expect(countStatuses(await postUploads(10))).toEqual({ 201: 10 });
  });
});

test('a failure writing the second file leaves no file and no row', async () => {
  const { media } = server.context;
  const writeFile = media.write;
  vi.spyOn(media, 'write')
    .mockImplementationOnce(writeFile)
    .mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));

  expect(countStatuses(await postUploads(1))).toEqual({ 500: 1 });
  expect(await countStoredUploads()).toEqual({ inDatabase: 0, onDisk: 0 });
});

describe.each(['pending', 'rejected'])('the images of a %s upload', (status) => {
  let imageUrls;
  beforeEach(async () => {
    const { id, imageUrl, thumbUrl } = await createUpload(driver, { propertyId });
    imageUrls = [imageUrl, thumbUrl];
    if (status === 'rejected') {
      await moderator.http.post(`/uploads/${id}/reject`).send({ reason: 'Blurry' }).expect(200);
    }
  });

  test('are served to the uploader, uncached', async () => {
    for (const url of imageUrls) {
      await driver.http.get(url).expect(200).expect('Cache-Control', 'no-store');
    }
  });

  test('are served to a moderator', async () => {
    for (const url of imageUrls) await moderator.http.get(url).expect(200);
  });

  test('are not found for another user', async () => {
    const otherDriver = await server.addUser();
    for (const url of imageUrls) await otherDriver.http.get(url).expect(404);
  });
});
