import { createPhone, createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { advanceTime } from '@whichdoor/test/app/time';
import { HOUR, MINUTE } from '@whichdoor/test/support/clock';

let server;

beforeEach(() => {
  server = createServer();
});

const getProStatus = (phone) => phone.localData.profile.get().hasPro;

test('Pro survives a restart while the API is unreachable', async () => {
  const phone = await createSignedInPhone(server);

  phone.network.setReachable(false);
  await phone.restartApp();
  await advanceTime(HOUR);

  expect(getProStatus(phone)).toBe(true);
});

test('Pro survives a store outage', async () => {
  const phone = await createSignedInPhone(server);

  phone.services.entitlements.isProActive = () => Promise.reject(new Error('store unavailable'));
  await phone.restartApp();

  expect(getProStatus(phone)).toBe(true);
});

test('Pro ends when the entitlement check returns false', async () => {
  const phone = await createSignedInPhone(server);

  phone.services.entitlements.isProActive = async () => false;
  await phone.restartApp();

  expect(getProStatus(phone)).toBe(false);
});

test('a failed first entitlement check is retried', async () => {
  const phone = createPhone(server);
  const endFailures = phone.network.failRequests('getEntitlement', new Error('store unavailable'));
  await phone.signIn();
  expect(getProStatus(phone)).toBeNull();

  endFailures();
  await advanceTime(MINUTE);

  expect(getProStatus(phone)).toBe(true);
});

test('an account without Pro does not sync', async () => {
  const phone = await createSignedInPhone(server, 'free@example.com');
  expect(phone.network.countRequests('listFavorites')).toBe(0);
});
