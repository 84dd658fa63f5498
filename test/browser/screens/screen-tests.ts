import { ACCOUNT_STATES } from './states/account';
import { MODERATION_STATES } from './states/moderation';
import { PROPERTY_STATES } from './states/property';
import { RESID_STATES } from './states/resid';
import { SAVED_DATA_STATES } from './states/saved-data';
import { SEARCH_STATES } from './states/search';
import { UPLOAD_STATES } from './states/uploads';
import { expect, test } from '../support/fixtures';

/**
 * Every screen in every state. Each entry has:
 * - `name`, and `expectedText` or `getLocator(phone)`, which identifies the state on screen;
 * - optionally `path` or `getUrl(server)`, `serverConfig`, `phoneOptions` (for `addPhone`),
 *   and the hooks `beforeLaunch` and `afterLaunch`, which receive `(phone, fixtures)`.
 */
const SCREEN_STATES = [
  ...ACCOUNT_STATES,
  ...SEARCH_STATES,
  ...PROPERTY_STATES,
  ...SAVED_DATA_STATES,
  ...RESID_STATES,
  ...UPLOAD_STATES,
  ...MODERATION_STATES,
];

export async function setColorScheme(phone, colorScheme) {
  await phone.page.emulateMedia({ colorScheme });
  await phone.waitForRender();
}

async function openScreenState(state, fixtures, viewport) {
  const phone = await fixtures.addPhone({
    viewport,
    reducedMotion: 'reduce',
    ...state.phoneOptions,
  });
  await phone.disableLongTimers();
  await state.beforeLaunch?.(phone, fixtures);
  await phone.launchApp(state.getUrl?.(fixtures.server) ?? state.path);
  await state.afterLaunch?.(phone, fixtures);

  const locator = (state.getLocator?.(phone) ?? phone.getText(state.expectedText)).first();
  await expect(locator).toBeVisible();
  await phone.network.waitForIdle();
  await locator.scrollIntoViewIfNeeded();
  return phone;
}

/** Declares one test per state, which calls `inspectScreen(phone, stateName)`. */
export function declareScreenTests(viewport, inspectScreen) {
  for (const state of SCREEN_STATES) {
    test.describe(() => {
      test.use({ serverConfig: state.serverConfig });

      test(state.name, async ({ server, addPhone, consoleMonitor }) => {
        const phone = await openScreenState(state, { server, addPhone, consoleMonitor }, viewport);
        await inspectScreen(phone, state.name);
      });
    });
  }
}
