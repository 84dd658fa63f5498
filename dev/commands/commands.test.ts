import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createTestDatabase } from '@whichdoor/test/server/database';
import { createScratchFolder } from '@whichdoor/test/server/scratch-folder';
import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const TSX_CLI_PATH = createRequire(import.meta.url).resolve('tsx/cli');
const START_TIMEOUT_MS = 180_000;

vi.setConfig({ testTimeout: START_TIMEOUT_MS });

const database = await createTestDatabase();
// The commands write .env and media/ to their working directory.
const workingDirectory = await createScratchFolder();
afterAll(() => Promise.all([database.drop(), workingDirectory.remove()]));

async function listenOnFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return listener;
}

async function findFreePort() {
  const listener = await listenOnFreePort();
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Returns the port of a listener that resets every connection. */
async function occupyPort() {
  const listener = await listenOnFreePort();
  listener.on('connection', (socket) => socket.resetAndDestroy());
  onTestFinished(() => listener.close());
  return listener.address().port;
}

function spawnScript(scriptPath, settings, args = []) {
  const child = spawn(
    process.execPath,
    [TSX_CLI_PATH, path.join(PROJECT_ROOT, scriptPath), ...args],
    {
      cwd: workingDirectory.root,
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        HASH_KEY: undefined,
        MEDIA_DIR: undefined,
        LAN_ADDRESS: '127.0.0.1',
        PORT: 0,
        ...settings,
      },
    },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  function interruptScript() {
    child.kill('SIGINT');
    return result;
  }
  onTestFinished(interruptScript);

  /** Resolves with the first capture group of `pattern` in stdout. */
  function waitForOutput(pattern) {
    return vi.waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`${scriptPath} exited: ${output.stderr}`);
      return output.stdout.match(pattern)?.[1];
    }, START_TIMEOUT_MS);
  }
  return { result, interruptScript, waitForOutput };
}

async function startApi() {
  const command = spawnScript('dev/commands/api.ts');
  const client = supertest(await command.waitForOutput(/API +(http\S+)/));
  return { ...command, client };
}

async function signIn({ client, waitForOutput }, email) {
  await client.post('/auth/code').send({ email }).expect(204);
  const code = await waitForOutput(new RegExp(`To ${email}: (\\d{6})`));
  return client.post('/auth/sign-in').send({ email, code });
}

describe('startup failures', () => {
  it.each(['api', 'preview', 'phone'])('%s reports an unreachable database', async (name) => {
    const { result } = spawnScript(`dev/commands/${name}.ts`, {
      DATABASE_URL: `postgres://127.0.0.1:${await occupyPort()}/whichdoor`,
      PREVIEW_PORT: await findFreePort(),
    });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^The PostgreSQL database that DATABASE_URL names .*\.\n$/),
    });
  });

  it.each([
    ['api', 'PORT'],
    ['preview', 'PREVIEW_PORT'],
    ['phone', 'PREVIEW_PORT'],
  ])('%s reports a busy %s', async (name, settingName) => {
    const { result } = spawnScript(`dev/commands/${name}.ts`, {
      [settingName]: await occupyPort(),
    });

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(`^The port that ${settingName} names .*already in use.*\n$`),
    });
  });
});

describe('dev:api', () => {
  it('prints a code that signs in a test login', async () => {
    const response = await signIn(await startApi(), 'moderator@example.com');

    expect(response.body.user.role).toBe('moderator');
  });

  it('exits with code 0 on SIGINT', async () => {
    const api = await startApi();

    expect(await api.interruptScript()).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it('generates HASH_KEY only once', async () => {
    await startApi();
    await startApi();

    const contents = await readFile(path.join(workingDirectory.root, '.env'), 'utf8');
    expect(contents.match(/^HASH_KEY=/gm)).toHaveLength(1);
  });

  it('enforces a suspension made by the admin command', async () => {
    const api = await startApi();
    await spawnScript('server/src/admin/main.ts', {}, ['suspend', 'blocked@example.com']).result;

    const response = await signIn(api, 'blocked@example.com');

    expect(response.body.error.code).toBe('suspended');
  });
});
