import { setAppState } from '@whichdoor/test/app/app-state';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { advanceTime } from '@whichdoor/test/app/time';
import { MINUTE } from '@whichdoor/test/support/clock';

const EMPTY_STATE = { resId: '', result: { status: 'idle' } };

let phone;
let getState;

beforeEach(async () => {
  const server = createServer();
  server.addResident({ resId: 'K7P2QX' });
  phone = await createSignedInPhone(server);
  getState = phone.account.lookupStore.getState;
  getState().setResId('K7P2QX');
});

test('a profile expires after 30 minutes', async () => {
  await getState().submitLookup();

  await advanceTime(30 * MINUTE - 1);
  expect(getState().result.status).toBe('found');
  await advanceTime(1);
  expect(getState()).toMatchObject(EMPTY_STATE);
});

test('a profile expires while timers are suspended in the background', async () => {
  await getState().submitLookup();

  setAppState('background');
  jest.setSystemTime(Date.now() + 30 * MINUTE);
  setAppState('active');

  expect(getState()).toMatchObject(EMPTY_STATE);
});

test('a profile is discarded at sign-out', async () => {
  await getState().submitLookup();
  await phone.session.signOut(phone.account);

  expect(getState()).toMatchObject(EMPTY_STATE);
});

test('a late response is not shown under a different ResID', async () => {
  const releaseResponses = phone.network.delayResponses('lookUpResident');
  const lookup = getState().submitLookup();
  getState().setResId('AAAAAA');

  releaseResponses();
  await lookup;

  expect(getState().result).toEqual({ status: 'idle' });
});
