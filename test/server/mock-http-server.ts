import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * A loopback HTTP server that records its requests. A path answers with what `setResponse` last
 * gave it, and never answers if it was given nothing.
 */
export async function startMockHttpServer() {
  const requests = [];
  const responsesByPath = new Map();

  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    if (!responsesByPath.has(request.url)) return;

    const { status, body } = responsesByPath.get(request.url);
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    setResponse(path, body, status = 200) {
      responsesByPath.set(path, { status, body });
    },
    reset() {
      requests.length = 0;
      responsesByPath.clear();
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
