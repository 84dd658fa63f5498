import { test as baseTest, expect } from '@playwright/test';

import { createConsoleMonitor } from './console-monitor';
import { NEW_USER_EMAIL } from './demo-data';
import { createPhone } from './phone';
import { startAppServer } from '../harness/app-server';
import { buildStorageState, createSession, PHONE_OPTIONS } from '../harness/device';

export { expect };

/** Runs in the page. It is faster than the `storageState` option, which opens an extra page. */
function seedLocalStorage({ origin, localStorage: entries }) {
  if (location.origin !== origin || localStorage.length > 0) return;
  for (const { name, value } of entries) localStorage.setItem(name, value);
}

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
        ...contextOptions,
      });
      browserContexts.push(browserContext);
      const { origins } = buildStorageState(server, { session, hasPro, previewSettings });
      await browserContext.addInitScript(seedLocalStorage, origins[0]);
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
