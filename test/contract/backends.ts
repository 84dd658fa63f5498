import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect } from 'vitest';

import { connectOverHttp } from '@/lib/api/http-client';

import { sendMultipart } from '../server/multipart';
import { plainJpeg, startTestServer } from '../server/test-server';
import { createStandIn } from '../stand-in/stand-in';

async function startRealServer() {
  const server = await startTestServer();
  return {
    ...server,
    connect: connectOverHttp({ baseUrl: server.url, sendMultipart }),
    async photo(width, height) {
      const jpeg = await plainJpeg(width, height);
      return { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
    },
  };
}

function startStandIn() {
  return {
    ...createStandIn({ describePhoto: JSON.parse }),
    photo: (width = 1200, height = 900) => ({
      uri: JSON.stringify({ width, height, bytes: 9000 }),
    }),
    stop() {},
  };
}

const BACKENDS = { 'the server': startRealServer, 'the stand-in': startStandIn };

/**
 * Runs a suite against each implementation of the API. Each test's context holds the `backend`,
 * the clients of a new `driver`, a `colleague` and a `moderator`, and a new `propertyId`.
 */
export function describeBackends(defineTests) {
  describe.each(Object.keys(BACKENDS))('%s', (name) => {
    let backend;
    beforeAll(async () => {
      backend = await BACKENDS[name]();
      backend.newClient = async (user) => backend.connect((await backend.addUser(user)).token);
    });
    afterAll(() => backend.stop());

    beforeEach(async (context) => {
      context.backend = backend;
      context.email = `${randomUUID()}@example.com`;
      context.driver = await backend.newClient({ email: context.email });
      context.colleague = await backend.newClient();
      context.moderator = await backend.newClient({ role: 'moderator' });
      context.propertyId = await backend.addProperty();
    });

    defineTests();
  });
}

export function expectRefusal(request, code, details = {}) {
  return expect(request).rejects.toMatchObject({ name: 'ApiError', code, ...details });
}

/** Every item of a paged list. */
export async function readAll(list) {
  const items = [];
  let cursor;
  do {
    const page = await list(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export async function readIds(list) {
  const items = await readAll(list);
  return items.map((item) => item.id);
}
