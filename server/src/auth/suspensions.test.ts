import { runAccountCommand } from '@whichdoor/test/server/account-command';
import { createEmailAddress, signInByEmail } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { DAY } from '@whichdoor/test/support/clock';
import { latestCode } from '@whichdoor/test/support/codes';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { deleteExpiredData } from '../cleanup';

const SUSPENDED_RESPONSE = { status: 403, body: { error: { code: 'suspended' } } };

const server = await startTestServer();
afterAll(server.stop);

describe('a suspended account', () => {
  let driver;
  beforeEach(async () => {
    driver = await server.addUser();
    await runAccountCommand(server, 'suspend', driver.authSubject.toUpperCase());
  });

  test('is blocked in its existing session', async () => {
    expect(await driver.http.get('/properties')).toMatchObject(SUSPENDED_RESPONSE);
  });

  test('cannot sign in', async () => {
    expect(await signInByEmail(server, driver.authSubject)).toMatchObject(SUSPENDED_RESPONSE);
  });

  test('cannot be recreated, even a year after its deletion', async () => {
    await driver.http.delete('/account').expect(204);
    server.clock.advance(365 * DAY);
    await deleteExpiredData(server.context);

    expect(await signInByEmail(server, driver.authSubject)).toMatchObject(SUSPENDED_RESPONSE);
  });

  test('is restored by unsuspend', async () => {
    await runAccountCommand(server, 'unsuspend', driver.authSubject);
    await driver.http.get('/properties').expect(200);
  });
});

test('an address can be suspended before it has an account', async () => {
  const email = createEmailAddress();
  await runAccountCommand(server, 'suspend', email);

  expect(await signInByEmail(server, email)).toMatchObject(SUSPENDED_RESPONSE);
});

test('a phone number is suspended in every format', async () => {
  const phone = '+15125550142';
  await runAccountCommand(server, 'suspend', '(512) 555-0142');
  await server.http.post('/auth/code').send({ phone }).expect(204);

  const code = latestCode(server.inbox);
  const response = await server.http.post('/auth/sign-in').send({ phone, code });
  expect(response).toMatchObject(SUSPENDED_RESPONSE);
});
