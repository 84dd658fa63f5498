import { openSearchResult, swipeLeft } from './support/actions';
import { NEW_USER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { getCenter, getStableBox } from './support/geometry';
import {
  findStoredValues,
  getMapImage,
  getMapResolution,
  PREVIEW_RESOLUTION,
} from './support/inspection';
import { addUploads, approveUpload, fetchProperty, hideProperty } from './support/server-setup';

/** Waits until a two-page pager has replaced the static page, which adds a third thumbnail. */
function waitForPager(phone) {
  return expect(phone.page.locator('div[data-testid="map-thumb"]')).toHaveCount(2);
}

/** Detail stores the property after its map has loaded. */
function waitForOfflineCopy(phone, name) {
  return expect.poll(() => findStoredValues(phone, [name])).toEqual([name]);
}

test('Detail renders from the search result before its request completes', async ({ openApp }) => {
  const phone = await openApp();
  await phone.disableLongTimers();
  await phone.network.holdRequests(/^GET \/properties\//);

  await openSearchResult(phone, 'juniper', 'Juniper Court');

  await expect(phone.getText('918 Larkspur Ln, Austin, TX 78745').first()).toBeVisible();
  await expect.poll(() => getMapResolution(phone)).toBeGreaterThan(0);
});

test('the map sharpens from the thumbnail to the full size', async ({ addPhone, server }) => {
  const { width, height } = (await fetchProperty(server, 'juniper')).currentMap;
  const phone = await addPhone();
  const releaseRequests = await phone.network.holdRequests(/^GET \/maps\/.*(preview|full)/);
  await phone.launchApp('/property/{juniper}');
  await expect.poll(() => getMapResolution(phone)).toBe(240);

  await releaseRequests();

  await expect.poll(() => getMapResolution(phone)).toBe(Math.max(width, height));
});

test('a missing image file shows the placeholder and the upload prompt', async ({
  openApp,
  server,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(404);
  await server.context.media.remove('maps');

  const phone = await openApp({ path: '/property/{juniper}' });
  await expect(phone.getText("This map didn't load")).toBeVisible();

  await phone.tapButton('Upload a map');
  await expect(phone.getButton(/^Juniper Court.*Tap to change/)).toBeVisible();
});

test('an undecodable image shows the placeholder', async ({ addPhone }) => {
  const phone = await addPhone();
  await phone.page.route(/\/maps\//, (route) =>
    route.fulfill({ contentType: 'image/webp', body: 'not an image' }),
  );

  await phone.launchApp('/property/{juniper}');

  await expect(phone.getText("This map didn't load")).toBeVisible();
});

test('a swipe shows the older map with its date', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{oakRidge}' });
  await expect(phone.getText('1 / 2 · Current')).toBeVisible();

  await swipeLeft(phone, getMapImage(phone));

  await expect(phone.getText(/^2 \/ 2 · Older, \w{3} \d{4}$/)).toBeVisible();
  await expect(phone.getButton('Navigate')).toBeVisible();
});

test('the older map of a search result can be swiped to', async ({ openApp }) => {
  const phone = await openApp({ email: NEW_USER_EMAIL });
  await openSearchResult(phone, 'oak ridge', 'Oak Ridge Apartments');
  await waitForPager(phone);

  await swipeLeft(phone, getMapImage(phone));

  await expect(phone.getText(/^2 \/ 2 · Older/)).toBeVisible();
});

test('the map does not flicker when the pager replaces the static page', async ({ openApp }) => {
  const phone = await openApp({ email: NEW_USER_EMAIL });
  await phone.disableLongTimers();
  const releaseRequests = await phone.network.holdRequests(/^GET \/properties\//);
  await openSearchResult(phone, 'oak ridge', 'Oak Ridge Apartments');
  await expect.poll(() => getMapResolution(phone)).toBe(PREVIEW_RESOLUTION);
  const staticPage = await getMapImage(phone).elementHandle();
  const loadedCountAtRemoval = phone.page.waitForFunction((element) => {
    if (element.isConnected) return null;
    const selector = '[data-testid="map-preview"] img, [data-testid="map-full"] img';
    const images = [...document.querySelectorAll(selector)];
    const onScreen = images.filter((image) => image.getBoundingClientRect().x < innerWidth / 2);
    return { count: onScreen.filter((image) => image.complete).length };
  }, staticPage);

  await releaseRequests();

  const { count } = await (await loadedCountAtRemoval).jsonValue();
  expect(count).toBeGreaterThan(0);
});

test('a newly published map replaces the stored one on screen', async ({ openApp, server }) => {
  const phone = await openApp({ path: '/property/{juniper}' });
  await waitForOfflineCopy(phone, 'Juniper Court');
  await phone.disableLongTimers();
  const [upload] = await addUploads(server, NEW_USER_EMAIL, 'juniper', 1);
  await approveUpload(server, upload.id);
  const releaseRequests = await phone.network.holdRequests(/^GET \/properties\//);
  await phone.launchApp('/property/{juniper}');
  await expect(getMapImage(phone)).toBeInViewport();

  await releaseRequests();

  await expect(phone.getText('1 / 2 · Current')).toBeVisible();
  await expect(getMapImage(phone)).toBeInViewport({ ratio: 0.99 });
  const { width, height } = await getStableBox(getMapImage(phone));
  expect(width / height).toBeCloseTo(upload.width / upload.height);
});

test('a tap on the map opens the viewer', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{juniper}' });

  await phone.touchscreen.tapPoint(getCenter(await getStableBox(getMapImage(phone))));

  await expect(phone.getButton('Zoom in')).toBeVisible();
});

test('the viewer keeps its zoom when older maps arrive', async ({ openApp }) => {
  const phone = await openApp();
  await phone.disableLongTimers();
  const releaseRequests = await phone.network.holdRequests(/^GET \/properties\//);
  await openSearchResult(phone, 'oak ridge', 'Oak Ridge Apartments');
  await phone.tapButton('Open map full screen');
  await expect(phone.getButton('Zoom in')).toBeVisible();
  const getMapWidth = async () => (await getStableBox(getMapImage(phone))).width;
  const fittedWidth = await getMapWidth();
  await phone.tapButton('Zoom in');
  await expect.poll(getMapWidth).toBeGreaterThan(1.5 * fittedWidth);

  await releaseRequests();

  // The pins arrive in the same response as the older map.
  await expect(phone.getField('Unit or building')).toBeVisible();
  expect(await getMapWidth()).toBeGreaterThan(1.5 * fittedWidth);
});

test('Navigate opens the maps app at the coordinates', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{oakRidge}' });

  await phone.tapButton('Navigate');

  await expect.poll(phone.getOpenedUrls).toEqual([expect.stringContaining('=30.207,-97.796')]);
});

test('Report a problem opens Support with the property filled in', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{juniper}' });

  await phone.tapButton('Report a problem with this map');

  await expect(phone.getField('Subject')).toHaveValue('Problem with the map of Juniper Court');
  await expect(phone.getField('Message')).toHaveValue(/918 Larkspur Ln/);
});

test('a stored property that has been hidden is no longer shown', async ({
  openApp,
  server,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(404);
  const phone = await openApp({ path: '/property/{juniper}' });
  await waitForOfflineCopy(phone, 'Juniper Court');

  await hideProperty(server, 'juniper');
  await phone.launchApp('/property/{juniper}');

  await expect(phone.getText('That property is no longer listed.')).toBeVisible();
});
