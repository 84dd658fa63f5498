import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDemoTemplate } from './harness/server-data';
import { exportWebApp } from './harness/web-export';

/** Builds what all tests share, and returns the teardown function. */
export default async function setUpRun() {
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
  // Workers are separate processes, which inherit the environment.
  process.env.APP_SERVER_CONFIG = JSON.stringify({ webDirectory, template });
  return tearDownRun;
}
