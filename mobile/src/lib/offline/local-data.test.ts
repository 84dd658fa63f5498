import { writeCacheFile } from '@whichdoor/test/app/fake-file-system';
import { createPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';

import { getMissingSizes } from './map-files';
import fixture from '../../../../test/app/fixtures/storage-v1.json';

// The fixture is what installed apps hold. If a test here fails, add a migration; do not edit it.

const ENTRIES = Object.entries(fixture.entries).map(([key, value]) => {
  const [, , collectionName, id] = key.split('/');
  const field = collectionName.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());
  return { key, value, field, id };
});

let localData;

beforeEach(async () => {
  const phone = createPhone(createServer());
  const { user } = ENTRIES.find(({ field }) => field === 'profile').value;
  await phone.services.secureStorage.writeSession(JSON.stringify({ token: 'token', user }));
  await phone.storage.setItem('whichdoor/installation-id', fixture.installationId);
  await phone.storage.multiSet(ENTRIES.map(({ key, value }) => [key, JSON.stringify(value)]));
  for (const [directoryName, fileName] of fixture.files.map((path) => path.split('/'))) {
    const directory = phone.documents.openDirectory(directoryName);
    await directory.importFile(fileName, writeCacheFile({ byteCount: 1 }));
  }

  phone.network.setConnected(false);
  await phone.restartApp();
  localData = phone.localData;
});

describe('data stored in format version 1', () => {
  test.each(ENTRIES)('opens with every value in $field', ({ field, id, value }) => {
    expect([localData[field].get(id)]).toMatchObject([value]);
  });

  test('opens with its map files', () => {
    const [[, { currentMap }]] = localData.properties.entries();
    expect(getMissingSizes(localData.mapFiles.store.getState(), currentMap)).toEqual([]);
  });

  test('opens with its photos', () => {
    expect([...localData.photoFiles.store.getState().keys()]).toEqual(['draft.jpg', 'queued.jpg']);
  });
});
