import { requestEmailCode, saveNote, signIn } from './support/actions';
import { DRIVER_EMAIL, NEW_USER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { deleteAllSessions, fetchJson } from './support/server-setup';
import { latestCode, otherThan } from '../support/codes';

test('an invalid email address is explained and sends no code', async ({ openApp, server }) => {
  const phone = await openApp({ email: null, path: '/email' });

  await phone.fillField('Email', 'driver@');
  await phone.tapButton('Send code');

  await expect(phone.getText('Enter a valid email address.')).toBeVisible();
  expect(server.inbox).toEqual([]);
});

test('the right code works after a wrong one', async ({ openApp, server, consoleMonitor }) => {
  consoleMonitor.allowHttpStatus(401);
  const phone = await openApp({ email: null });
  await requestEmailCode(phone, DRIVER_EMAIL);

  await phone.fillField('Sign-in code', otherThan(latestCode(server.inbox)));
  await expect(phone.getText('That code is wrong or has expired.')).toBeVisible();

  await phone.page.keyboard.type(latestCode(server.inbox));
  await expect(phone.getHeading('Find a property')).toBeVisible();
});

test('a sign-in that fails on the network is retried without retyping', async ({
  openApp,
  server,
}) => {
  const phone = await openApp({ email: null });
  await requestEmailCode(phone, DRIVER_EMAIL);
  const restoreRequests = await phone.network.dropRequests(/^POST \/auth\/sign-in/);
  await phone.fillField('Sign-in code', latestCode(server.inbox));
  await expect(phone.getText(/^Can't reach Whichdoor/)).toBeVisible();

  restoreRequests();
  await phone.tapButton('Try again');

  await expect(phone.getHeading('Find a property')).toBeVisible();
});

test('the code is extracted from a pasted email', async ({ openApp, server }) => {
  const phone = await openApp({ email: null });
  await requestEmailCode(phone, DRIVER_EMAIL);

  await phone.writeClipboard(server.inbox[0].text);
  await phone.getField('Sign-in code').press('ControlOrMeta+V');

  await expect(phone.getHeading('Find a property')).toBeVisible();
});

test('a new code can be requested after the countdown', async ({ addPhone, server }) => {
  const phone = await addPhone({ email: null });
  await phone.page.clock.install();
  await phone.launchApp();
  await requestEmailCode(phone, DRIVER_EMAIL);
  await expect(phone.getButton(/^Send a new code in/)).toBeDisabled();

  await phone.page.clock.fastForward('00:30');
  await phone.tapButton('Send a new code');

  await expect.poll(() => server.inbox.length).toBe(2);
});

test('a phone number signs in with a code sent by SMS', async ({ openApp, server }) => {
  const phone = await openApp({ email: null });

  await phone.tapButton('Continue with phone');
  await phone.fillField('Phone number', '512 555 0199');
  await phone.tapButton('Send code');
  await expect.poll(() => server.inbox).toMatchObject([{ to: '+15125550199' }]);
  await phone.fillField('Sign-in code', latestCode(server.inbox));

  await phone.tapTab('Settings');
  await expect(phone.getText('(512) 555-0199')).toBeVisible();
});

test('a 401 returns to sign-in', async ({ openApp, server, consoleMonitor }) => {
  consoleMonitor.allowHttpStatus(401);
  const phone = await openApp();
  await expect(phone.getHeading('Newly mapped')).toBeVisible();
  await phone.network.waitForIdle();

  await deleteAllSessions(server);
  await phone.fillField('Search properties', 'oak');

  await expect(phone.getText(/^You were signed out/)).toBeVisible();
  await expect(phone.getButton('Continue with email')).toBeVisible();
});

test('a note queued before a 401 is sent after the next sign-in', async ({
  openApp,
  server,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(401);
  const phone = await openApp({ path: '/property/{juniper}' });
  await expect(phone.getHeading('Juniper Court')).toBeVisible();
  await phone.network.goOffline();
  await saveNote(phone, 'Use the east gate');
  await deleteAllSessions(server);
  await phone.network.goOnline();

  await signIn(phone, server, NEW_USER_EMAIL);

  await expect
    .poll(() => fetchJson(server, NEW_USER_EMAIL, '/notes'))
    .toMatchObject({ items: [{ text: 'Use the east gate' }] });
});

test('the coverage list can be opened before signing in', async ({ openApp }) => {
  const phone = await openApp({ email: null });

  await phone.getByRole('link', 'See which properties are covered').tap();

  await expect.poll(phone.getOpenedUrls).toEqual(['/api/coverage']);
});
