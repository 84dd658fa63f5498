import { ApiError } from '@whichdoor/core/api/errors';
import { setAppState } from '@whichdoor/test/app/app-state';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { advanceTime, flushPromises, SECOND } from '@whichdoor/test/app/time';
import { HOUR, MINUTE } from '@whichdoor/test/support/clock';

import { UnreachableError } from '../api/failures';

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
});

const isOnline = () => phone.account.onlineStore.getState();
const countServerNotes = async () => (await server.driverApi.listNotes()).items.length;

async function returnToForeground() {
  setAppState('background');
  setAppState('active');
  await flushPromises();
}

test('queued work is sent within ten seconds of a recovery that the OS does not report', async () => {
  phone.network.setReachable(false);
  await phone.saveNote(property, 'North gate');
  await advanceTime(HOUR);

  phone.network.setReachable(true);
  await advanceTime(10 * SECOND);

  expect(await countServerNotes()).toBe(1);
});

test('queued work is sent at once after each of several short outages', async () => {
  for (const expectedCount of [1, 2, 3]) {
    phone.network.setConnected(false);
    await phone.saveNote(await server.addMappedProperty(), 'North gate');
    await phone.reconnect();
    expect(await countServerNotes()).toBe(expectedCount);
  }
});

test('queued work is sent on foreground without waiting for its back-off', async () => {
  const endFailures = phone.network.failRequests('putNote', new ApiError('unavailable', 'Down.'));
  await phone.saveNote(property, 'North gate');
  endFailures();

  await returnToForeground();

  expect(await countServerNotes()).toBe(1);
});

test('a response overrides an OS report of no connection', async () => {
  phone.network.setConnected(false);
  phone.network.setReachable(true);

  await advanceTime(10 * SECOND);

  expect(isOnline()).toBe(true);
});

test('an OS report of a connection does not end offline mode without a response', async () => {
  phone.network.setConnected(false);
  phone.network.failRequests('getConfig', new UnreachableError());

  await phone.reconnect();

  expect(isOnline()).toBe(false);
});

test('an upload that is always dropped backs off while other requests succeed', async () => {
  phone.network.interceptRequests('sendUpload', async () => {
    await new Promise((resolve) => setTimeout(resolve, SECOND));
    throw new UnreachableError();
  });

  await phone.submitUpload(property);
  await advanceTime(10 * MINUTE);

  expect(phone.network.countRequests('sendUpload')).toBeLessThan(15);
});

test('a foreground pulls at most once in five minutes', async () => {
  await advanceTime(4 * MINUTE);
  await returnToForeground();
  expect(phone.network.countRequests('listFavorites')).toBe(1);

  await advanceTime(MINUTE);
  await returnToForeground();
  expect(phone.network.countRequests('listFavorites')).toBe(2);
});
