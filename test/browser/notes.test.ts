import { createNoteConflict, saveNote, waitForNoteSync } from './support/actions';
import { DRIVER_EMAIL, DRIVER_NOTE } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { fetchJson } from './support/server-setup';

const DRIVER_ON_DETAIL = { email: DRIVER_EMAIL, path: '/property/{oakRidge}' };

let phone;

async function fetchNoteText(server) {
  const { items } = await fetchJson(server, DRIVER_EMAIL, '/notes');
  return items[0].text;
}

async function editNote(text) {
  await phone.getByTestId('note-card').tap();
  await phone.fillField('Note', text);
}

test.beforeEach(async ({ openApp }) => {
  phone = await openApp(DRIVER_ON_DETAIL);
  await expect(phone.getText(DRIVER_NOTE)).toBeVisible();
});

test('Keep editing retains unsaved text', async () => {
  await editNote('Use the east gate');

  await phone.tapButton('Back');
  await phone.tapSheetButton('Keep editing');

  await expect(phone.getField('Note')).toHaveValue('Use the east gate');
});

test('Discard restores the saved note', async () => {
  await editNote('Use the east gate');

  await phone.tapButton('Back');
  await phone.tapSheetButton('Discard');
  await phone.getByTestId('note-card').tap();

  await expect(phone.getField('Note')).toHaveValue(DRIVER_NOTE);
});

test('unsaved text survives a restart', async () => {
  await editNote('Use the east gate');

  await phone.launchApp(DRIVER_ON_DETAIL.path);
  await phone.getText('Unsaved draft').tap();

  await expect(phone.getField('Note')).toHaveValue('Use the east gate');
});

test('2,000 emoji fit in a note', async ({ server }) => {
  const text = '📦'.repeat(2000);

  await saveNote(phone, text);

  await expect.poll(() => fetchNoteText(server)).toBe(text);
});

test('a note over the limit is refused without losing the text', async ({ server }) => {
  const text = 'a'.repeat(2001);
  await editNote(text);

  await phone.tapButton('Save');

  await expect(phone.getText('Too long: 2,001 of 2,000 characters')).toBeVisible();
  await expect(phone.getField('Note')).toHaveValue(text);
  expect(await fetchNoteText(server)).toBe(DRIVER_NOTE);
});

test('a deleted note is removed from Detail and the server', async ({ server }) => {
  await phone.getByTestId('note-card').tap();

  await phone.tapButton('Delete note');
  await phone.tapSheetButton('Delete');

  await expect(phone.getByTestId('note-card')).toContainText('No notes yet');
  await expect.poll(() => fetchNoteText(server)).toBe('');
});

test('an offline edit is marked as waiting until it syncs', async ({ server }) => {
  await phone.network.goOffline();
  await saveNote(phone, 'Use the east gate');
  await expect(phone.getText('Waiting to sync')).toBeVisible();

  await phone.network.goOnline();
  await waitForNoteSync(phone);

  expect(await fetchNoteText(server)).toBe('Use the east gate');
});

test('an offline edit syncs after a restart', async ({ server }) => {
  await phone.network.goOffline();
  await saveNote(phone, 'Use the east gate');

  await phone.launchApp();
  await phone.network.goOnline();

  await expect.poll(() => fetchNoteText(server)).toBe('Use the east gate');
});

test('a retry after a lost response is not a conflict', async ({ server }) => {
  const restoreResponses = await phone.network.dropResponses(/^PUT \/notes/);
  await saveNote(phone, 'Use the east gate');
  await expect.poll(() => fetchNoteText(server)).toBe('Use the east gate');

  restoreResponses();
  await waitForNoteSync(phone);

  await expect(phone.getByRole('dialog')).toHaveCount(0);
});

test.describe('when another phone has saved a newer note', () => {
  test.beforeEach(async ({ openApp }) => {
    const otherPhone = await openApp(DRIVER_ON_DETAIL);
    await createNoteConflict({
      phone,
      losingText: 'Use the east gate',
      otherPhone,
      winningText: 'The east gate is closed',
    });
    await expect(phone.getHeading("Your note wasn't saved")).toBeVisible();
  });

  test('the newer note wins', async () => {
    await phone.tapSheetButton('Discard my text');

    await expect(phone.getByTestId('note-card')).toContainText('The east gate is closed');
  });

  test('the losing text can be copied', async () => {
    await phone.tapSheetButton('Copy my text');

    await expect.poll(phone.readClipboard).toBe('Use the east gate');
  });
});
