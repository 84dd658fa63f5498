import { setAppState } from '@whichdoor/test/app/app-state';
import { performAction } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';

/** Search and Settings each call this through `useOnScreenActive`. */
let getPermission;

beforeEach(async () => {
  const phone = await createSignedInPhone(createServer());
  await renderApp(phone);
  getPermission = phone.services.locationProvider.getPermission.mockClear();
});

test("the callback runs once at a screen's first focus", async () => {
  await openRoute('/settings');
  expect(getPermission).toHaveBeenCalledTimes(1);
});

test('the callback runs when a screen regains focus', async () => {
  await openRoute('/resid');
  await openRoute('/');

  expect(getPermission).toHaveBeenCalledTimes(1);
});

test("only the focused screen's callback runs on a return to the foreground", async () => {
  await openRoute('/settings');
  getPermission.mockClear();

  await performAction(() => setAppState('background'));
  await performAction(() => setAppState('active'));

  expect(getPermission).toHaveBeenCalledTimes(1);
});
