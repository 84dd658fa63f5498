import { networkInterfaces } from 'node:os';

import { assertExpoPortAvailable, runExpo } from './expo';
import { selectLanAddress } from './lan-address';
import { printMessage, printStartNotice, printSummary, reportFailure } from './output';
import { loadDevSettings, toDevServerConfig } from './settings';
import { startDevServer } from '../server/dev-server';
import { LOOPBACK_HOST } from '../server/loopback';

async function main(): Promise<void> {
  const settings = loadDevSettings();
  const host = settings.LAN_ADDRESS ?? selectLanAddress(networkInterfaces());
  const port = settings.PREVIEW_PORT;
  await assertExpoPortAvailable(port);

  printStartNotice();
  // `/dev/inbox` is not served on a LAN address, so sign-in codes appear only in this terminal.
  const server = await startDevServer({
    ...toDevServerConfig(settings),
    host,
    onMessage: printMessage,
  });
  try {
    await runExpo({
      projectDirectory: new URL('../../mobile', import.meta.url),
      port,
      flags: ['--lan'],
      environment: { EXPO_PUBLIC_API_URL: server.url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      isInteractive: true,
      checkReadiness: () => fetch(`http://${LOOPBACK_HOST}:${port}/status`),
      onReady: () =>
        printSummary({ 'Open on the phone': `exp://${host}:${port}`, API: server.url }),
    });
  } finally {
    await server.stop();
  }
}

await main().catch(reportFailure);
