import { lockTable, rejectInserts } from '@whichdoor/test/server/fault-injection';
import {
  listMediaFiles,
  queryRows,
  waitForBlockedQueries,
} from '@whichdoor/test/server/inspection';
import {
  countStatuses,
  createUpload,
  getJson,
  runConcurrently,
} from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { propertyDetails } from '@whichdoor/test/support/properties';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const FILES_PER_MAP = 3;

const server = await startTestServer();
afterAll(server.stop);

const moderator = await server.addUser({ role: 'moderator' });
const otherModerator = await server.addUser({ role: 'moderator' });

let driver;
let propertyId;
let upload;
beforeEach(async () => {
  driver = await server.addUser();
  propertyId = await server.addProperty();
  upload = await createUpload(driver, { propertyId });
});

function approveUpload(user, { id }, approval = { propertyId }) {
  return user.http.post(`/uploads/${id}/approve`).send(approval);
}

function rejectUpload(user, { id }) {
  return user.http.post(`/uploads/${id}/reject`).send({ reason: 'Blurry' });
}

async function getMaps() {
  const { maps } = await getJson(driver, `/properties/${propertyId}`);
  return maps;
}

describe('two moderators at once', () => {
  /** Blocks the last statement of each request until all of their transactions are open. */
  async function sendOverlappingRequests(requests) {
    const unlockTable = await lockTable(server, 'decisions');
    const responses = Promise.all(requests);
    await waitForBlockedQueries(server, requests.length);
    await unlockTable();
    return responses;
  }

  test('approving one upload publish one map', async () => {
    const filesBefore = await listMediaFiles(server);
    const responses = await sendOverlappingRequests([
      approveUpload(moderator, upload),
      approveUpload(otherModerator, upload),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
    expect(await getMaps()).toHaveLength(1);
    expect(await listMediaFiles(server)).toHaveLength(filesBefore.length + FILES_PER_MAP);
  });

  test('approving and rejecting one upload apply one decision', async () => {
    const [approval, rejection] = await sendOverlappingRequests([
      approveUpload(moderator, upload),
      rejectUpload(otherModerator, upload),
    ]);

    expect(countStatuses([approval, rejection])).toEqual({ 200: 1, 409: 1 });
    expect(await getMaps()).toHaveLength(approval.ok ? 1 : 0);
  });

  test('creating the same property create it once', async () => {
    const otherUpload = await createUpload(driver, { propertyId });
    const approval = { newProperty: propertyDetails() };
    const responses = await sendOverlappingRequests([
      approveUpload(moderator, upload, approval),
      approveUpload(otherModerator, otherUpload, approval),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 1 });
  });
});

describe('a property has one current map', () => {
  test('after concurrent approvals', async () => {
    const uploads = await runConcurrently(5, () => createUpload(driver, { propertyId }));
    await Promise.all(uploads.map((pending) => approveUpload(moderator, pending).expect(200)));

    const maps = await getMaps();
    expect(maps.map((map) => map.isCurrent)).toEqual([true, false, false, false, false]);
  });

  test('by a database constraint', async () => {
    await runConcurrently(2, () => server.addMap(propertyId));

    const update = queryRows(server, 'update property_maps set is_current = true');
    await expect(update).rejects.toMatchObject({ constraint: 'property_maps_one_current' });
  });
});

describe('an approval whose last statement fails', () => {
  test('leaves the upload pending', async () => {
    await rejectInserts(server, 'decisions');
    await approveUpload(moderator, upload).expect(500);

    expect(await getJson(driver, `/uploads/${upload.id}`)).toMatchObject({ status: 'pending' });
  });

  test('leaves the previous map current', async () => {
    const previousMap = await server.addMap(propertyId);
    await rejectInserts(server, 'decisions');
    await approveUpload(moderator, upload).expect(500);

    expect(await getMaps()).toEqual([previousMap]);
  });

  test('creates no property', async () => {
    const newProperty = propertyDetails({ name: 'Rollback Villas' });
    await rejectInserts(server, 'decisions');
    await approveUpload(moderator, upload, { newProperty }).expect(500);

    expect(await server.findTablesContaining('Rollback Villas')).toEqual([]);
  });

  test('leaves no files', async () => {
    const filesBefore = await listMediaFiles(server);
    await rejectInserts(server, 'decisions');
    await approveUpload(moderator, upload).expect(500);

    expect(await listMediaFiles(server)).toEqual(filesBefore);
  });
});

test('a property created by an approval is searchable immediately', async () => {
  const newProperty = propertyDetails({ name: 'Marigold Terrace' });
  const { body } = await approveUpload(moderator, upload, { newProperty }).expect(200);

  const { items } = await getJson(driver, '/properties?q=marigold');
  expect(items).toMatchObject([{ id: body.propertyId, hasMap: true }]);
});

test('deciding uploads on one page of the queue does not shift the next page', async () => {
  await runConcurrently(35, async () => createUpload(await server.addUser(), { propertyId }));
  const firstPage = await getJson(moderator, '/uploads/pending');
  const secondPagePath = `/uploads/pending?cursor=${firstPage.nextCursor}`;
  const { items: expectedItems } = await getJson(moderator, secondPagePath);

  await Promise.all(firstPage.items.map((item) => rejectUpload(moderator, item).expect(200)));

  expect(await getJson(moderator, secondPagePath)).toMatchObject({ items: expectedItems });
});
