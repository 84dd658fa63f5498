import { openSearchResult, waitForOfflineMaps } from './support/actions';
import { DRIVER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { getMapResolution, getPropertyCards, PREVIEW_RESOLUTION } from './support/inspection';
import { ALL_REQUESTS } from './support/network';

const OFFLINE_BANNER = "You're offline. Searching saved and recent properties only.";

let phone;

/** Runs in the page. Returns the number of entries that it truncated. */
function truncateStoredProperties() {
  const keys = Object.keys(localStorage).filter((key) => key.includes('/properties/'));
  for (const key of keys) localStorage.setItem(key, localStorage.getItem(key).slice(0, 40));
  return keys.length;
}

test.beforeEach(async ({ openApp }) => {
  phone = await openApp({ email: DRIVER_EMAIL });
  await waitForOfflineMaps(phone);
  await phone.tapTab('Search');
});

test('after a cold start offline, search finds a misspelled favorite', async () => {
  await phone.network.goOffline();
  await phone.launchApp();

  await phone.fillField('Search properties', 'junipr ct');

  await expect(getPropertyCards(phone)).toHaveText([/Juniper Court/]);
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
});

test('a recently opened property keeps its full-size map offline', async () => {
  await openSearchResult(phone, 'redbud', 'Redbud Crossing');
  await expect.poll(() => getMapResolution(phone)).toBeGreaterThan(PREVIEW_RESOLUTION);

  await phone.network.goOffline();
  await phone.launchApp();
  await openSearchResult(phone, 'redbud', 'Redbud Crossing');

  await expect.poll(() => getMapResolution(phone)).toBeGreaterThan(PREVIEW_RESOLUTION);
});

test('offline search does not claim that an unsaved property has no map', async () => {
  await phone.network.goOffline();

  await phone.fillField('Search properties', 'redbud');

  await expect(phone.getHeading('Not saved on this phone')).toBeVisible();
  await expect(phone.getText('No map yet. Upload one')).toHaveCount(0);
});

test('saved matches are shown while the request is pending', async () => {
  await phone.disableLongTimers();
  await phone.network.holdRequests(ALL_REQUESTS);

  await phone.fillField('Search properties', 'heron');

  await expect(getPropertyCards(phone)).toHaveText([/Heron Point/]);
  await expect(phone.getText(OFFLINE_BANNER)).toHaveCount(0);
});

test('a cold start against a hanging server switches to offline mode', async () => {
  await phone.network.holdRequests(ALL_REQUESTS);

  await phone.launchApp();

  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
  await expect(phone.getHeading('Saved on this phone')).toBeVisible();
});

test('the search completes by itself when the network returns', async () => {
  await phone.network.goOffline();
  await phone.fillField('Search properties', 'redbud');
  await expect(phone.getHeading('Not saved on this phone')).toBeVisible();

  await phone.network.goOnline();

  await expect(getPropertyCards(phone)).toHaveText([/Redbud Crossing/]);
  await expect(phone.getText(OFFLINE_BANNER)).toHaveCount(0);
});

test('the search completes by itself when an unreachable server returns', async () => {
  const restoreRequests = await phone.network.dropRequests(ALL_REQUESTS);
  await phone.fillField('Search properties', 'redbud');
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();

  restoreRequests();

  await expect(getPropertyCards(phone)).toHaveText([/Redbud Crossing/]);
  await expect(phone.getText(OFFLINE_BANNER)).toHaveCount(0);
});

test('corrupt stored properties are downloaded again', async () => {
  expect(await phone.page.evaluate(truncateStoredProperties)).toBeGreaterThan(0);

  await phone.launchApp();

  await waitForOfflineMaps(phone);
});
