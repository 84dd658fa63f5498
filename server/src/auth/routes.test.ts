import { randomUUID } from 'node:crypto';

import { startTestServer } from '@whichdoor/test/server/test-server';
import { DAY, HOUR, MINUTE } from '@whichdoor/test/support/clock';
import { latestCode, otherThan } from '@whichdoor/test/support/codes';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

const server = await startTestServer({ options: { trustedProxies: 1 } });
afterAll(server.stop);

let email;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

const askForCode = (address = { email }) => server.http.post('/auth/code').send(address);
const signIn = (code, address = { email }) =>
  server.http.post('/auth/sign-in').send({ ...address, code });

async function receiveCode(address) {
  await askForCode(address).expect(204);
  return latestCode(server.inbox);
}

describe('codes', () => {
  test('letter case and stray spaces name the same account', async () => {
    const first = await signIn(await receiveCode()).expect(200);
    const code = await receiveCode({ email: ` ${email.toUpperCase().replace('@', ' @')} ` });
    const second = await signIn(code).expect(200);

    expect(server.inbox[0].to).toBe(email);
    expect(second.body.user).toEqual(first.body.user);
  });

  test('a code sent five times at once signs in once', async () => {
    const code = await receiveCode();
    const replies = await Promise.all(Array.from({ length: 5 }, () => signIn(code)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  test('a code lasts ten minutes', async () => {
    const fresh = await receiveCode();
    server.clock.advance(10 * MINUTE - 1);
    await signIn(fresh).expect(200);

    const stale = await receiveCode();
    server.clock.advance(10 * MINUTE);
    await signIn(stale).expect(401);
  });

  test('a code works only for its own address', async () => {
    await signIn(await receiveCode(), { email: 'other@example.com' }).expect(401);
  });

  test('twenty guesses at once get five tries, and a resend does not reset them', async () => {
    const wrong = otherThan(await receiveCode());
    const replies = await Promise.all(Array.from({ length: 20 }, () => signIn(wrong)));
    expect(replies.filter((reply) => reply.body.error.code === 'wrong_code')).toHaveLength(5);

    await signIn(await receiveCode())
      .expect(429)
      .expect('Retry-After', '900');
    server.clock.advance(15 * MINUTE);
    await signIn(await receiveCode()).expect(200);
  });

  test('patient guessing stops at twenty a day', async () => {
    for (let guess = 0; guess < 20; guess++) {
      server.clock.advance(HOUR);
      await signIn('000000').expect(401);
    }
    await signIn(await receiveCode()).expect(429);
  });

  test('a newcomer can mistype and sign in ten times running', async () => {
    for (let round = 0; round < 10; round++) {
      const code = await receiveCode();
      await signIn(otherThan(code)).expect(401);
      await signIn(code).expect(200);
    }
  });

  test('an address gets twenty codes an hour', async () => {
    for (let sent = 0; sent < 20; sent++) await receiveCode();
    await askForCode().expect(429).expect('Retry-After', '3600');
  });

  test('a network gets a thousand codes an hour, and an IPv6 /64 is one network', async () => {
    const askFrom = (ip, driver) =>
      askForCode({ email: `driver${driver}@example.com` }).set('X-Forwarded-For', ip);
    for (let driver = 0; driver < 200; driver++) {
      const ask = () => askFrom(`2001:db8::${driver}`, driver).expect(204);
      await Promise.all(Array.from({ length: 5 }, ask));
    }
    await askFrom('2001:db8::ffff', 200).expect(429);
    await askFrom('2001:db8:0:1::1', 200).expect(204);
  });

  test('neither code, token nor IP address is stored or logged', async () => {
    await askForCode().set('X-Forwarded-For', '192.0.2.77').expect(204);
    const code = latestCode(server.inbox);
    expect(await server.findTablesContaining(email)).toEqual([]);
    expect(await server.findTablesContaining(`"${code}"`)).toEqual([]);

    const { token } = (await signIn(code).expect(200)).body;
    expect(await server.findTablesContaining(email)).toEqual(['users']);
    for (const secret of [token, '192.0.2.77']) {
      expect(await server.findTablesContaining(secret)).toEqual([]);
      expect(server.logLines.join()).not.toContain(secret);
    }
  });

  test('a mail failure is a 503 that can be retried', async () => {
    vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('Mailbox full'));
    await askForCode().expect(503);
    await signIn(await receiveCode()).expect(200);
  });
});

describe('phones', () => {
  test('a number is one account however it is typed', async () => {
    const code = await receiveCode({ phone: '(512) 555-0142' });
    const { body } = await signIn(code, { phone: '+1 512.555.0142' }).expect(200);
    expect([server.inbox[0].to, body.user.authSubject]).toEqual(['+15125550142', '+15125550142']);
  });

  test.each([
    ['Canada', '+1 416 555 0142', 204],
    ['Jamaica, which shares +1', '+1 876 555 0142', 400],
    ['Britain', '+44 20 7946 0958', 400],
  ])('a number in %s', async (_country, phone, status) => {
    await askForCode({ phone }).expect(status);
  });

  test('without a gateway, phones are neither offered nor taken', async () => {
    const { http, stop } = await startTestServer({ sms: undefined });
    onTestFinished(stop);
    expect((await http.get('/config')).body.signInMethods).toEqual(['email']);
    await http.post('/auth/code').send({ phone: '512 555 0142' }).expect(400);
  });
});

describe('sessions', () => {
  test('one in use lasts, and one left for 90 days ends', async () => {
    const [regular, absent] = [await server.addUser(), await server.addUser()];
    for (let month = 0; month < 3; month++) {
      server.clock.advance(30 * DAY);
      await regular.http.get('/account').expect(200);
    }
    await absent.http.get('/account').expect(401);
  });

  test("signing out leaves the same driver's other phone signed in", async () => {
    const [phone, tablet] = [await server.addUser({ email }), await server.addUser({ email })];
    await phone.http.post('/auth/sign-out').expect(204);
    await phone.http.get('/account').expect(401);
    await tablet.http.get('/account').expect(200);
  });
});
