import { lookUpResident, signIn, signOut } from './support/actions';
import { GATE_CODE, NEW_USER_EMAIL, RES_IDS } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { findStoredValues, getMapResolution, PREVIEW_RESOLUTION } from './support/inspection';

/** Omits the unit number, whose digits can also occur in a random id or a timestamp. */
const PROFILE_VALUES = [
  RES_IDS.complete,
  'Maya',
  GATE_CODE,
  '5125550142',
  'Left stairs',
  'Oak Ridge',
];

let phone;

async function revealGateCode() {
  await phone.tapButton(/^Gate code/);
  await expect(phone.getText(GATE_CODE)).toBeVisible();
}

async function expectGateCodeToBeHidden() {
  await expect(phone.getText('Tap to reveal')).toBeVisible();
  expect(await phone.page.content()).not.toContain(GATE_CODE);
}

async function openResidentMap() {
  await phone.tapButton('Show on map');
  await expect(phone.getButton('Zoom in')).toBeVisible();
  await expect.poll(() => getMapResolution(phone)).toBeGreaterThan(PREVIEW_RESOLUTION);
}

test.beforeEach(async ({ addPhone }) => {
  phone = await addPhone();
  await phone.page.clock.install();
  await phone.launchApp('/resid');
  await lookUpResident(phone, RES_IDS.complete);
  await expect(phone.getHeading('Deliver to Maya')).toBeVisible();
});

test('the gate code can be revealed offline', async () => {
  await phone.network.goOffline();

  await phone.tapButton(/^Gate code/);

  await expect(phone.getText(GATE_CODE)).toBeVisible();
});

test('the gate code hides on a second tap', async () => {
  await revealGateCode();

  await phone.tapButton(/^Gate code/);

  await expectGateCodeToBeHidden();
});

test('the gate code hides on leaving the screen', async () => {
  await revealGateCode();

  await phone.tapTab('Settings');
  await phone.tapTab('ResID');

  await expectGateCodeToBeHidden();
});

test('the gate code hides when the app goes to the background', async () => {
  await revealGateCode();

  await phone.sendToBackground();

  await expectGateCodeToBeHidden();
});

test('the gate code of the next lookup starts hidden', async () => {
  await revealGateCode();

  await lookUpResident(phone, RES_IDS.noMap);

  await expect(phone.getHeading('Deliver to Priya')).toBeVisible();
  await expectGateCodeToBeHidden();
});

test('the profile is discarded after 30 minutes', async () => {
  await phone.page.clock.fastForward('25:00');
  await expect(phone.getHeading('Deliver to Maya')).toBeVisible();

  await phone.page.clock.fastForward('05:00');
  await expect(phone.getField('ResID')).toHaveValue('');
  expect(await phone.page.content()).not.toContain('Maya');
});

test('an open resident map closes when the profile expires', async () => {
  await openResidentMap();

  await phone.page.clock.fastForward('30:00');

  await expect(phone.getHeading('Got a ResID?')).toBeVisible();
});

test('the profile is discarded at sign-out', async ({ server }) => {
  await signOut(phone);
  await signIn(phone, server, NEW_USER_EMAIL);

  await phone.tapTab('ResID');

  await expect(phone.getField('ResID')).toHaveValue('');
  expect(await phone.page.content()).not.toContain('Maya');
});

test('no part of the profile is in localStorage or IndexedDB', async () => {
  await revealGateCode();
  await openResidentMap();

  // The email address is stored with the session, which shows that the search works.
  const storedValues = await findStoredValues(phone, [NEW_USER_EMAIL, ...PROFILE_VALUES]);
  expect(storedValues).toEqual([NEW_USER_EMAIL]);
});

test('no part of the profile is in the URL', async () => {
  await expect(phone.page).toHaveURL('/resid');

  await openResidentMap();

  await expect(phone.page).toHaveURL('/resident-map');
});

test('opening the resident map adds nothing to recents', async () => {
  await openResidentMap();

  await phone.tapButton('Close');
  await phone.tapTab('Settings');

  await expect(phone.getButton(/^Offline storage/)).toContainText('0 recents');
});
