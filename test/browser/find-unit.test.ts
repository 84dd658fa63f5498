import { getCard, lookUpResident, openSearchResult, waitForOfflineMaps } from './support/actions';
import { DRIVER_EMAIL, RES_IDS } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { getStableBox } from './support/geometry';
import { getMapImage, getMarkerOffset, getPropertyCards } from './support/inspection';
import { fetchProperty } from './support/server-setup';

const MARKED_UNIT_PATH = '/property/{oakRidge}/map?unit=1204';

async function fetchPin(server, propertyKey, building) {
  const { maps } = await fetchProperty(server, propertyKey);
  return maps[0].pins.find((pin) => pin.building === building);
}

async function expectRingAt(phone, point) {
  await expect.poll(() => getMarkerOffset(phone, point)).toBeLessThan(2);
  await expect(phone.getByTestId('unit-marker')).toBeInViewport({ ratio: 0.99 });
}

async function getWidth(locator) {
  return Math.round((await getStableBox(locator)).width);
}

test('a pasted address marks the building after one tap', async ({ openApp, server }) => {
  const phone = await openApp();
  await phone.writeClipboard('4200 Oak Ridge Dr Apt 1204, Austin, TX 78745');
  await phone.tapButton('Paste address');
  await expect(getPropertyCards(phone)).toHaveText([/Oak Ridge Apartments/]);

  await getCard(phone, 'Oak Ridge Apartments').tap();
  await expect(phone.getText(/1204: Building 12$/)).toBeInViewport();
  await expect(phone.getByTestId('map-pin')).toBeInViewport();

  await phone.tapButton('Show unit');
  await expectRingAt(phone, await fetchPin(server, 'oakRidge', '12'));
});

test('a close match never gets a marked unit', async ({ openApp }) => {
  const phone = await openApp();

  await openSearchResult(phone, '4300 Oak Ridge Dr Apt 1204', 'Oak Ridge Apartments');

  await expect(phone.getButton('Find a unit')).toBeVisible();
  await expect(phone.getByTestId('map-pin')).toHaveCount(0);
});

test('a ResID result marks the building', async ({ openApp, server }) => {
  const phone = await openApp({ path: '/resid' });

  await lookUpResident(phone, RES_IDS.complete);
  await expect(phone.getByTestId('map-pin')).toBeVisible();

  await phone.tapButton('Show on map');
  await expectRingAt(phone, await fetchPin(server, 'oakRidge', '12'));
});

test('a unit of a saved property is found offline', async ({ openApp, server }) => {
  const phone = await openApp({ email: DRIVER_EMAIL });
  await waitForOfflineMaps(phone);
  await phone.network.goOffline();
  await phone.launchApp('/favorites');

  await getCard(phone, 'Juniper Court').tap();
  await phone.tapButton('Find a unit');
  await expect(phone.getField('Unit or building')).toBeFocused();
  await phone.page.keyboard.type('#115');

  await expectRingAt(phone, await fetchPin(server, 'juniper', 'B'));
});

test('the ring keeps its size and position through zoom', async ({ openApp, server }) => {
  const pin = await fetchPin(server, 'oakRidge', '12');
  const phone = await openApp({ path: MARKED_UNIT_PATH });
  await expectRingAt(phone, pin);
  const mapWidth = await getWidth(getMapImage(phone));
  const ringWidth = await getWidth(phone.getByTestId('unit-marker'));

  await phone.touchscreen.pinchFingers({ x: 160, y: 300 }, 80, 240);

  expect(await getWidth(getMapImage(phone))).toBeGreaterThan(1.3 * mapWidth);
  expect(await getWidth(phone.getByTestId('unit-marker'))).toBe(ringWidth);
  await expectRingAt(phone, pin);
});

test('the ring keeps its size and position through rotation', async ({ openApp, server }) => {
  const pin = await fetchPin(server, 'oakRidge', '12');
  const phone = await openApp({ path: MARKED_UNIT_PATH });
  await expectRingAt(phone, pin);
  const ringWidth = await getWidth(phone.getByTestId('unit-marker'));

  await phone.tapButton('Rotate');

  await expectRingAt(phone, { x: 1 - pin.y, y: pin.x });
  expect(await getWidth(phone.getByTestId('unit-marker'))).toBe(ringWidth);
});

test('Next match moves the ring between several matches', async ({ openApp, server }) => {
  const phone = await openApp({ path: '/property/{twinCreeks}/map' });
  await phone.fillField('Unit or building', '204');
  await expectRingAt(phone, await fetchPin(server, 'twinCreeks', 'West 2'));
  await expect(phone.getByTestId('other-unit-marker')).toHaveCount(1);

  await phone.tapButton('Next match');

  await expectRingAt(phone, await fetchPin(server, 'twinCreeks', 'East 2'));
});

test('a map with only building numbers words the match as a guess', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{mill}/map' });

  await phone.fillField('Unit or building', '1204');

  await expect(phone.getText('Probably building 12')).toBeVisible();
});

test('an unknown unit removes the ring', async ({ openApp }) => {
  const phone = await openApp({ path: MARKED_UNIT_PATH });
  await expect(phone.getByTestId('unit-marker')).toBeVisible();

  await phone.fillField('Unit or building', '9999');

  await expect(phone.getText('No match for “9999”')).toBeVisible();
  await expect(phone.getByTestId('unit-marker')).toHaveCount(0);
});

test('a map without pins opens without a unit field', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{kingfisher}' });

  await phone.tapButton('Open map');

  await expect(phone.getButton('Zoom in')).toBeVisible();
  await expect(phone.getField('Unit or building')).toHaveCount(0);
});
