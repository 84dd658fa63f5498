import { purgeCache, readFile } from '@whichdoor/test/app/fake-file-system';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { advanceTime, flushPromises } from '@whichdoor/test/app/time';
import { MINUTE } from '@whichdoor/test/support/clock';

import { getMapFileName } from './map-files';

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
});

const getFullSizeFile = (map) => phone.localData.mapFiles.getFile(getMapFileName(map, 'full'));

test("a favorite's map is requested with the session's token", async () => {
  const handleDownload = jest.fn((send) => send());
  phone.network.interceptRequests('downloadFile', handleDownload);

  await phone.addFavorite(property);

  expect(handleDownload).toHaveBeenCalledWith(expect.any(Function), {
    uri: `https://api.example.com${property.currentMap.urls.full}`,
    headers: { Authorization: expect.stringMatching(/^Bearer token-/) },
  });
});

test('a failed download is retried', async () => {
  const endFailures = phone.network.failRequests('downloadFile', new Error('status 500'));
  await phone.addFavorite(property);
  expect(getFullSizeFile(property.currentMap)).toBeUndefined();

  endFailures();
  await advanceTime(MINUTE);

  expect(getFullSizeFile(property.currentMap)).toBeDefined();
});

test('a map that cannot be downloaded blocks no other', async () => {
  const otherProperty = await server.addMappedProperty();
  phone.network.interceptRequests('downloadFile', (send, { uri }) =>
    uri.includes(property.currentMap.id) ? Promise.reject(new Error('status 404')) : send(),
  );

  await phone.addFavorite(property);
  await phone.addFavorite(otherProperty);

  expect(getFullSizeFile(otherProperty.currentMap)).toBeDefined();
});

test('an old map is retained until the newer one has been downloaded completely', async () => {
  await phone.addFavorite(property);
  const newMap = server.addMap(property.id);
  const releaseResponses = phone.network.delayResponses('downloadFile');

  await phone.restartApp();
  expect(getFullSizeFile(property.currentMap)).toBeDefined();
  expect(getFullSizeFile(newMap)).toBeUndefined();

  releaseResponses();
  await flushPromises();
  expect(getFullSizeFile(property.currentMap)).toBeUndefined();
  expect(getFullSizeFile(newMap)).toBeDefined();
});

test('an old map is retained when the download of the newer one fails', async () => {
  await phone.addFavorite(property);
  server.addMap(property.id);
  phone.network.failRequests('downloadFile', new Error('connection reset'));

  await phone.restartApp();

  expect(getFullSizeFile(property.currentMap)).toBeDefined();
});

test('a stored map is not downloaded again', async () => {
  await phone.addFavorite(property);
  const requestCount = phone.network.countRequests('downloadFile');

  await phone.restartApp();

  expect(phone.network.countRequests('downloadFile')).toBe(requestCount);
});

test('a map whose file has disappeared does not count as stored', async () => {
  await phone.addFavorite(property);
  phone.network.setConnected(false);

  phone.documents.deleteAllFiles();
  await phone.restartApp();

  expect(getFullSizeFile(property.currentMap)).toBeUndefined();
});

test.each([
  ['the path of the documents directory changed', () => phone.documents.changePath()],
  ['the cache was purged', purgeCache],
])('a map is readable offline after %s', async (_, changeFileSystem) => {
  await phone.addFavorite(property);
  phone.network.setConnected(false);

  changeFileSystem();
  await phone.restartApp();

  const { uri } = getFullSizeFile(property.currentMap);
  expect(readFile(uri).byteCount).toBe(phone.documents.downloadBytes);
});
