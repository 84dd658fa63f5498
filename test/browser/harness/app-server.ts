import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { TextMessage } from '@whichdoor/server/messaging/senders';
import express, { type RequestHandler } from 'express';

import { createServerData, HASH_KEY, type ServerTemplate } from './server-data';
import { API_PATH } from './web-export';
import { startDevServer, type DevServerConfig } from '../../../dev/server/dev-server';
import { LOOPBACK_HOST } from '../../../dev/server/loopback';

interface AppServerConfig extends Partial<DevServerConfig> {
  webDirectory: string;
  template?: ServerTemplate;
}

function createReverseProxy(port: number): RequestHandler {
  return (request, response) => {
    const { method, headers, url: path } = request;
    const upstream = sendRequest({ host: LOOPBACK_HOST, port, method, headers, path });
    upstream.on('response', (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  };
}

/**
 * Serves the output of `exportWebApp` and the real API on one loopback origin.
 * The API has its own copy of `template` (see `createDemoTemplate`), or no data without one.
 * Other properties are passed to `startDevServer`.
 */
export async function startAppServer({
  webDirectory,
  template,
  ...devServerConfig
}: AppServerConfig) {
  const { databaseUrl, mediaDirectory, deleteData } = await createServerData(template);
  const inbox: TextMessage[] = [];
  const apiServer = await startDevServer({
    databaseUrl,
    mediaDirectory,
    skipDemoData: true,
    onMessage: (message) => inbox.unshift(message),
    ...devServerConfig,
    options: { hashKey: HASH_KEY, ...devServerConfig.options },
  });

  const webServer = express()
    .use(API_PATH, createReverseProxy(apiServer.port))
    .use(express.static(webDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: webDirectory }))
    .listen(0, LOOPBACK_HOST);
  await once(webServer, 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(webServer.address() as AddressInfo).port}`,
    apiUrl: apiServer.url,
    context: apiServer.context,
    /** Sent emails and SMS messages, newest first. */
    inbox,
    async stop() {
      webServer.close();
      webServer.closeAllConnections();
      await apiServer.stop();
      await deleteData();
    },
  };
}
