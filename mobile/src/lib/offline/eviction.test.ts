import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { advanceTime, SECOND } from '@whichdoor/test/app/time';

import { clearRecents, MAX_RECENT_BYTES, MAX_RECENT_COUNT } from './eviction';
import { getMapFileName } from './map-files';

const FULLY_STORED = { hasProperty: true, hasMap: true };
const FULLY_EVICTED = { hasProperty: false, hasMap: false };

let server;
let phone;

beforeEach(async () => {
  server = createServer();
  phone = await createSignedInPhone(server);
});

async function addRecents(count) {
  const properties = [];
  while (properties.length < count) {
    const property = await server.addMappedProperty();
    await advanceTime(SECOND);
    await phone.localData.recents.set(property.id, Date.now());
    await phone.localData.properties.set(property.id, property);
    properties.push(property);
  }
  await phone.account.mapDownloader.requestRun();
  return properties;
}

function getStorageState({ id, currentMap }) {
  return {
    hasProperty: phone.localData.properties.get(id) !== undefined,
    hasMap: phone.documents.listFileNames().includes(getMapFileName(currentMap, 'full')),
  };
}

test('the oldest recent is evicted above the count limit', async () => {
  const [oldest, secondOldest] = await addRecents(MAX_RECENT_COUNT + 1);

  expect(getStorageState(oldest)).toEqual(FULLY_EVICTED);
  expect(getStorageState(secondOldest)).toEqual(FULLY_STORED);
});

test('the oldest recent is evicted above the size limit', async () => {
  // Each map has two files, so two maps fit exactly.
  phone.documents.downloadBytes = MAX_RECENT_BYTES / 4;

  const recents = await addRecents(3);

  expect(recents.map(getStorageState)).toEqual([FULLY_EVICTED, FULLY_STORED, FULLY_STORED]);
});

test('a favorite is not evicted by the count limit', async () => {
  const [favorite] = await addRecents(1);
  await phone.addFavorite(favorite);

  await addRecents(MAX_RECENT_COUNT);

  expect(getStorageState(favorite)).toEqual(FULLY_STORED);
});

test('a favorite does not count against the size limit', async () => {
  const [recent] = await addRecents(1);
  const favorite = await server.addMappedProperty();
  await phone.localData.recents.set(favorite.id, Date.now() + SECOND);
  phone.documents.downloadBytes = MAX_RECENT_BYTES;

  await phone.addFavorite(favorite);

  expect([recent, favorite].map(getStorageState)).toEqual([FULLY_STORED, FULLY_STORED]);
});

test('clearing recents keeps favorites', async () => {
  const [recent, favorite] = await addRecents(2);
  await phone.addFavorite(favorite);

  await clearRecents(phone.localData);

  expect([recent, favorite].map(getStorageState)).toEqual([FULLY_EVICTED, FULLY_STORED]);
});
