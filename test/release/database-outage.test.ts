import { afterAll, beforeEach, expect, test } from 'vitest';

import { startDatabaseProxy } from './database-proxy';
import { createReleaseSettings, startReleaseServer } from './server-process';
import { lockTable } from '../server/fault-injection';
import { queryRows, waitForBlockedQueries } from '../server/inspection';
import { countStatuses, runConcurrently } from '../server/requests';
import { startTestServer } from '../server/test-server';

const POOL_SIZE = 10;

const testServer = await startTestServer();
afterAll(testServer.stop);

const notePath = `/notes/${await testServer.addProperty()}`;

let proxy;
let server;
let driver;
beforeEach(async () => {
  proxy = await startDatabaseProxy(testServer.databaseUrl);
  server = await startReleaseServer(createReleaseSettings(testServer, { DATABASE_URL: proxy.url }));
  const { token } = await testServer.addUser();
  driver = server.createClient(token);
});

async function putNote() {
  return driver.http.put(notePath).send({ text: 'Side gate', updatedAt: new Date() });
}

test('requests give 503 while the database refuses connections', async () => {
  proxy.refuseConnections();

  await server.http.get('/health').expect(503);
  await driver.http.get('/account').expect(503);
  await server.http.get('/coverage').expect(503).expect('Content-Type', /html/);
});

test('the server recovers when every pooled connection is closed mid-transaction', async () => {
  const unlockTable = await lockTable(testServer, 'notes');
  const interruptedWrites = runConcurrently(POOL_SIZE, putNote);
  await waitForBlockedQueries(testServer, POOL_SIZE);

  proxy.refuseConnections();
  expect(countStatuses(await interruptedWrites)).toEqual({ 503: POOL_SIZE });

  await unlockTable();
  proxy.resumeForwarding();
  expect(countStatuses(await runConcurrently(POOL_SIZE, putNote))).toEqual({ 200: POOL_SIZE });
});

test("the server recovers from PostgreSQL's shutdown error", async () => {
  const unlockTable = await lockTable(testServer, 'notes');
  const interruptedWrite = putNote();
  await waitForBlockedQueries(testServer, 1);

  await queryRows(
    testServer,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
  expect(await interruptedWrite).toMatchObject({ status: 503 });

  await unlockTable();
  expect(await putNote()).toMatchObject({ status: 200 });
});

test('a transaction that times out in a network partition is never committed', async () => {
  const unlockTable = await lockTable(testServer, 'notes');
  const interruptedWrite = putNote();
  await waitForBlockedQueries(testServer, 1);

  proxy.dropTraffic();
  await unlockTable();
  expect(await interruptedWrite).toMatchObject({ status: 503 });

  proxy.resumeForwarding();
  const reads = await runConcurrently(POOL_SIZE, () => driver.http.get(notePath));
  expect(countStatuses(reads)).toEqual({ 404: POOL_SIZE });
});
