import { File, Paths, UploadType } from 'expo-file-system';

import { UnreachableError } from '@/lib/api/failures';

import { createDeviceServices } from './services';

const RETRY_AT = '2027-03-11T15:00:00.000Z';
const LIMIT_RESPONSE = {
  status: 429,
  // OkHttp lowercases header names.
  headers: { 'server-time': '2027-03-10T15:00:00.000Z' },
  body: JSON.stringify({ error: { code: 'upload_limit', message: 'Limit.', retryAt: RETRY_AT } }),
};
const INPUT = { newName: 'Elm Court', newAddress: '1 Elm St', lat: 30.1, comment: undefined };

const api = createDeviceServices('https://api.example.com').connectApi('secret');
const photoUri = new File(Paths.document, 'photo.jpg').uri;
let upload;

beforeEach(() => {
  upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue(LIMIT_RESPONSE);
});

afterEach(() => upload.mockRestore());

/** Resolves to the error, because every mocked response is a failure. */
function sendPhoto(transfer) {
  return api.sendUpload(INPUT, { uri: photoUri, ...transfer }).catch((error) => error);
}

test("a photo is sent by the native uploader, because Expo's fetch rejects { uri } parts", async () => {
  await sendPhoto();

  expect(upload.mock.contexts[0].uri).toBe(photoUri);
  expect(upload).toHaveBeenCalledWith(
    'https://api.example.com/uploads',
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'photo',
      mimeType: 'image/jpeg',
      headers: { Authorization: 'Bearer secret' },
      sessionType: 'foreground',
    }),
  );
});

test('form fields are strings, as the native record requires, and absent ones are omitted', async () => {
  await sendPhoto();

  expect(upload.mock.calls[0][1].parameters).toStrictEqual({
    newName: 'Elm Court',
    newAddress: '1 Elm St',
    lat: '30.1',
  });
});

test('an error status, which the native uploader resolves, becomes an ApiError', async () => {
  expect(await sendPhoto()).toMatchObject({ code: 'upload_limit', retryAt: new Date(RETRY_AT) });
});

test('a native failure counts as unreachable', async () => {
  upload.mockRejectedValue(new Error('The network connection was lost.'));
  expect(await sendPhoto()).toBeInstanceOf(UnreachableError);
});

test('progress is reported as a fraction once the total is known', async () => {
  const onProgress = jest.fn();
  await sendPhoto({ onProgress });

  upload.mock.calls[0][1].onProgress({ bytesSent: 10, totalBytes: -1 });
  upload.mock.calls[0][1].onProgress({ bytesSent: 25, totalBytes: 100 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('cancelling aborts the native task', () => {
  const controller = new AbortController();
  sendPhoto({ signal: controller.signal });

  controller.abort();

  expect(upload.mock.calls[0][1].signal.aborted).toBe(true);
});
