import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { millisecondsInMinute } from 'date-fns/constants';

import { createApp } from './app';
import { deleteExpiredData } from './cleanup';
import type { ServerContext } from './context';
import { serializeError } from './logging';

const HTTP_TIMEOUTS = {
  headersTimeout: 20_000,
  /** A 3 MB upload over a weak mobile connection takes minutes. */
  requestTimeout: 10 * millisecondsInMinute,
  /** Exceeds the usual 60 s proxy idle timeout, so the proxy closes an idle connection first. */
  keepAliveTimeout: 65_000,
};
const SOCKET_IDLE_TIMEOUT_MS = 90_000;
const CLEANUP_INTERVAL_MS = 10 * millisecondsInMinute;
const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 100;

export interface RunningServer {
  port: number;
  /** Waits for in-flight requests, then closes the database pool. */
  stop(): Promise<void>;
}

async function drainConnections(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now, not those that become idle later.
  const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(deadlineTimer);
}

async function runCleanup(context: ServerContext): Promise<void> {
  try {
    await deleteExpiredData(context);
  } catch (error) {
    context.logger.warn({ error: serializeError(error) }, 'Cleanup failed');
  }
}

/** Listens on `address` and runs the periodic cleanup job until `stop` is called. */
export async function serveApp(
  context: ServerContext,
  address: { port: number; host?: string },
  app: RequestListener = createApp(context),
): Promise<RunningServer> {
  const server = createServer(HTTP_TIMEOUTS, app);
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(address), 'listening');

  let latestCleanup = runCleanup(context);
  const cleanupTimer = setInterval(() => {
    latestCleanup = runCleanup(context);
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(cleanupTimer);
      await Promise.all([drainConnections(server), latestCleanup]);
      await context.db.$client.end();
    },
  };
}
