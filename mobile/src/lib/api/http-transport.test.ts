import { rejectOnAbort } from '@whichdoor/test/app/fake-network';
import { advanceTime, SECOND } from '@whichdoor/test/app/time';
import { MINUTE } from '@whichdoor/test/support/clock';

import { UnreachableError } from './failures';
import { connectOverHttp } from './http-client';

const SERVER_TIME = '2027-03-13T15:00:00.000Z';

let fetchMock;
let sendMultipart;
let observer;
let connectApi;
let api;

beforeEach(() => {
  fetchMock = jest.fn((_url, { signal }) => rejectOnAbort(signal));
  globalThis.fetch = fetchMock;
  sendMultipart = jest.fn(({ signal }) => rejectOnAbort(signal));
  observer = {
    onReply: jest.fn(),
    onUnreachable: jest.fn(),
    onSessionEnded: jest.fn(),
    onProRequired: jest.fn(),
  };
  connectApi = connectOverHttp({ baseUrl: 'https://api.example.com', sendMultipart });
  api = connectApi('secret', observer);
});

function mockResponse(status, body, headers = { 'Server-Time': SERVER_TIME }) {
  fetchMock.mockResolvedValue({ status, headers: new Headers(headers), text: async () => body });
}

function mockErrorResponse(status, code) {
  mockResponse(status, JSON.stringify({ error: { code, message: 'Refused.' } }));
}

test("a response reports the server's time", async () => {
  mockResponse(204, '');
  await api.signOut();
  expect(observer.onReply).toHaveBeenCalledWith(new Date(SERVER_TIME));
});

test('search text is encoded as one query parameter', async () => {
  mockResponse(200, '{"items":[]}');
  await api.searchProperties({ q: 'A&B #12+' });
  expect(fetchMock.mock.calls[0][0]).toBe('https://api.example.com/properties?q=A%26B+%2312%2B');
});

test.each([
  [401, 'not_signed_in', 'onSessionEnded'],
  [402, 'pro_required', 'onProRequired'],
])('a %i rejects with %s and calls %s', async (status, code, callbackName) => {
  mockErrorResponse(status, code);

  await expect(api.listNotes()).rejects.toMatchObject({ code });
  expect(observer[callbackName]).toHaveBeenCalled();
});

test.each([
  ["a captive portal's page", 200, '<html>Log in</html>'],
  ["a proxy's 401", 401, '{}'],
  ["a proxy's 502", 502, 'Bad Gateway'],
])('%s counts as unreachable and does not end the session', async (_, status, body) => {
  mockResponse(status, body, {});

  await expect(api.listNotes()).rejects.toThrow(UnreachableError);
  expect(observer.onSessionEnded).not.toHaveBeenCalled();
});

test('a body truncated by a dropped connection counts as unreachable', async () => {
  mockResponse(200, '{"items":[{"id":');

  await expect(api.listNotes()).rejects.toThrow(UnreachableError);
  expect(observer.onUnreachable).toHaveBeenCalled();
});

test('a request that its caller aborts does not count as unreachable', async () => {
  const controller = new AbortController();
  const search = api.searchProperties({ q: 'oak' }, controller.signal);

  controller.abort();
  await expect(search).rejects.toThrow('aborted');
  await advanceTime(MINUTE);

  expect(observer.onUnreachable).not.toHaveBeenCalled();
});

describe('a server that hangs', () => {
  test('is reported as unreachable after four seconds', async () => {
    api.listNotes();

    await advanceTime(4 * SECOND - 1);
    expect(observer.onUnreachable).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(observer.onUnreachable).toHaveBeenCalled();
  });

  test('fails a request after 15 seconds', async () => {
    const handleError = jest.fn();
    api.listNotes().catch(handleError);

    await advanceTime(15 * SECOND);

    expect(handleError).toHaveBeenCalledWith(expect.any(UnreachableError));
  });

  test('fails an upload one minute after its last progress', async () => {
    const handleError = jest.fn();
    api.sendUpload({}, { uri: 'file:///photo.jpg' }).catch(handleError);
    await advanceTime(50 * SECOND);
    sendMultipart.mock.calls[0][0].onProgress(0.5);

    await advanceTime(MINUTE - 1);
    expect(handleError).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(handleError).toHaveBeenCalledWith(expect.any(UnreachableError));
  });
});
