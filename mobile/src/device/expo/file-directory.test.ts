import { File, Paths } from 'expo-file-system';

import { openDocumentDirectory } from './file-directory';

const SOURCE = { uri: 'https://api.example.com/map.webp', headers: { Authorization: 'Bearer t' } };

let directory;
let download;

beforeEach(() => {
  directory = openDocumentDirectory('maps');
  download = jest.spyOn(File, 'downloadFileAsync');
});

afterEach(() => {
  download.mockRestore();
  return directory.deleteDirectory();
});

function writeCacheFile(text) {
  const file = new File(Paths.cache, 'source');
  file.write(text);
  return file;
}

test('an imported file is moved from the cache to the documents directory', async () => {
  const source = writeCacheFile('12345');

  const file = await directory.importFile('a.jpg', source.uri);

  expect(file).toEqual({ name: 'a.jpg', uri: `${Paths.document.uri}maps/a.jpg`, byteCount: 5 });
  expect(source.exists).toBe(false);
});

test('an import overwrites a file of the same name', async () => {
  await directory.importFile('a.jpg', writeCacheFile('1').uri);
  await directory.importFile('a.jpg', writeCacheFile('123').uri);

  expect(await directory.listFiles()).toMatchObject([{ name: 'a.jpg', byteCount: 3 }]);
});

test('a downloaded file is listed when the directory is opened again', async () => {
  const file = await directory.downloadFile('map.webp', SOURCE);
  expect(await openDocumentDirectory('maps').listFiles()).toEqual([file]);
});

test('a download carries the headers and the abort signal', async () => {
  const { signal } = new AbortController();
  await directory.downloadFile('map.webp', SOURCE, signal);

  expect(download.mock.calls[0][2]).toMatchObject({ headers: SOURCE.headers, signal });
});

test('a download that fails after a partial write lists no file', async () => {
  download.mockImplementation(async (_url, target) => {
    target.write('partial');
    throw new Error('connection reset');
  });

  await expect(directory.downloadFile('map.webp', SOURCE)).rejects.toThrow('connection reset');
  expect(await directory.listFiles()).toEqual([]);
});

test('deleting a file is idempotent', async () => {
  await directory.downloadFile('map.webp', SOURCE);

  await directory.deleteFile('map.webp');
  await directory.deleteFile('map.webp');

  expect(await directory.listFiles()).toEqual([]);
});
