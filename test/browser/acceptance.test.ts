import {
  answerQuestions,
  getCard,
  lookUpResident,
  openSearchResult,
  pickPhoto,
  saveNote,
  signIn,
  submitPhoto,
  swipeLeft,
  waitForNoteSync,
} from './support/actions';
import {
  DRIVER_EMAIL,
  GATE_CODE,
  MODERATOR_EMAIL,
  NEW_USER_EMAIL,
  RES_IDS,
} from './support/demo-data';
import { expect, test } from './support/fixtures';
import { formatRetryTime } from './support/format';
import { getStableBox } from './support/geometry';
import { getMapImage, getMapResolution, PREVIEW_RESOLUTION } from './support/inspection';
import { fetchJson } from './support/server-setup';
import { DEV_SUPPORT_EMAIL } from '../../dev/server/dev-server';
import { plainJpeg } from '../server/test-server';

/** An empty notes section proves nothing until the account's notes have been downloaded. */
async function waitForNoteDownload(phone) {
  const response = await phone.page.waitForResponse(/\/notes$/);
  await response.finished();
}

test('1. Search', async ({ openApp }) => {
  const phone = await openApp();

  await openSearchResult(phone, 'oak ridge', 'Oak Ridge Apartments');

  await expect(getMapImage(phone)).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => getMapResolution(phone)).toBeGreaterThanOrEqual(PREVIEW_RESOLUTION);
  await expect(phone.getText('4200 Oak Ridge Dr, Austin, TX 78745').first()).toBeInViewport();
});

test('2. Favorites', async ({ openApp }) => {
  const phone = await openApp();
  await openSearchResult(phone, 'oak ridge', 'Oak Ridge Apartments');

  await phone.tapButton('Save to My Properties');
  await phone.tapButton('Back');
  await phone.tapTab('My Properties');
  await expect(getCard(phone, 'Oak Ridge Apartments')).toContainText('Saved offline');

  await swipeLeft(phone, getCard(phone, 'Oak Ridge Apartments'));
  await expect(phone.getHeading('Save properties with the star')).toBeVisible();
});

test('3. Note privacy', async ({ openApp, addPhone }) => {
  const authorPhone = await openApp({ email: DRIVER_EMAIL, path: '/property/{juniper}' });
  await saveNote(authorPhone, 'Use the east gate');
  await waitForNoteSync(authorPhone);

  const otherPhone = await addPhone({ email: NEW_USER_EMAIL });
  await Promise.all([waitForNoteDownload(otherPhone), otherPhone.launchApp()]);
  await openSearchResult(otherPhone, 'juniper', 'Juniper Court');

  await expect(otherPhone.getByTestId('note-card')).toContainText('No notes yet');
});

test('4. Offline favorites', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{juniper}' });
  await phone.tapButton('Save to My Properties');
  await saveNote(phone, 'Use the east gate');
  await phone.tapButton('Back');
  await phone.tapTab('My Properties');
  await expect(phone.getText('Saved offline')).toBeVisible();

  await phone.network.goOffline();
  await phone.launchApp();
  await phone.tapTab('My Properties');
  await getCard(phone, 'Juniper Court').tap();

  await expect.poll(() => getMapResolution(phone)).toBeGreaterThan(PREVIEW_RESOLUTION);
  await expect(phone.getText('Use the east gate')).toBeVisible();
  await expect(phone.getText(/^You're offline/)).toBeInViewport();
});

test('5. Score display', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{bluebonnet}' });
  await expect(phone.getText('1 more survey needed')).toBeVisible();

  await phone.tapButton('Take survey');
  await answerQuestions(phone, [5, 5, 5, 5, 5, 5]);
  await phone.tapButton('Submit');

  await expect(phone.getByRole('img', 'Score 67 out of 100').last()).toBeInViewport();
  await expect(phone.getText(/^3 surveys/)).toBeVisible();
});

test('6. Survey limit', async ({ openApp, server }) => {
  const phone = await openApp({ path: '/property/{juniper}/survey' });
  await answerQuestions(phone, [4, 4, 4, 4, 4, 4]);
  await phone.tapButton('Submit');

  await phone.tapButton('Take survey');

  const { nextSurveyAt } = await fetchJson(server, NEW_USER_EMAIL, '/properties/{juniper}');
  const expectedDate = formatRetryTime(nextSurveyAt, { dateStyle: 'long' });
  await expect(phone.getHeading("You've already rated this property")).toBeVisible();
  await expect(phone.getText(/^You can rate it again on/)).toContainText(expectedDate);
  await expect(phone.getByRole('radio')).toHaveCount(0);
});

test('7. Offline upload', async ({ openApp }) => {
  const phone = await openApp({ path: '/property/{solana}' });
  await expect(phone.getButton('Find a unit')).toBeVisible();

  await phone.network.goOffline();
  await phone.tapButton('Upload a newer map');
  await submitPhoto(phone, await plainJpeg(1000, 2000), { buttonName: 'Take photo' });
  await expect(getCard(phone, 'Solana Circle')).toContainText('Queued');

  await phone.network.goOnline();
  await expect(getCard(phone, 'Solana Circle')).toContainText('Pending review');

  const moderatorPhone = await openApp({ email: MODERATOR_EMAIL, path: '/settings' });
  await moderatorPhone.tapButton(/^Moderation/);
  await getCard(moderatorPhone, 'Solana Circle').tap();
  await moderatorPhone.disableLongTimers();
  await moderatorPhone.tapButton('Approve');
  await expect(moderatorPhone.getText('Map published')).toBeVisible();

  await phone.sendToBackground();
  await phone.bringToForeground();
  await phone.tapButton('Open property');
  await expect(phone.getText('1 / 2 · Current')).toBeVisible();
  const { width, height } = await getStableBox(getMapImage(phone));
  expect(width / height).toBeCloseTo(1000 / 2000);
});

test('8. Upload size', async ({ openApp }) => {
  const phone = await openApp();

  await phone.tapButton('Upload a map');
  await pickPhoto(phone, await plainJpeg(600, 450));

  await expect(phone.getText('Photo too small to read')).toBeInViewport();
});

test('9. ResID found', async ({ openApp }) => {
  const phone = await openApp();

  await phone.tapTab('ResID');
  await lookUpResident(phone, 'k7p2qx');
  await expect(phone.getHeading('Deliver to Maya')).toBeVisible();
  expect(await phone.page.content()).not.toContain(GATE_CODE);

  await phone.tapButton(/^Gate code/);
  await expect(phone.getText(GATE_CODE)).toBeInViewport();
});

test.describe('10. ResID not found', () => {
  for (const [kind, resId] of Object.entries({ inactive: RES_IDS.inactive, unknown: 'ZZ99ZZ' })) {
    test(`an ${kind} ID`, async ({ openApp, consoleMonitor }) => {
      consoleMonitor.allowHttpStatus(404);
      const phone = await openApp();

      await phone.tapTab('ResID');
      await lookUpResident(phone, resId);

      await expect(phone.getText('No resident with that ID')).toBeInViewport();
    });
  }
});

test('11. Support', async ({ openApp }) => {
  const phone = await openApp({ previewSettings: { hasMailAccount: false } });

  await phone.tapTab('Settings');
  await phone.tapButton('Support');
  await phone.tapButton('Send');
  await expect(phone.getText(DEV_SUPPORT_EMAIL)).toBeInViewport();

  await phone.tapButton('Copy address');
  await expect.poll(phone.readClipboard).toBe(DEV_SUPPORT_EMAIL);
});

test('12. Empty app', async ({ openApp, server }) => {
  const phone = await openApp({ email: null });
  await Promise.all([waitForNoteDownload(phone), signIn(phone, server, NEW_USER_EMAIL)]);

  await phone.tapTab('My Properties');
  await expect(phone.getHeading('Save properties with the star')).toBeVisible();

  await phone.tapButton('Go to Search');
  await openSearchResult(phone, 'oak ridge', 'Oak Ridge Apartments');
  await expect(phone.getByTestId('note-card')).toContainText('No notes yet');
});
