import { afterAll, expect, test } from 'vitest';

import { createReleaseSettings, startReleaseServer } from './server-process';
import { queryRows } from '../server/inspection';
import { countStatuses, postUpload, runConcurrently } from '../server/requests';
import { startTestServer } from '../server/test-server';

const testServer = await startTestServer();
afterAll(testServer.stop);

/** Returns one user's clients for two server processes that share a database. */
async function connectToTwoServers() {
  const { token } = await testServer.addUser();
  const servers = await runConcurrently(2, () =>
    startReleaseServer(createReleaseSettings(testServer)),
  );
  return servers.map((server) => server.createClient(token));
}

test('two processes answer and log exactly 30 of 60 concurrent lookups', async () => {
  await testServer.addResident({ resId: 'K7P2QX' });
  const clients = await connectToTwoServers();

  const responses = await runConcurrently(60, (index) =>
    clients[index % 2].http.get('/resident/K7P2QX'),
  );

  expect(countStatuses(responses)).toEqual({ 200: 30, 429: 30 });
  expect(await queryRows(testServer, 'select from lookup_logs')).toHaveLength(30);
});

test('two processes accept exactly 10 of 20 concurrent uploads', async () => {
  const propertyId = await testServer.addProperty();
  const clients = await connectToTwoServers();

  const responses = await runConcurrently(20, (index) =>
    postUpload(clients[index % 2], { propertyId }),
  );

  expect(countStatuses(responses)).toEqual({ 201: 10, 429: 10 });
});
