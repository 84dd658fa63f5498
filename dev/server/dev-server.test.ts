import { paidPro } from '@whichdoor/server/entitlements/pro-policy';
import { createTestDatabase } from '@whichdoor/test/server/database';
import { createScratchFolder } from '@whichdoor/test/server/scratch-folder';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startDevServer } from './dev-server';

const PREVIEW_ORIGIN = 'http://127.0.0.1:8081';

async function startServer(config) {
  const database = await createTestDatabase();
  const mediaDirectory = await createScratchFolder();
  onTestFinished(() => Promise.all([database.drop(), mediaDirectory.remove()]));
  // Only the unique name is needed: `startDevServer` must create the database.
  await database.drop();

  const server = await startDevServer({
    databaseUrl: database.url,
    mediaDirectory: mediaDirectory.root,
    skipDemoData: true,
    ...config,
  });
  onTestFinished(server.stop);
  return supertest.agent(server.url);
}

async function signIn(client, email = 'new@example.com') {
  await client.post('/auth/code').send({ email }).expect(204);
  const inbox = await client.get('/dev/inbox').expect(200);
  const [code] = inbox.body.items[0].text.match(/\d{6}/);
  const session = await client.post('/auth/sign-in').send({ email, code }).expect(200);
  client.auth(session.body.token, { type: 'bearer' });
}

describe('configuration', () => {
  it('creates an empty catalogue when skipDemoData is set', async () => {
    const client = await startServer();
    await signIn(client);

    expect((await client.get('/properties')).body.items).toEqual([]);
  });

  it('gives a new account Pro by default', async () => {
    const client = await startServer();
    await signIn(client);

    expect((await client.get('/entitlement')).body).toEqual({ pro: true });
  });

  it('uses the given proPolicy', async () => {
    const client = await startServer({ proPolicy: paidPro });
    await signIn(client);

    expect((await client.get('/entitlement')).body).toEqual({ pro: false });
  });

  it('uses the given clock', async () => {
    const expectedTime = '2030-01-02T03:04:05.000Z';
    const client = await startServer({ clock: { now: () => new Date(expectedTime) } });

    expect((await client.get('/health')).get('Server-Time')).toBe(expectedTime);
  });
});

describe('GET /dev/inbox', () => {
  it('lists email and SMS, newest first', async () => {
    const client = await startServer();
    await client.post('/auth/code').send({ email: 'new@example.com' }).expect(204);
    await client.post('/auth/code').send({ phone: '+15125550100' }).expect(204);

    expect((await client.get('/dev/inbox')).body.items).toEqual([
      { to: '+15125550100', text: expect.stringMatching(/\d{6}/) },
      { to: 'new@example.com', text: expect.stringMatching(/\d{6}/) },
    ]);
  });

  it('is not served for a non-loopback Host header', async () => {
    const client = await startServer();
    await signIn(client);

    expect((await client.get('/dev/inbox').set('Host', 'example.com')).status).toBe(404);
  });
});

describe('CORS', () => {
  it('allows an authorized request from a loopback origin', async () => {
    const client = await startServer();

    const response = await client
      .options('/favorites')
      .set({ Origin: PREVIEW_ORIGIN, 'Access-Control-Request-Headers': 'authorization' });

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': PREVIEW_ORIGIN,
      'access-control-allow-headers': 'authorization',
    });
  });

  it("exposes the API's custom headers and Retry-After", async () => {
    const client = await startServer();

    const response = await client.get('/health').set('Origin', PREVIEW_ORIGIN);

    expect(response.get('Access-Control-Expose-Headers').split(',')).toEqual(
      expect.arrayContaining(['Server-Time', 'Lookups-Left', 'Next-Lookup-At', 'Retry-After']),
    );
  });

  it.each(['http://localhost.example.com', 'http://192.168.1.20:8081', 'null'])(
    'does not allow the origin %s',
    async (origin) => {
      const client = await startServer();

      const response = await client.get('/dev/inbox').set('Origin', origin);

      expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
    },
  );
});
