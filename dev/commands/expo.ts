import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { rethrowForResource, waitForStopSignal } from '@whichdoor/server/startup';

import { LOOPBACK_HOST } from '../server/loopback';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;

interface ExpoConfig {
  projectDirectory: URL;
  port: number;
  flags: string[];
  environment: Record<string, string>;
  /** Attaches Expo to the terminal, which its QR code and keyboard commands require. */
  isInteractive: boolean;
  /** Polled until it resolves. Must reject while Expo does not respond. */
  checkReadiness(): Promise<unknown>;
  onReady(): void;
}

/** On a busy port Expo would prompt for another one, or exit with code 0. */
export async function assertExpoPortAvailable(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(rethrowForResource('The port that PREVIEW_PORT names'));
  await once(server.close(), 'close');
}

/** Returns false if `expo` exits before it is ready. */
async function waitUntilReady(expo: ChildProcess, config: ExpoConfig): Promise<boolean> {
  while (expo.exitCode === null && expo.signalCode === null) {
    try {
      await config.checkReadiness();
      return true;
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return false;
}

/** Runs `expo start` until it exits or this process receives a stop signal. */
export async function runExpo(config: ExpoConfig): Promise<void> {
  const args = [EXPO_CLI_PATH, 'start', '--port', String(config.port), ...config.flags];
  const expo = spawn(process.execPath, args, {
    cwd: config.projectDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...config.environment },
    stdio: config.isInteractive ? 'inherit' : ['ignore', 'pipe', 'inherit'],
  });
  expo.stdout?.pipe(process.stdout);
  const exit = once(expo, 'exit');
  void waitForStopSignal().then(() => expo.kill('SIGINT'));

  if (await waitUntilReady(expo, config)) config.onReady();

  const [exitCode, signal] = await exit;
  if (exitCode !== 0 && signal !== 'SIGINT') {
    throw new Error(`Expo exited with ${signal ?? `code ${exitCode}`}.`);
  }
}
