import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const BUNDLE_PATH = `${PROJECT_ROOT}server/dist/main.js`;

const LOG_TIMEOUT_MS = 45_000;

/** Settings that make a release server share `testServer`'s database and media directory. */
export function createReleaseSettings(testServer, overrides) {
  return {
    DATABASE_URL: testServer.databaseUrl,
    HASH_KEY: testServer.context.options.hashKey,
    MEDIA_DIR: testServer.context.media.root,
    // A test that sends mail overrides this with the URL of its own SMTP server.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Whichdoor <codes@example.com>',
    SUPPORT_EMAIL: 'support@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  };
}

/** Runs the built server with `settings` as its environment, until the current test ends. */
export function spawnReleaseServer(settings, commandLine = [process.execPath, BUNDLE_PATH]) {
  const [command, ...commandArguments] = commandLine;
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(command, commandArguments, {
    // This directory has no .env file.
    cwd: new URL('.', import.meta.url),
    env: { PATH: process.env.PATH, ...Object.fromEntries(postgresVariables), ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const closeEvent = once(child, 'close');

  async function waitForExit() {
    const [exitCode] = await closeEvent;
    return { exitCode, ...output };
  }

  function sendSignal(signal) {
    child.kill(signal);
  }

  function getLogEntry(message) {
    const completeLines = output.stdout.split('\n').slice(0, -1);
    const entry = completeLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === message);
    if (!entry) throw new Error(`The server did not log "${message}". stderr: ${output.stderr}`);
    return entry;
  }

  function waitForLogEntry(message) {
    return vi.waitFor(() => getLogEntry(message), { timeout: LOG_TIMEOUT_MS });
  }

  onTestFinished(async () => {
    sendSignal('SIGKILL');
    await waitForExit();
  });
  return { sendSignal, waitForExit, waitForLogEntry };
}

/** Like `spawnReleaseServer`, but resolves once the server is listening. */
export async function startReleaseServer(settings, commandLine) {
  const serverProcess = spawnReleaseServer(settings, commandLine);
  const { port } = await serverProcess.waitForLogEntry('Listening');
  const url = `http://127.0.0.1:${port}`;
  return {
    ...serverProcess,
    http: supertest(url),
    createClient: (token) => ({ http: supertest.agent(url).auth(token, { type: 'bearer' }) }),
  };
}
