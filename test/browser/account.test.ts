import { findUser } from '@whichdoor/server/auth/users';

import {
  getCard,
  openSearchResult,
  saveNote,
  signIn,
  signOut,
  waitForOfflineMaps,
} from './support/actions';
import { DRIVER_EMAIL, DRIVER_NOTE, NEW_USER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { countStoredFiles, findStoredValues } from './support/inspection';
import { fetchJson } from './support/server-setup';

const ACCOUNT_VALUES = [DRIVER_EMAIL, DRIVER_NOTE, 'Juniper Court'];

let phone;

async function expectStorageToBeCleared() {
  await expect.poll(() => findStoredValues(phone, ACCOUNT_VALUES)).toEqual([]);
  await expect.poll(() => countStoredFiles(phone)).toBe(0);
}

async function saveNoteOffline() {
  await phone.network.goOffline();
  await getCard(phone, 'Juniper Court').tap();
  await saveNote(phone, 'Use the east gate');
  await phone.tapButton('Back');
}

async function requestDeletion() {
  await phone.tapTab('Settings');
  await phone.tapButton('Delete account');
  await phone.tapSheetButton('Delete my account');
}

test.beforeEach(async ({ openApp }) => {
  phone = await openApp({ email: DRIVER_EMAIL });
  await waitForOfflineMaps(phone);
  await expect.poll(() => findStoredValues(phone, ACCOUNT_VALUES)).toEqual(ACCOUNT_VALUES);
});

test('signing out clears the phone', async () => {
  await signOut(phone);

  await expectStorageToBeCleared();
});

test('signing out warns of unsent changes', async () => {
  await saveNoteOffline();

  await phone.tapTab('Settings');
  await phone.tapButton('Sign out');

  await expect(phone.getText('Not sent yet, and lost if you sign out: 1 note.')).toBeVisible();
});

test('the next account neither sees nor sends the data of the previous one', async ({ server }) => {
  await saveNoteOffline();
  await signOut(phone);
  await phone.network.goOnline();

  await signIn(phone, server, NEW_USER_EMAIL);
  await openSearchResult(phone, 'juniper', 'Juniper Court');

  await expect(phone.getByTestId('note-card')).toContainText('No notes yet');
  await expect(phone.getButton('Save to My Properties')).toBeVisible();
  expect(await fetchJson(server, NEW_USER_EMAIL, '/notes')).toEqual({ items: [] });
});

test('deleting the account removes it from the server and the phone', async ({ server }) => {
  await requestDeletion();

  await expect(phone.getButton('Continue with email')).toBeVisible();
  expect(await findUser(server.context.db, DRIVER_EMAIL)).toBeUndefined();
  await expectStorageToBeCleared();
});

test('a deletion that fails offline keeps the data', async () => {
  await phone.network.goOffline();

  await requestDeletion();

  await expect(phone.getText(/^Can't reach Whichdoor/)).toBeVisible();
  expect(await findStoredValues(phone, ACCOUNT_VALUES)).toEqual(ACCOUNT_VALUES);
});

test('clearing recents keeps the favorites', async () => {
  await phone.launchApp('/property/{redbud}');
  await expect(phone.getButton('Find a unit')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapTab('Settings');

  await phone.tapButton(/^Offline storage.*1 recent/);
  await phone.tapSheetButton('Clear recents');

  await expect
    .poll(() => findStoredValues(phone, ['Redbud Crossing', 'Juniper Court']))
    .toEqual(['Juniper Court']);
});
