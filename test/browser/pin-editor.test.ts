import { openSearchResult } from './support/actions';
import { MODERATOR_EMAIL, PENDING_UPLOAD_IDS } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { getCenter, getDistance, getStableBox, toViewportPoint } from './support/geometry';
import { getMapImage, getMarkerOffset } from './support/inspection';
import { fetchProperty } from './support/server-setup';

const FIRST_POINT = { x: 0.25, y: 0.3 };
const SECOND_POINT = { x: 0.6, y: 0.6 };

async function getScreenPoint(phone, mapPoint) {
  return toViewportPoint(await getStableBox(getMapImage(phone)), mapPoint);
}

async function tapMap(phone, mapPoint) {
  await phone.touchscreen.tapPoint(await getScreenPoint(phone, mapPoint));
}

async function addFirstPin(phone) {
  await tapMap(phone, FIRST_POINT);
  await phone.fillField('Building', '3');
  await phone.fillField('Units', '301-316');
}

test('a driver finds a unit on a map that a moderator has just pinned', async ({ openApp }) => {
  const path = `/moderation/${PENDING_UPLOAD_IDS.cedarBend}`;
  const phone = await openApp({ email: MODERATOR_EMAIL, path });
  await phone.disableLongTimers();
  await phone.tapButton('Approve');
  await phone.tapButton('Add pins');
  await addFirstPin(phone);
  await tapMap(phone, SECOND_POINT);
  await phone.tapButton('Save 2 pins');
  await expect(phone.getText('Pins saved')).toBeVisible();

  const driverPhone = await openApp();
  await openSearchResult(driverPhone, '1510 Cedar Bend #410', 'Cedar Bend Flats');
  await driverPhone.tapButton('Show unit');

  await expect(driverPhone.getText('Building 4')).toBeVisible();
  await expect.poll(() => getMarkerOffset(driverPhone, SECOND_POINT)).toBeLessThan(5);
});

test.describe('with one pin placed', () => {
  let phone;

  test.beforeEach(async ({ openApp }) => {
    phone = await openApp({ email: MODERATOR_EMAIL, path: '/property/{kingfisher}' });
    await phone.tapButton(/^Edit pins/);
    await expect(phone.getButton('Save 0 pins')).toBeVisible();
    await addFirstPin(phone);
  });

  test('the label of the next pin continues the pattern', async () => {
    await tapMap(phone, SECOND_POINT);

    await expect(phone.getField('Building')).toHaveValue('4');
    await expect(phone.getField('Units')).toHaveValue('401-416');
  });

  test('a dragged pin is saved where it was dropped', async ({ server }) => {
    const mapBox = await getStableBox(getMapImage(phone));

    await phone.touchscreen.dragFinger(
      toViewportPoint(mapBox, FIRST_POINT),
      toViewportPoint(mapBox, SECOND_POINT),
    );
    const pinBox = await getStableBox(phone.getButton('Pin 3'));
    await phone.tapButton('Save 1 pin');

    await expect(phone.getButton('Find a unit')).toBeVisible();
    const [savedPin] = (await fetchProperty(server, 'kingfisher')).maps[0].pins;
    expect(getDistance(savedPin, FIRST_POINT)).toBeGreaterThan(0.3);
    expect(getDistance(toViewportPoint(mapBox, savedPin), getCenter(pinBox))).toBeLessThan(2);
  });

  test('Undo restores a deleted pin', async () => {
    await phone.tapButton('Delete pin');
    await expect(phone.getButton('Pin 3')).toHaveCount(0);

    await phone.tapButton('Undo');

    await expect(phone.getButton('Pin 3')).toBeVisible();
  });

  test('overlapping ranges are pointed out', async () => {
    await tapMap(phone, SECOND_POINT);
    await expect(phone.getField('Building')).toHaveValue('4');

    await phone.fillField('Units', '316-330');

    await expect(phone.getText('Pins 3 and 4 both list unit 316')).toBeVisible();
  });

  test('closing the editor asks first', async () => {
    await phone.tapButton('Close');

    await expect(phone.getHeading('Discard your changes?')).toBeVisible();
  });
});
