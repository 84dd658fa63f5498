import { ApiError } from '@whichdoor/core/api/errors';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { flushPromises } from '@whichdoor/test/app/time';

import { describeUnsyncedChanges } from '@/lib/account/unsynced-changes';

const OTHER_EMAIL = 'other@example.com';

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
  await phone.addFavorite(property);
});

function expectNoAccountData() {
  expect([...phone.storage.entries.keys()]).toEqual(['whichdoor/installation-id']);
  expect(phone.documents.listFileNames()).toEqual([]);
}

async function queueWorkOffline() {
  phone.network.setConnected(false);
  await phone.saveNote(property, 'North gate');
  await phone.submitUpload(property);
}

describe('launch', () => {
  test('restores the session while the API is unreachable', async () => {
    phone.network.setReachable(false);
    await phone.restartApp();

    expect(phone.localData.properties.get(property.id)).toEqual(property);
  });

  test('clears a keychain that survived a reinstall', async () => {
    phone.storage.entries.clear();
    await phone.restartApp();

    expect(phone.account).toBeNull();
    expect(await phone.services.secureStorage.readSession()).toBeNull();
  });

  test('clears that keychain on the second launch if the first attempt failed', async () => {
    phone.storage.entries.clear();
    const deleteSession = jest.spyOn(phone.services.secureStorage, 'deleteSession');
    deleteSession.mockRejectedValueOnce(new Error('keychain locked'));
    await expect(phone.restartApp()).rejects.toThrow('keychain locked');

    await phone.restartApp();

    expect(phone.account).toBeNull();
  });

  test('treats a corrupt session as signed out', async () => {
    await phone.services.secureStorage.writeSession('{"token":');
    await phone.restartApp();

    expect(phone.session).toMatchObject({ isRestored: true, account: null });
  });

  test('restores corrupt storage entries from the server', async () => {
    for (const key of phone.storage.entries.keys()) phone.storage.entries.set(key, '{"trunc');
    await phone.restartApp();

    expect(phone.localData.properties.get(property.id)).toEqual(property);
  });
});

test('the token is stored only in secure storage', async () => {
  const { token } = JSON.parse(await phone.services.secureStorage.readSession());
  expect(JSON.stringify([...phone.storage.entries])).not.toContain(token);
});

describe('a 401', () => {
  beforeEach(async () => {
    await queueWorkOffline();
    await phone.revokeSession();
    await phone.reconnect();
  });

  test('ends the session', async () => {
    expect(phone.session).toMatchObject({ account: null, hasExpired: true });
    expect(await phone.services.secureStorage.readSession()).toBeNull();
  });

  test("keeps queued work for the account's next sign-in", async () => {
    await phone.restartApp();
    await phone.signIn();

    expect((await server.driverApi.listNotes()).items).toHaveLength(1);
    expect((await server.driverApi.listUploads()).items).toHaveLength(1);
  });

  test('shows none of the data to another account', async () => {
    server.addUser({ email: OTHER_EMAIL });
    await phone.signIn(OTHER_EMAIL);

    const { favorites, properties, notes, queuedUploads, mapFiles, photoFiles } = phone.localData;
    const collections = [favorites, properties, notes, queuedUploads, mapFiles, photoFiles];
    expect(collections.flatMap(({ store }) => [...store.getState()])).toEqual([]);
  });

  test('sends none of the queued work as another account', async () => {
    const otherApi = server.connectAs({ email: OTHER_EMAIL });
    await phone.signIn(OTHER_EMAIL);

    expect((await otherApi.listNotes()).items).toEqual([]);
    expect((await otherApi.listUploads()).items).toEqual([]);
  });
});

describe('sign-out', () => {
  test('lists the unsent work', async () => {
    await queueWorkOffline();
    await phone.account.favoriteSync.removeFavorite(property.id);

    expect(describeUnsyncedChanges(phone.localData)).toEqual(['1 note', '1 map photo', '1 star']);
  });

  test('lists the text of an unresolved note conflict as unsent', async () => {
    phone.network.failRequests('putNote', new ApiError('not_found', 'No longer listed.'));
    await phone.saveNote(property, 'North gate');

    expect(describeUnsyncedChanges(phone.localData)).toEqual(['1 note']);
  });

  test("deletes the account's data, also offline", async () => {
    await queueWorkOffline();
    await phone.session.signOut(phone.account);

    expectNoAccountData();
  });

  test('revokes the token', async () => {
    const { api } = phone.account;
    await phone.session.signOut(phone.account);

    await expect(api.getAccount()).rejects.toMatchObject({ code: 'not_signed_in' });
  });

  test('is not undone by a late response', async () => {
    const releaseResponses = phone.network.delayResponses('putNote');
    await phone.saveNote(property, 'North gate');
    await phone.session.signOut(phone.account);

    releaseResponses();
    await flushPromises();

    expectNoAccountData();
  });
});

describe('account deletion', () => {
  test("deletes the account's data", async () => {
    await phone.session.deleteAccount(phone.account);
    expectNoAccountData();
  });

  test('deletes the data at the next 401 when its response was lost', async () => {
    phone.network.dropNextResponse('deleteAccount');
    await expect(phone.session.deleteAccount(phone.account)).rejects.toThrow("Can't reach");

    await phone.account.profileSync.requestRun();
    await flushPromises();

    expectNoAccountData();
  });

  test('keeps the data at the next 401 when the server refused it', async () => {
    phone.network.failRequests('deleteAccount', new ApiError('unavailable', 'Down.'));
    await expect(phone.session.deleteAccount(phone.account)).rejects.toThrow('Down.');

    await phone.revokeSession();
    await phone.account.profileSync.requestRun();
    await flushPromises();

    expect(phone.documents.listFileNames()).toHaveLength(2);
  });
});
