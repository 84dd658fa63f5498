import { LOOKUPS_PER_HOUR } from '@whichdoor/core/limits';

import { getCard, lookUpResident } from './support/actions';
import { NEW_USER_EMAIL, RES_IDS } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { formatRetryTime } from './support/format';
import { getMapImage, getMapResolution } from './support/inspection';
import { consumeLookups, countLookups, hideProperty } from './support/server-setup';

let phone;

test.beforeEach(async ({ openApp }) => {
  phone = await openApp({ path: '/resid' });
});

test('pasted spaces and dashes are dropped, and letters capitalized', async () => {
  await phone.fillField('ResID', ' k7p-2 qx ');

  await expect(phone.getField('ResID')).toHaveValue('K7P2QX');
});

test('a lookup is sent on submit only', async ({ server }) => {
  await phone.getField('ResID').pressSequentially('k7p2qx');
  await phone.network.waitForIdle();
  expect(await countLookups(server)).toBe(0);

  await phone.getField('ResID').press('Enter');
  await expect(phone.getHeading('Deliver to Maya')).toBeVisible();
  expect(await countLookups(server)).toBe(1);
});

test('a malformed ID is explained and spends no lookup', async ({ server }) => {
  await lookUpResident(phone, 'K7P');
  await expect(phone.getText('A ResID has 6 to 10 letters and digits.')).toBeVisible();

  await lookUpResident(phone, 'K7P2Q!');
  await expect(phone.getText('A ResID has only letters and digits.')).toBeVisible();

  expect(await countLookups(server)).toBe(0);
});

test('a complete profile shows every field and the map', async () => {
  await lookUpResident(phone, RES_IDS.complete);

  await expect(phone.getByRole('group')).toHaveText(['Building12', 'Unit1204', 'Floor2']);
  await expect(phone.getText("Left stairs. Please don't knock.")).toBeVisible();
  await expect(phone.getText('4200 Oak Ridge Dr, Austin, TX 78745')).toBeVisible();
  await expect.poll(() => getMapResolution(phone)).toBeGreaterThan(0);
});

test('absent fields are omitted, but floor 0 is shown', async () => {
  await lookUpResident(phone, RES_IDS.groundFloor);

  await expect(phone.getByRole('group')).toHaveText(['Unit115', 'Floor0']);
  await expect(phone.getText(/Gate code|Delivery notes/)).toHaveCount(0);
});

test('the formatted phone number opens the dialer', async () => {
  await lookUpResident(phone, RES_IDS.complete);

  await phone.tapButton('Call (512) 555-0142');

  await expect.poll(phone.getOpenedUrls).toEqual(['tel:+15125550142']);
});

test('Navigate uses the coordinates of the linked property', async () => {
  await lookUpResident(phone, RES_IDS.complete);

  await phone.tapButton('Navigate');

  await expect.poll(phone.getOpenedUrls).toEqual([expect.stringContaining('=30.207,-97.796')]);
});

test('without a linked property, Navigate uses the address', async () => {
  await lookUpResident(phone, RES_IDS.noProperty);

  await phone.tapButton('Navigate');

  const expectedAddress = encodeURIComponent('2608 Tinsmith Alley, Austin, TX 78704');
  await expect.poll(phone.getOpenedUrls).toEqual([expect.stringContaining(expectedAddress)]);
});

test('with a hidden property, the address is shown without a map', async ({ server }) => {
  await hideProperty(server, 'oakRidge');

  await lookUpResident(phone, RES_IDS.complete);

  await expect(phone.getText('4200 Oak Ridge Dr, Austin, TX 78745')).toBeVisible();
  await expect(phone.getButton('Navigate')).toBeVisible();
  await expect(getMapImage(phone)).toHaveCount(0);
});

test('a property without a map offers Upload', async () => {
  await lookUpResident(phone, RES_IDS.noMap);

  await phone.getText('Upload a map').tap();

  await expect(phone.getButton(/^Cedar Bend Flats.*Tap to change/)).toBeVisible();
});

test('the result links to Detail', async () => {
  await lookUpResident(phone, RES_IDS.complete);

  await getCard(phone, 'Oak Ridge Apartments').tap();

  await expect(phone.getHeading('Oak Ridge Apartments')).toBeVisible();
});

test('returning from the map keeps the result and spends no lookup', async ({ server }) => {
  await lookUpResident(phone, RES_IDS.complete);

  await phone.tapButton('Show on map');
  await phone.tapButton('Close');

  await expect(phone.getHeading('Deliver to Maya')).toBeVisible();
  expect(await countLookups(server)).toBe(1);
});

test('returning from the dialer keeps the result and spends no lookup', async ({ server }) => {
  await lookUpResident(phone, RES_IDS.complete);

  await phone.tapButton(/^Call/);
  await phone.sendToBackground();
  await phone.bringToForeground();
  await phone.network.waitForIdle();

  await expect(phone.getHeading('Deliver to Maya')).toBeVisible();
  expect(await countLookups(server)).toBe(1);
});

test('offline, a lookup asks for a connection and keeps the ID', async () => {
  await expect(phone.getField('ResID')).toBeVisible();
  await phone.network.goOffline();

  await lookUpResident(phone, RES_IDS.complete);

  await expect(phone.getText(/A ResID lookup needs a connection/)).toBeVisible();
  await expect(phone.getField('ResID')).toHaveValue(RES_IDS.complete);
});

test('the warning starts when five lookups are left', async ({ server }) => {
  await consumeLookups(server, NEW_USER_EMAIL, LOOKUPS_PER_HOUR - 7);

  await lookUpResident(phone, RES_IDS.complete);
  await expect(phone.getHeading('Deliver to Maya')).toBeVisible();
  await expect(phone.getText(/left this hour/)).toHaveCount(0);

  await lookUpResident(phone, RES_IDS.groundFloor);
  await expect(phone.getText('5 lookups left this hour')).toBeVisible();
});

test('at the limit, the time of the next lookup is shown', async ({ server, consoleMonitor }) => {
  consoleMonitor.allowHttpStatus(429);
  await consumeLookups(server, NEW_USER_EMAIL, LOOKUPS_PER_HOUR);

  const [response] = await Promise.all([
    phone.page.waitForResponse(/\/resident\//),
    lookUpResident(phone, RES_IDS.complete),
  ]);

  const { error } = await response.json();
  const expectedTime = formatRetryTime(error.retryAt, { timeStyle: 'short' });
  await expect(phone.getText(/^Lookup limit reached/)).toContainText(expectedTime);
});
