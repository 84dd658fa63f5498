import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { advanceTime, flushPromises } from '@whichdoor/test/app/time';
import { MINUTE } from '@whichdoor/test/support/clock';

import { toastStore } from '@/store/toast';

import { hasFullSizeFile } from './map-files';

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
});

async function listServerIds() {
  const { items } = await server.driverApi.listFavorites();
  return items.map(({ id }) => id);
}

test('a favorite is visible before it has been stored or sent', () => {
  phone.account.favoriteSync.addFavorite(property);
  expect(phone.localData.favorites.get(property.id).isFavorite).toBe(true);
});

test('a favorite added offline is sent on reconnect', async () => {
  phone.network.setConnected(false);
  await phone.addFavorite(property);

  await phone.reconnect();

  expect(await listServerIds()).toEqual([property.id]);
});

test('a favorite added before its pins loaded gets them on reconnect', async () => {
  const pins = [{ x: 0.5, y: 0.5, building: '12' }];
  await server.moderatorApi.putPins(property.currentMap.id, pins);
  phone.network.setConnected(false);
  await phone.addFavorite(property);

  await phone.reconnect();

  expect(phone.localData.properties.get(property.id).maps[0].pins).toEqual(pins);
});

test('a favorite added from a stale copy gets the current map on reconnect', async () => {
  const newMap = server.addMap(property.id);
  phone.network.setConnected(false);
  await phone.addFavorite(property);

  await phone.reconnect();

  expect(hasFullSizeFile(phone.localData.mapFiles.store.getState(), newMap)).toBe(true);
});

test('a favorite restored from a stale copy keeps the newer offline copy', async () => {
  const newMap = server.addMap(property.id);
  await phone.addFavorite(property);
  phone.network.setConnected(false);
  await phone.account.favoriteSync.removeFavorite(property.id);

  await phone.addFavorite(property);

  expect(phone.localData.properties.get(property.id).currentMap.id).toBe(newMap.id);
});

test('a favorite removed offline is not restored by the pull at the next launch', async () => {
  await phone.addFavorite(property);
  phone.network.setReachable(false);
  await phone.account.favoriteSync.removeFavorite(property.id);
  phone.killApp();

  phone.network.setReachable(true);
  await phone.restartApp();

  expect(await listServerIds()).toEqual([]);
  expect(phone.localData.favorites.entries()).toEqual([]);
});

test('a removal made while the addition is in flight wins', async () => {
  const releaseResponses = phone.network.delayResponses('putFavorite');
  await phone.addFavorite(property);
  await phone.account.favoriteSync.removeFavorite(property.id);

  releaseResponses();
  await flushPromises();

  expect(await listServerIds()).toEqual([]);
});

test('a response lost after the write leaves one synced favorite', async () => {
  phone.network.dropNextResponse('putFavorite');

  await phone.addFavorite(property);
  await advanceTime(MINUTE);

  expect(await listServerIds()).toEqual([property.id]);
  expect(phone.localData.favorites.get(property.id).dirtyField).toBeNull();
});

test('a rejected favorite is reported', async () => {
  await server.moderatorApi.updateProperty(property.id, { status: 'hidden' });

  await phone.addFavorite(property);

  expect(toastStore.getState().message).toBe('That property is no longer listed.');
});

test('a rejected favorite blocks no other', async () => {
  const otherProperty = await server.addMappedProperty();
  phone.network.setConnected(false);
  await phone.addFavorite(property);
  await phone.addFavorite(otherProperty);
  await server.moderatorApi.updateProperty(property.id, { status: 'hidden' });

  await phone.reconnect();

  expect(await listServerIds()).toEqual([otherProperty.id]);
});

test('a pull removes a favorite that another phone removed', async () => {
  await phone.addFavorite(property);
  await server.driverApi.deleteFavorite(property.id);

  await phone.account.favoriteSync.requestPull();

  expect(phone.localData.favorites.entries()).toEqual([]);
});

test('a pull requested during another pull returns current data', async () => {
  const releaseResponses = phone.network.delayResponses('listFavorites');
  phone.account.favoriteSync.requestPull();
  await flushPromises();
  await server.driverApi.putFavorite(property.id);

  const secondPull = phone.account.favoriteSync.requestPull();
  releaseResponses();
  await secondPull;

  expect(phone.localData.favorites.get(property.id)?.isFavorite).toBe(true);
});

test('signing in on a new phone stores each favorite with its map and note', async () => {
  await phone.addFavorite(property);
  await phone.saveNote(property, 'North gate');

  const { localData } = await createSignedInPhone(server);

  expect(localData.properties.get(property.id)).toEqual(property);
  expect(localData.notes.get(property.id).text).toBe('North gate');
  expect(hasFullSizeFile(localData.mapFiles.store.getState(), property.currentMap)).toBe(true);
});

test("500 favorites with 60 pins and a full note each fit Android's default storage", async () => {
  const pins = Array.from({ length: 60 }, (_, index) => ({
    x: (index + 1) / 61,
    y: (index + 1) / 67,
    building: `${index + 1}`,
    units: `${index + 1}01-${index + 1}16`,
  }));
  const note = { text: 'n'.repeat(2000), updatedAt: new Date().toISOString() };
  for (let count = 0; count < 500; count += 1) {
    const { id } = await server.addMappedProperty({}, { pins });
    await server.driverApi.putFavorite(id);
    await server.driverApi.putNote(id, note);
  }
  await phone.restartApp();

  phone.network.setConnected(false);
  await phone.restartApp();

  const { favorites, properties, notes, mapFiles } = phone.localData;
  expect(favorites.entries()).toHaveLength(500);
  expect(properties.entries()).toHaveLength(500);
  expect(notes.entries()).toHaveLength(500);
  expect(mapFiles.store.getState().size).toBe(1000);
});
