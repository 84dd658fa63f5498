import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from './harness/chromium';
import { createDemoTemplate } from './harness/server-data';
import { exportWebApp } from './harness/web-export';

/** Builds what all tests share, and returns the teardown function. */
async function buildSharedResources() {
  // Workers are separate processes, which inherit the environment.
  process.env.CHROMIUM_PATH = findChromium();
  const template = await createDemoTemplate();
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'whichdoor-web-'));

  async function tearDownRun() {
    await template.deleteData();
    await rm(webDirectory, { recursive: true, force: true });
  }

  try {
    await exportWebApp(webDirectory);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  process.env.APP_SERVER_CONFIG = JSON.stringify({ webDirectory, template });
  return tearDownRun;
}

export default async function setUpRun() {
  try {
    return await buildSharedResources();
  } catch (error) {
    // Playwright would bury the message, such as a missing prerequisite, in a stack trace.
    console.error(error.message);
    process.exit(1);
  }
}
