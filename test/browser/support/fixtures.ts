import { test as baseTest, expect } from '@playwright/test';

import { createConsoleMonitor } from './console-monitor';
import { NEW_USER_EMAIL } from './demo-data';
import { createPhone } from './phone';
import { startAppServer } from '../harness/app-server';
import { buildStorageState, createSession, PHONE_OPTIONS } from '../harness/device';

export { expect };

export const test = baseTest.extend({
  /** Overrides for `startAppServer`. */
  serverConfig: [{}, { option: true }],

  /** Each test has its own server, database and media directory, with the demo data. */
  async server({ serverConfig }, provide) {
    const sharedConfig = JSON.parse(process.env.APP_SERVER_CONFIG);
    const server = await startAppServer({ ...sharedConfig, ...serverConfig });
    await provide(server);
    await server.stop();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  async consoleMonitor({}, provide) {
    const monitor = createConsoleMonitor();
    await provide(monitor);
    expect(monitor.getUnexpectedMessages(), 'Unexpected console output').toEqual([]);
  },

  /** Returns a phone on which the app is not yet running. With `email: null` it is signed out. */
  async addPhone({ browser, server, consoleMonitor }, provide) {
    const browserContexts = [];

    await provide(async (phoneOptions = {}) => {
      const { email = NEW_USER_EMAIL, hasPro, previewSettings, ...contextOptions } = phoneOptions;
      const session = email && (await createSession(server, email));
      const browserContext = await browser.newContext({
        ...PHONE_OPTIONS,
        baseURL: server.url,
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: buildStorageState(server, { session, hasPro, previewSettings }),
        ...contextOptions,
      });
      browserContexts.push(browserContext);
      consoleMonitor.watchContext(browserContext);
      return createPhone(browserContext, server, consoleMonitor);
    });

    for (const browserContext of browserContexts) {
      await browserContext.unrouteAll({ behavior: 'ignoreErrors' });
      await browserContext.close();
    }
  },

  /** Like `addPhone`, and launches the app at `path`. */
  async openApp({ addPhone }, provide) {
    await provide(async ({ path, ...phoneOptions } = {}) => {
      const phone = await addPhone(phoneOptions);
      await phone.launchApp(path);
      return phone;
    });
  },
});
