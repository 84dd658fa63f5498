import { listMediaFiles, queryRows } from '@whichdoor/test/server/inspection';
import { createEmailAddress, createUpload } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { DAY, HOUR, MINUTE } from '@whichdoor/test/support/clock';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { deleteExpiredData } from './cleanup';
import { markOrphaned } from './media/orphaned-directories';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function runCleanupAfter(durationMs) {
  server.clock.advance(durationMs);
  await deleteExpiredData(server.context);
}

test.each([
  ['sign_in_codes', 9 * MINUTE, 10 * MINUTE],
  ['entitlement_challenges', 9 * MINUTE, 10 * MINUTE],
  ['limit_uses', 59 * MINUTE, HOUR],
  ['request_counts', 0, HOUR],
  ['sessions', 89 * DAY, 91 * DAY],
])('rows of %s are deleted only once expired', async (tableName, validAgeMs, expiredAgeMs) => {
  const driver = await server.addUser();
  await driver.http.post('/entitlement/challenge').expect(200);
  await server.http.post('/auth/code').send({ email: createEmailAddress() }).expect(204);

  await runCleanupAfter(validAgeMs);
  expect(await queryRows(server, `select * from ${tableName}`)).not.toEqual([]);

  await runCleanupAfter(expiredAgeMs - validAgeMs);
  expect(await queryRows(server, `select * from ${tableName}`)).toEqual([]);
});

test('an orphaned directory is deleted only after an hour', async () => {
  await markOrphaned(server.db, ['uploads/orphan'], server.clock.now());
  await server.context.media.write('uploads/orphan/photo.jpg', Buffer.from('partial'));

  await runCleanupAfter(59 * MINUTE);
  expect(await listMediaFiles(server)).toHaveLength(1);

  await runCleanupAfter(2 * MINUTE);
  expect(await listMediaFiles(server)).toEqual([]);
});

test('the files of maps and uploads are kept', async () => {
  const propertyId = await server.addProperty();
  await server.addMap(propertyId);
  await createUpload(await server.addUser(), { propertyId });
  const filesBefore = await listMediaFiles(server);

  await runCleanupAfter(365 * DAY);
  expect(await listMediaFiles(server)).toEqual(filesBefore);
});
