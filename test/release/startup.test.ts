import { readdir } from 'node:fs/promises';

import pg from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { startDatabaseProxy } from './database-proxy';
import {
  BUNDLE_PATH,
  createReleaseSettings,
  PROJECT_ROOT,
  spawnReleaseServer,
  startReleaseServer,
} from './server-process';
import { createTestDatabase } from '../server/database';
import { runConcurrently } from '../server/requests';
import { startTestServer } from '../server/test-server';

const testServer = await startTestServer();
afterAll(testServer.stop);

describe('the server exits with code 1', () => {
  async function getStartupError(overrides) {
    const settings = createReleaseSettings(testServer, overrides);
    const { exitCode, stderr } = await spawnReleaseServer(settings).waitForExit();
    expect(exitCode).toBe(1);
    return stderr;
  }

  test('and names every missing setting', async () => {
    expect(await spawnReleaseServer({}).waitForExit()).toMatchObject({
      exitCode: 1,
      stderr: `Fix these settings, in the environment or in .env (see .env.example):
  DATABASE_URL is not set.
  HASH_KEY is not set.
  SMTP_URL is not set.
  MAIL_FROM is not set.
  SUPPORT_EMAIL is not set.
`,
    });
  });

  test('and one line when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(testServer.databaseUrl);
    proxy.refuseConnections();

    expect(await getStartupError({ DATABASE_URL: proxy.url })).toMatch(/^.*DATABASE_URL.*\n$/);
  });

  test('and one line when the port is in use', async () => {
    const { port } = new URL(testServer.url);
    expect(await getStartupError({ PORT: port })).toMatch(/^.*PORT.*already in use.*\n$/);
  });

  test('and one line when MEDIA_DIR is not a directory', async () => {
    expect(await getStartupError({ MEDIA_DIR: BUNDLE_PATH })).toMatch(/^.*MEDIA_DIR.*\n$/);
  });
});

test('npm start forwards SIGTERM to the server', async () => {
  const settings = createReleaseSettings(testServer);
  const commandLine = ['npm', 'start', '--prefix', PROJECT_ROOT, '--silent', '--offline'];
  const npm = await startReleaseServer(settings, commandLine);

  npm.sendSignal('SIGTERM');

  expect(await npm.waitForLogEntry('Stopping')).toMatchObject({ signal: 'SIGTERM' });
});

describe('on an empty database', () => {
  async function startServersOnEmptyDatabase(serverCount) {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const client = new pg.Client(database.url);
    await client.connect();
    onTestFinished(() => client.end());

    const settings = createReleaseSettings(testServer, { DATABASE_URL: database.url });
    await runConcurrently(serverCount, () => startReleaseServer(settings));
    return client;
  }

  test('servers that start together apply each migration once', async () => {
    const client = await startServersOnEmptyDatabase(3);

    const fileNames = await readdir(`${PROJECT_ROOT}server/migrations`);
    const { rowCount } = await client.query('select from drizzle.__drizzle_migrations');
    expect(rowCount).toBe(fileNames.filter((name) => name.endsWith('.sql')).length);
  });

  test('the server adds no demo data', async () => {
    const client = await startServersOnEmptyDatabase(1);

    const { rowCount } = await client.query(
      'select from users union all select from properties union all select from resident_profiles',
    );
    expect(rowCount).toBe(0);
  });
});
