import { getCard, swipeLeft, waitForOfflineMaps } from './support/actions';
import { DRIVER_EMAIL, DRIVER_FAVORITE_COUNT, NEW_USER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { getCenter, getStableBox } from './support/geometry';
import { getPropertyCards } from './support/inspection';
import { fetchJson } from './support/server-setup';

const DRIVER_FAVORITES = [/Oak Ridge/, /Juniper Court/, /Heron Point/, /The Mill/];

async function fetchFavoriteNames(server, email) {
  const { items } = await fetchJson(server, email, '/favorites');
  return items.map((favorite) => favorite.name);
}

test('the last opened favorite moves to the top', async ({ openApp }) => {
  const phone = await openApp({ email: DRIVER_EMAIL, path: '/favorites' });
  await expect(getPropertyCards(phone)).toHaveText(DRIVER_FAVORITES);

  await getCard(phone, 'Heron Point').tap();
  await phone.tapButton('Back');

  await expect(getPropertyCards(phone).first()).toContainText('Heron Point');
});

test('Undo restores a swiped favorite at its index', async ({ openApp, server }) => {
  const phone = await openApp({ email: DRIVER_EMAIL });
  await waitForOfflineMaps(phone);
  await phone.disableLongTimers();
  await swipeLeft(phone, getCard(phone, 'Juniper Court'));
  await expect.poll(() => fetchFavoriteNames(server, DRIVER_EMAIL)).not.toContain('Juniper Court');

  await phone.tapButton('Undo');

  await expect.poll(() => fetchFavoriteNames(server, DRIVER_EMAIL)).toContain('Juniper Court');
  await expect(getPropertyCards(phone)).toHaveText(DRIVER_FAVORITES);
});

test('a swipe to the right neither removes nor opens a favorite', async ({ openApp }) => {
  const phone = await openApp({ email: DRIVER_EMAIL });
  await waitForOfflineMaps(phone);
  const { x, y } = getCenter(await getStableBox(getCard(phone, 'Juniper Court')));

  await phone.touchscreen.dragFinger({ x, y }, { x: x + 150, y });
  await phone.waitForRender();

  await expect(getPropertyCards(phone)).toHaveText(DRIVER_FAVORITES);
});

test('Edit removes a favorite without a swipe', async ({ openApp, server }) => {
  const phone = await openApp({ email: DRIVER_EMAIL, path: '/favorites' });

  await phone.tapButton('Edit');
  await phone.tapButton('Remove Juniper Court');

  await expect(getCard(phone, 'Juniper Court')).toHaveCount(0);
  await expect.poll(() => fetchFavoriteNames(server, DRIVER_EMAIL)).not.toContain('Juniper Court');
});

test('a star set offline responds at once and syncs later', async ({ openApp, server }) => {
  const phone = await openApp({ path: '/property/{juniper}' });
  await expect(phone.getHeading('Juniper Court')).toBeVisible();
  await phone.network.goOffline();

  await phone.tapButton('Save to My Properties');
  await expect(phone.getButton('Remove from My Properties')).toBeVisible();

  await phone.network.goOnline();
  await expect.poll(() => fetchFavoriteNames(server, NEW_USER_EMAIL)).toEqual(['Juniper Court']);
});

test('a row says Saved offline only after its map is downloaded', async ({ addPhone }) => {
  const phone = await addPhone({ email: DRIVER_EMAIL });
  const releaseRequests = await phone.network.holdRequests(/^GET \/maps\/.*full/);
  await phone.launchApp('/favorites');
  await expect(phone.getText('Saving map')).toHaveCount(DRIVER_FAVORITE_COUNT);

  await releaseRequests();

  await expect(phone.getText('Saved offline')).toHaveCount(DRIVER_FAVORITE_COUNT);
});
