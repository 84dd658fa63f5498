import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { deleteExpiredData } from '@whichdoor/server/cleanup';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { createReleaseSettings, startReleaseServer } from './server-process';
import { lockTable } from '../server/fault-injection';
import { listMediaFiles, queryRows, waitForBlockedQueries } from '../server/inspection';
import { createUpload, getJson, postUpload } from '../server/requests';
import { startTestServer } from '../server/test-server';
import { HOUR } from '../support/clock';

const testServer = await startTestServer();
afterAll(testServer.stop);

const settings = createReleaseSettings(testServer);
const propertyId = await testServer.addProperty();

let server;
beforeEach(async () => {
  server = await startReleaseServer(settings);
});

async function killServer() {
  server.sendSignal('SIGKILL');
  await server.waitForExit();
}

describe.each(['SIGTERM', 'SIGINT'])('on %s', (signal) => {
  test('an in-flight request completes before the process exits with code 0', async () => {
    const { token } = await testServer.addUser();
    const unlockTable = await lockTable(testServer, 'uploads');
    const inFlightUpload = postUpload(server.createClient(token), { propertyId });
    await waitForBlockedQueries(testServer, 1);

    server.sendSignal(signal);
    await server.waitForLogEntry('Stopping');
    // npm forwards the terminal's signal, so the process receives it twice.
    server.sendSignal(signal);
    await unlockTable();

    expect(await inFlightUpload).toMatchObject({ status: 201 });
    expect(await server.waitForExit()).toMatchObject({ exitCode: 0, stderr: '' });
  });
});

describe('SIGKILL between writing the files and the row of an upload', () => {
  let token;
  let uploadId;
  beforeEach(async () => {
    ({ token } = await testServer.addUser());
    uploadId = randomUUID();
    const unlockTable = await lockTable(testServer, 'uploads');
    const request = postUpload(server.createClient(token), { id: uploadId, propertyId });
    const requestOutcome = Promise.allSettled([request]);
    await waitForBlockedQueries(testServer, 1);
    await killServer();
    await requestOutcome;
    await unlockTable();
  });

  test('leaves files that the cleanup job deletes', async () => {
    async function listUnreferencedFiles() {
      const rows = await queryRows(testServer, 'select image_path from uploads');
      const directories = rows.map((row) => row.image_path);
      const filePaths = await listMediaFiles(testServer);
      return filePaths.filter((filePath) => !directories.includes(path.dirname(filePath)));
    }
    expect(await listUnreferencedFiles()).not.toEqual([]);

    testServer.clock.set(Date.now() + 2 * HOUR);
    await deleteExpiredData(testServer.context);

    expect(await listUnreferencedFiles()).toEqual([]);
  });

  test('allows a retry with the same id', async () => {
    const restartedServer = await startReleaseServer(settings);
    const driver = restartedServer.createClient(token);
    await createUpload(driver, { id: uploadId, propertyId });

    expect(await getJson(driver, '/uploads')).toMatchObject({ items: [{ id: uploadId }] });
  });
});

describe('SIGKILL during continuous writes', () => {
  /** Each performs one write, and returns a function that asserts that the write persisted. */
  const WRITE_OPERATIONS = [
    async (writer) => {
      const text = randomUUID();
      await writer.http
        .put(`/notes/${propertyId}`)
        .send({ text, updatedAt: new Date() })
        .expect(200);
      return async (reader) =>
        expect(await getJson(reader, `/notes/${propertyId}`)).toMatchObject({ text });
    },
    async (writer) => {
      await writer.http.put(`/favorites/${propertyId}`).expect(204);
      return async (reader) =>
        expect(await getJson(reader, '/favorites')).toMatchObject({ items: [{ id: propertyId }] });
    },
    async (writer) => {
      const survey = { propertyId, answers: [1, 2, 3, 4, 5, 5] };
      const { body } = await writer.http.post('/surveys').send(survey).expect(200);
      const { nextSurveyAt } = body;
      return async (reader) =>
        expect(await getJson(reader, `/properties/${propertyId}`)).toMatchObject({ nextSurveyAt });
    },
    async (writer) => {
      const { imageUrl } = await createUpload(writer, { propertyId });
      return (reader) => reader.http.get(imageUrl).expect(200);
    },
  ];

  /** Rejects when a request fails. */
  async function writeContinuously(acknowledgedWrites) {
    while (true) {
      const { token } = await testServer.addUser();
      for (const performWrite of WRITE_OPERATIONS) {
        const assertPersisted = await performWrite(server.createClient(token));
        acknowledgedWrites.push({ token, assertPersisted });
      }
    }
  }

  test('loses no acknowledged write', async () => {
    const acknowledgedWrites = [];
    const writers = Promise.allSettled(
      Array.from({ length: 8 }, () => writeContinuously(acknowledgedWrites)),
    );
    await vi.waitUntil(() => acknowledgedWrites.length >= 100, { timeout: 45_000 });
    await killServer();
    await writers;

    const restartedServer = await startReleaseServer(settings);
    for (const { token, assertPersisted } of acknowledgedWrites) {
      await assertPersisted(restartedServer.createClient(token));
    }
  });
});
