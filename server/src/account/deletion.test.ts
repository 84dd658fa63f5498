import { runAccountCommand } from '@whichdoor/test/server/account-command';
import { lockTable } from '@whichdoor/test/server/fault-injection';
import {
  listMediaFiles,
  queryRows,
  waitForBlockedQueries,
} from '@whichdoor/test/server/inspection';
import { countStatuses, createUpload, getJson, postUpload } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { HOUR } from '@whichdoor/test/support/clock';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { deleteExpiredData } from '../cleanup';

const ALL_FIVES = [5, 5, 5, 5, 5, 5];

const server = await startTestServer();
afterAll(server.stop);

const moderator = await server.addUser({ role: 'moderator' });

let driver;
let propertyId;
beforeEach(async () => {
  driver = await server.addUser();
  propertyId = await server.addProperty();
});

async function deleteAccount(user) {
  await user.http.delete('/account').expect(204);
}

function sendEveryWrite(user) {
  return Promise.all([
    user.http.put(`/favorites/${propertyId}`),
    user.http.put(`/notes/${propertyId}`).send({ text: 'Gate', updatedAt: server.clock.now() }),
    user.http.post('/surveys').send({ propertyId, answers: ALL_FIVES }),
    user.http.get('/resident/K7P2QX'),
    user.http.post('/entitlement/challenge'),
    postUpload(user, { propertyId }),
  ]);
}

async function listTablesReferencingUsers() {
  const rows = await queryRows(
    server,
    "select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
  );
  return rows.map((row) => row.name);
}

test("no table contains the user's id or address afterwards", async () => {
  const user = await server.addUser({ role: 'moderator' });
  await sendEveryWrite(user);
  const upload = await createUpload(user, { propertyId });
  await user.http.post(`/uploads/${upload.id}/approve`).send({ propertyId }).expect(200);
  await runAccountCommand(server, 'suspend', user.authSubject);
  // Fails when a new table references users and the setup above does not write to it.
  expect(await server.findTablesContaining(user.id)).toEqual(
    expect.arrayContaining(await listTablesReferencingUsers()),
  );

  await deleteAccount(user);

  expect(await server.findTablesContaining(user.id)).toEqual([]);
  expect(await server.findTablesContaining(user.authSubject)).toEqual([]);
});

test('sessions on other devices end', async () => {
  const otherDevice = await server.addUser({ email: driver.authSubject });
  await deleteAccount(driver);

  await otherDevice.http.get('/account').expect(401);
});

test('rated properties are rescored', async () => {
  for (let index = 0; index < 3; index++) await server.addSurvey(propertyId);
  const { body } = await driver.http.post('/surveys').send({ propertyId, answers: ALL_FIVES });
  expect(body).toMatchObject({ score: 63, surveyCount: 4 });

  await deleteAccount(driver);

  const property = await getJson(moderator, `/properties/${propertyId}`);
  expect(property).toMatchObject({ score: 50, surveyCount: 3 });
});

test('the files of pending and rejected uploads are deleted', async () => {
  const filesBefore = await listMediaFiles(server);
  await createUpload(driver, { propertyId });
  const { id } = await createUpload(driver, { propertyId });
  await moderator.http.post(`/uploads/${id}/reject`).send({ reason: 'Blurry' }).expect(200);

  await deleteAccount(driver);

  expect(await listMediaFiles(server)).toEqual(filesBefore);
});

test('a file that cannot be deleted is left to the cleanup job', async () => {
  const filesBefore = await listMediaFiles(server);
  await createUpload(driver, { propertyId });
  vi.spyOn(server.context.media, 'remove').mockRejectedValueOnce(new Error('EBUSY'));

  await deleteAccount(driver);
  server.clock.advance(2 * HOUR);
  await deleteExpiredData(server.context);

  expect(await listMediaFiles(server)).toEqual(filesBefore);
});

describe('a published map', () => {
  let upload;
  beforeEach(async () => {
    upload = await createUpload(driver, { propertyId });
    await moderator.http.post(`/uploads/${upload.id}/approve`).send({ propertyId }).expect(200);
    await deleteAccount(driver);
  });

  test('is still served', async () => {
    const { currentMap } = await getJson(moderator, `/properties/${propertyId}`);
    await moderator.http.get(currentMap.urls.full).expect(200);
  });

  test('no longer references its upload', async () => {
    expect(await server.findTablesContaining(upload.id)).toEqual([]);
  });
});

test('writes that arrive during the deletion are rejected with 401', async () => {
  const unlockTable = await lockTable(server, 'purchase_seats');
  const deletion = deleteAccount(driver);
  await waitForBlockedQueries(server, 1);
  const writes = sendEveryWrite(driver);
  await waitForBlockedQueries(server, 6);

  await unlockTable();
  await deletion;

  expect(countStatuses(await writes)).toEqual({ 401: 6 });
});
