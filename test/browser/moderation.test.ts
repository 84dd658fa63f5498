import { getCard, openSearchResult } from './support/actions';
import { DRIVER_EMAIL, MODERATOR_EMAIL, PENDING_UPLOAD_IDS } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { getMapResolution, getPropertyCards } from './support/inspection';
import { fetchJson, fetchProperty, rejectUpload } from './support/server-setup';

async function openReview(openApp, uploadId) {
  const phone = await openApp({ email: MODERATOR_EMAIL, path: `/moderation/${uploadId}` });
  await phone.disableLongTimers();
  return phone;
}

test('Settings shows the count and opens the queue, oldest first', async ({ openApp }) => {
  const phone = await openApp({ email: MODERATOR_EMAIL, path: '/settings' });

  await phone.tapButton('Moderation 3 uploads waiting');

  await expect(getPropertyCards(phone)).toHaveText([/Cedar Bend/, /The Mill/, /Lantana Yards/]);
});

test('a driver cannot open moderation', async ({ openApp }) => {
  const phone = await openApp({ email: DRIVER_EMAIL, path: '/moderation' });

  await phone.tapTab('Settings');

  await expect(phone.getButton('My uploads')).toBeVisible();
  await expect(phone.getButton(/^Moderation/)).toHaveCount(0);
});

test('the uploader sees the reason for a rejection', async ({ openApp }) => {
  const phone = await openReview(openApp, PENDING_UPLOAD_IDS.mill);

  await phone.tapButton('Reject');
  await phone.tapSheetButton('Part is cut off');
  await phone.tapSheetButton('Reject upload');
  await expect(phone.getText('Upload rejected')).toBeVisible();

  const driverPhone = await openApp({ email: DRIVER_EMAIL, path: '/uploads' });
  await expect(getCard(driverPhone, 'The Mill at Walnut')).toContainText('Rejected');
  await expect(driverPhone.getText('Part is cut off')).toBeVisible();
});

test('a rejection requires a reason', async ({ openApp, server }) => {
  const phone = await openReview(openApp, PENDING_UPLOAD_IDS.mill);

  await phone.tapButton('Reject');
  await phone.tapSheetButton('Reject upload');

  await expect(phone.getByRole('dialog').getByRole('alert')).toContainText(/reason/);
  const upload = await fetchJson(server, MODERATOR_EMAIL, `/uploads/${PENDING_UPLOAD_IDS.mill}`);
  expect(upload.status).toBe('pending');
});

test('each decision opens the next upload until the queue is empty', async ({ openApp }) => {
  const phone = await openApp({ email: MODERATOR_EMAIL, path: '/moderation' });
  await getCard(phone, 'Cedar Bend Flats').tap();

  await phone.tapButton('Approve');
  await expect(getCard(phone, 'The Mill at Walnut')).toBeVisible();
  await phone.tapButton('Approve');
  await expect(phone.getField('Name')).toHaveValue('Lantana Yards');
  await phone.tapButton('Approve');

  await expect(phone.getHeading('All caught up')).toBeVisible();
});

test('an approved new property is searchable at once', async ({ openApp }) => {
  const phone = await openReview(openApp, PENDING_UPLOAD_IDS.newProperty);

  await phone.tapButton('Approve');
  await expect(phone.getText('Map published')).toBeVisible();

  const driverPhone = await openApp();
  await openSearchResult(driverPhone, 'lantana', 'Lantana Yards');
  await expect(driverPhone.getText('6600 Wagonwright Dr, Austin, TX 78745').first()).toBeVisible();
  await expect.poll(() => getMapResolution(driverPhone)).toBeGreaterThan(0);
});

test('invalid coordinates are explained, and their field is focused', async ({ openApp }) => {
  const phone = await openReview(openApp, PENDING_UPLOAD_IDS.newProperty);
  await phone.fillField('Coordinates', 'by the lake');
  await phone.getField('Name').tap();

  await phone.tapButton('Approve');

  await expect(phone.getField('Coordinates')).toBeFocused();
  await expect(phone.getText(/^Enter latitude and longitude/)).toBeVisible();
});

test('a proposed new property can be attached to a listed one', async ({ openApp, server }) => {
  const phone = await openReview(openApp, PENDING_UPLOAD_IDS.newProperty);

  await phone.tapButton('Pick a listed one');
  await phone.fillField('Search properties', 'grackle');
  await getCard(phone, 'Grackle Green').tap();
  await phone.tapButton('Approve');

  await expect.poll(() => fetchProperty(server, 'grackle')).toMatchObject({ hasMap: true });
});

test('a 409 reports the earlier decision and moves on', async ({
  openApp,
  server,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(409);
  const phone = await openReview(openApp, PENDING_UPLOAD_IDS.cedarBend);
  await expect(phone.getButton('Approve')).toBeVisible();
  await rejectUpload(server, PENDING_UPLOAD_IDS.cedarBend);

  await phone.tapButton('Approve');

  await expect(phone.getText('This upload has already been reviewed.')).toBeVisible();
  await expect(getCard(phone, 'The Mill at Walnut')).toBeVisible();
  await expect(getCard(phone, 'Cedar Bend Flats')).toHaveCount(0);
});

test('the photo under review opens in the viewer', async ({ openApp }) => {
  const phone = await openReview(openApp, PENDING_UPLOAD_IDS.mill);

  await phone.tapButton(/^New photo/);

  await expect(phone.getButton('Zoom in')).toBeVisible();
  await expect(phone.getByRole('img', 'Map photo')).toBeVisible();
});
