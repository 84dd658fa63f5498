import { rejectInserts, rejectQueries } from '@whichdoor/test/server/fault-injection';
import { postUpload } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

const PRIVATE_TEXT = 'xylophone';
const POSITION = { lat: 30.123456, lng: -97.654321 };

const server = await startTestServer();
afterAll(server.stop);

const driver = await server.addUser();
const propertyId = await server.addProperty({ name: PRIVATE_TEXT });

beforeEach(() => {
  server.logLines.length = 0;
});

/** A request is logged after its response is sent. */
async function waitForLogEntries() {
  await vi.waitUntil(() => server.logLines.at(-1)?.includes('"msg":"Request"'));
  return server.logLines.map((line) => JSON.parse(line));
}

async function findLoggedPrivateValues() {
  const logOutput = JSON.stringify(await waitForLogEntries());
  const privateValues = [driver.token, PRIVATE_TEXT, POSITION.lat, POSITION.lng];
  return privateValues.filter((value) => logOutput.includes(value));
}

test('a request is logged as JSON with its route pattern', async () => {
  await driver.http.get(`/properties/${propertyId}`).expect(200);

  expect(await waitForLogEntries()).toMatchObject([
    { method: 'GET', route: '/properties/:id', status: 200, ms: expect.any(Number) },
  ]);
});

describe.each([
  {
    name: 'a search',
    sendRequest: () => driver.http.get('/properties').query({ q: PRIVATE_TEXT, ...POSITION }),
    injectFault: () => rejectQueries(server, 'search_entries'),
  },
  {
    name: 'a coverage search',
    sendRequest: () => server.http.get('/coverage').query({ q: PRIVATE_TEXT }),
    injectFault: () => rejectQueries(server, 'search_entries'),
  },
  {
    name: 'a note',
    sendRequest: () =>
      driver.http.put(`/notes/${propertyId}`).send({ text: PRIVATE_TEXT, updatedAt: new Date() }),
    injectFault: () => rejectInserts(server, 'notes'),
  },
  {
    name: 'an upload',
    sendRequest: () => postUpload(driver, { propertyId, comment: PRIVATE_TEXT, ...POSITION }),
    injectFault: () => rejectInserts(server, 'uploads'),
  },
])('$name logs no token, text or position', ({ sendRequest, injectFault }) => {
  test('when it succeeds', async () => {
    expect(await sendRequest()).toMatchObject({ ok: true });
    expect(await findLoggedPrivateValues()).toEqual([]);
  });

  test('when its query fails', async () => {
    await injectFault();

    expect(await sendRequest()).toMatchObject({ status: 500 });
    expect(await findLoggedPrivateValues()).toEqual([]);
  });
});

test('malformed JSON is not logged', async () => {
  await driver.http.put(`/notes/${propertyId}`).type('json').send(PRIVATE_TEXT).expect(400);
  expect(await findLoggedPrivateValues()).toEqual([]);
});

test('the path of an unknown route is not logged', async () => {
  await driver.http.get(`/${PRIVATE_TEXT}`).expect(404);
  expect(await findLoggedPrivateValues()).toEqual([]);
});
