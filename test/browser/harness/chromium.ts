import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const DISABLED_FEATURES = [
  // Each browser context would otherwise spend a second of CPU time on an address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This switch replaces Playwright's, so its entries for input and background traffic are repeated.
  'PaintHolding',
  'DestroyProfileOnBrowserClose',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGS = [`--disable-features=${DISABLED_FEATURES.join(',')}`];

/** Returns the executable that CHROMIUM_PATH names, or else the first Chromium on PATH. */
export function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;

  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH is ${configuredPath}, which is not an executable file.`
      : 'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
  );
}
