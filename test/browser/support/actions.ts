import { expect } from '@playwright/test';

import { DRIVER_FAVORITE_COUNT } from './demo-data';
import { getStableBox, toViewportPoint } from './geometry';
import { latestCode } from '../../support/codes';

export async function requestEmailCode(phone, email) {
  await phone.tapButton('Continue with email');
  await phone.fillField('Email', email);
  await phone.tapButton('Send code');
  await expect(phone.getHeading('Enter your code')).toBeVisible();
}

export async function signIn(phone, server, email) {
  await requestEmailCode(phone, email);
  await phone.fillField('Sign-in code', latestCode(server.inbox));
  await expect(phone.getHeading('Find a property')).toBeVisible();
}

export async function signOut(phone) {
  await phone.tapTab('Settings');
  await phone.tapButton('Sign out');
  await phone.tapSheetButton(/^Sign out/);
  await expect(phone.getButton('Continue with email')).toBeVisible();
}

/** The accessible name of a card starts with its title. */
export function getCard(phone, title) {
  return phone.getButton(new RegExp(`^${title}`));
}

/** Waits until the results have replaced the suggestions, which may list the same properties. */
export async function searchProperties(phone, queryText) {
  const suggestionHeadings = phone.getHeading(/Newly mapped|Closest to you|Recently opened/);
  await expect(suggestionHeadings.first()).toBeVisible();
  await phone.fillField('Search properties', queryText);
  await expect(suggestionHeadings).toHaveCount(0);
}

export async function openSearchResult(phone, queryText, propertyName) {
  await searchProperties(phone, queryText);
  await getCard(phone, propertyName).tap();
  await expect(phone.getHeading(propertyName)).toBeVisible();
}

export async function swipeLeft(phone, locator) {
  const box = await getStableBox(locator);
  await phone.touchscreen.dragFinger(
    toViewportPoint(box, { x: 0.8, y: 0.5 }),
    toViewportPoint(box, { x: 0.05, y: 0.5 }),
  );
}

/** Opens My Properties and waits until the demo driver's maps are stored on the phone. */
export async function waitForOfflineMaps(phone) {
  await phone.tapTab('My Properties');
  await expect(phone.getText('Saved offline')).toHaveCount(DRIVER_FAVORITE_COUNT);
}

/** Starts and ends on Detail. */
export async function saveNote(phone, text) {
  await phone.getByTestId('note-card').tap();
  await phone.fillField('Note', text);
  await phone.tapButton('Save');
  await expect(phone.getByTestId('note-card')).toContainText(text);
}

export async function waitForNoteSync(phone) {
  await expect(phone.getByTestId('note-card')).not.toContainText('Waiting to sync');
}

/** Makes the offline edit `losingText` lose to `winningText`. Both phones must show Detail. */
export async function createNoteConflict({ phone, losingText, otherPhone, winningText }) {
  await expect(phone.getByTestId('note-card')).toBeVisible();
  await phone.network.goOffline();
  await saveNote(phone, losingText);
  await saveNote(otherPhone, winningText);
  await waitForNoteSync(otherPhone);
  await phone.network.goOnline();
}

export async function lookUpResident(phone, resId) {
  await phone.fillField('ResID', resId);
  await phone.tapButton('Look up');
}

/** Answers the survey's questions in order, with values from 1 to 5. */
export async function answerQuestions(phone, answers) {
  for (const [index, answer] of answers.entries()) {
    const question = phone.getByRole('radiogroup').nth(index);
    await question.getByRole('radio', { name: String(answer) }).tap();
  }
}

/** Taps `buttonName` and gives `buffer` to the picker that it opens. */
export async function pickPhoto(
  phone,
  buffer,
  { buttonName = 'Choose photo', format = 'jpeg' } = {},
) {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapButton(buttonName),
  ]);
  await fileChooser.setFiles({ name: `photo.${format}`, mimeType: `image/${format}`, buffer });
}

/** Starts on the upload form, with the property set, and ends on My uploads. */
export async function submitPhoto(phone, buffer, pickerOptions) {
  await pickPhoto(phone, buffer, pickerOptions);
  await expect(phone.getButton('Rotate photo')).toBeVisible();
  await phone.tapButton('Submit');
  await expect(phone.getHeading('My uploads')).toBeVisible();
}

/** Starts on the upload form. */
export async function startNewProperty(phone) {
  await phone.tapButton(/^Choose the property/);
  await phone.tapButton(/^Add a new property/);
}
