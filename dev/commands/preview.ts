import { assertExpoPortAvailable, runExpo } from './expo';
import { printMessage, printStartNotice, printSummary, reportFailure } from './output';
import { loadDevSettings, toDevServerConfig } from './settings';
import { startDevServer } from '../server/dev-server';

/** Metro compiles on the first request, during which a browser would show a blank page. */
async function prefetchBundles(previewUrl: string): Promise<void> {
  const page = await fetch(previewUrl, { headers: { Accept: 'text/html' } });
  const bundlePaths = (await page.text()).match(/(?<=<script src=")\/[^"]+/g) ?? [];
  for (const bundlePath of bundlePaths) {
    const bundle = await fetch(previewUrl + bundlePath);
    await bundle.arrayBuffer();
  }
}

async function main(): Promise<void> {
  const settings = loadDevSettings();
  await assertExpoPortAvailable(settings.PREVIEW_PORT);

  printStartNotice();
  const server = await startDevServer({ ...toDevServerConfig(settings), onMessage: printMessage });
  const previewUrl = `http://localhost:${settings.PREVIEW_PORT}`;
  console.log('Compiling the app. The first run can take a minute or two.');
  try {
    await runExpo({
      projectDirectory: new URL('..', import.meta.url),
      port: settings.PREVIEW_PORT,
      flags: ['--web', '--localhost'],
      environment: {
        EXPO_PUBLIC_API_URL: server.url,
        EXPO_OFFLINE: '1',
        // Skips the download of React Native DevTools.
        EXPO_UNSTABLE_HEADLESS: '1',
        // Headless mode enables this setting, which prints a warning at every start.
        EXPO_NO_WEB_SETUP: '0',
        BROWSER: 'none',
      },
      isInteractive: false,
      checkReadiness: () => prefetchBundles(previewUrl),
      onReady: () => printSummary({ 'Open in a browser': previewUrl, API: server.url }),
    });
  } finally {
    await server.stop();
  }
}

await main().catch(reportFailure);
