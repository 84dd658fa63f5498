import { waitForStopSignal } from '@whichdoor/server/startup';

import { printMessage, printStartNotice, printSummary, reportFailure } from './output';
import { loadDevSettings, toDevServerConfig } from './settings';
import { startDevServer } from '../server/dev-server';

async function main(): Promise<void> {
  const settings = loadDevSettings();
  printStartNotice();
  const server = await startDevServer({ ...toDevServerConfig(settings), onMessage: printMessage });

  const stopSignal = waitForStopSignal();
  printSummary({ API: server.url, Inbox: `${server.url}/dev/inbox` });
  await stopSignal;
  await server.stop();
}

await main().catch(reportFailure);
