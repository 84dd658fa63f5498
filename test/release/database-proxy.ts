import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy that simulates outages of `databaseUrl`. Runs until the test ends. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set();
  let state = 'forwarding';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (state === 'forwarding') destination.write(chunk);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function refuseConnections() {
    state = 'refusing';
    for (const socket of sockets) socket.destroy();
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    if (state === 'refusing') {
      client.destroy();
      return;
    }
    const upstream = connect({ host, port, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    refuseConnections();
    proxy.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: proxyUrl.href,
    /** Closes open connections too, as a database restart does. */
    refuseConnections,
    /** Keeps connections open and discards their data, as a network partition does. */
    dropTraffic() {
      state = 'dropping';
    },
    resumeForwarding() {
      state = 'forwarding';
    },
  };
}
