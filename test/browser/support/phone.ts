import { createNetwork } from './network';
import { resolvePath } from './server-setup';
import { createTouchscreen } from './touchscreen';

/** Excludes the content of inactive screens, which stays in the DOM. */
const ACTIVE_CONTENT_SELECTOR = ':visible:not([aria-hidden="true"] *)';
const LONG_TIMER_MS = 2000;

/** Runs in the page. The preview opens the dialer, maps app and browser with `window.open`. */
function recordOpenedUrls() {
  window.openedUrls = [];
  window.open = (url) => void window.openedUrls.push(url);
}

/** Runs in the page. */
function disableTimersFrom(minDelayMs) {
  const startTimer = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs >= minDelayMs ? 0 : startTimer(callback, delayMs, ...args);
}

/** Runs in the page. react-native-web derives AppState from the document's visibility. */
function setVisibilityState(value) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Runs in the page. A pending event is delivered, and its result rendered, within these frames. */
async function waitForFrames() {
  for (let frameCount = 0; frameCount < 3; frameCount++) await new Promise(requestAnimationFrame);
}

/** The page object of one simulated phone. */
export async function createPhone(browserContext, server, consoleMonitor) {
  const page = await browserContext.newPage();
  await page.addInitScript(recordOpenedUrls);

  const activeContent = page.locator(ACTIVE_CONTENT_SELECTOR);
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });

  return {
    page,
    network: createNetwork(browserContext, consoleMonitor),
    touchscreen: createTouchscreen(await browserContext.newCDPSession(page)),

    // A string must equal the whole name or text. A RegExp may match a part of it.
    getByRole,
    getButton: (name) => getByRole('button', name),
    getHeading: (name) => getByRole('heading', name),
    getField: (label) => getByRole('textbox', label),
    getText: (text) => page.getByText(text, { exact: true }).and(activeContent),
    getByTestId: (testId) => page.getByTestId(testId).and(activeContent),

    tapButton: (name) => getByRole('button', name).tap(),
    tapSheetButton: (name) => getByRole('dialog').getByRole('button', { name, exact: true }).tap(),
    tapTab: (name) => getByRole('tab', name).tap(),
    fillField: (label, text) => getByRole('textbox', label).fill(text),

    /** A cold start, which retains only storage. See `resolvePath` for the format of `path`. */
    launchApp: async (path = '/') => page.goto(await resolvePath(server, path)),
    sendToBackground: () => page.evaluate(setVisibilityState, 'hidden'),
    bringToForeground: () => page.evaluate(setVisibilityState, 'visible'),

    waitForRender: () => page.evaluate(waitForFrames),
    getOpenedUrls: () => page.evaluate(() => window.openedUrls),
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    writeClipboard: (text) => page.evaluate((value) => navigator.clipboard.writeText(value), text),

    /** From now on toasts stay visible and held requests never time out, however slow the test. */
    async disableLongTimers() {
      await page.addInitScript(disableTimersFrom, LONG_TIMER_MS);
      await page.evaluate(disableTimersFrom, LONG_TIMER_MS);
    },
  };
}
