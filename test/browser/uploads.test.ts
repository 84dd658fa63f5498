import { UPLOADS_PER_DAY } from '@whichdoor/core/limits';

import { getCard, pickPhoto, startNewProperty, submitPhoto } from './support/actions';
import { NEW_USER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { addUploads, fetchJson } from './support/server-setup';
import { DEMO_CITY } from '../../dev/demo/city';
import { plainJpeg } from '../server/test-server';

async function fetchUploads(server) {
  return (await fetchJson(server, NEW_USER_EMAIL, '/uploads')).items;
}

test.describe('for a listed property', () => {
  let phone;

  test.beforeEach(async ({ openApp }) => {
    phone = await openApp({ path: '/property/{solana}' });
    await phone.tapButton('Upload a newer map');
  });

  test('Submit without a photo asks for one', async () => {
    await phone.tapButton('Submit');

    await expect(phone.getText('Take or choose a photo first.')).toBeInViewport();
  });

  test('the draft survives a restart', async ({ server }) => {
    await pickPhoto(phone, await plainJpeg());
    await expect(phone.getButton('Retake')).toBeVisible();
    await phone.fillField('Comment (optional)', 'New board at the gate');

    await phone.launchApp('/upload');
    await phone.tapButton('Submit');

    await expect
      .poll(() => fetchUploads(server))
      .toMatchObject([{ comment: 'New board at the gate', property: { name: 'Solana Circle' } }]);
  });

  test('a queued photo is sent after a restart', async () => {
    await phone.network.goOffline();
    await submitPhoto(phone, await plainJpeg());
    await phone.launchApp('/uploads');
    await expect(getCard(phone, 'Solana Circle')).toContainText('Queued');

    await phone.network.goOnline();

    await expect(getCard(phone, 'Solana Circle')).toContainText('Pending review');
  });

  test('a queued photo opens in the viewer', async () => {
    await phone.network.goOffline();
    await submitPhoto(phone, await plainJpeg(1200, 900));

    await getCard(phone, 'Solana Circle').tap();

    await expect(phone.getByRole('img', 'Map photo')).toHaveJSProperty('naturalWidth', 1200);
  });

  test('a cancelled upload is never sent', async ({ server }) => {
    await phone.network.goOffline();
    await submitPhoto(phone, await plainJpeg());

    await phone.tapButton('Cancel upload');
    await phone.tapSheetButton('Remove photo');
    await expect(getCard(phone, 'Solana Circle')).toHaveCount(0);
    await phone.network.goOnline();

    await expect(phone.getHeading('No uploads yet')).toBeVisible();
    await phone.network.waitForIdle();
    expect(await fetchUploads(server)).toEqual([]);
  });

  test('a photo over the daily limit stays queued', async ({ server, consoleMonitor }) => {
    consoleMonitor.allowHttpStatus(429);
    await addUploads(server, NEW_USER_EMAIL, 'juniper', UPLOADS_PER_DAY);

    await submitPhoto(phone, await plainJpeg());

    await expect(phone.getText(/^Daily upload limit reached\./)).toBeInViewport();
    await expect(getCard(phone, 'Solana Circle')).toContainText('Queued');
  });
});

test('a denied camera falls back to the library', async ({ openApp }) => {
  const phone = await openApp({ path: '/upload', previewSettings: { isCameraAllowed: false } });

  await phone.tapButton('Take photo');
  await expect(phone.getText(/^Allow camera in settings/)).toBeVisible();

  await pickPhoto(phone, await plainJpeg(), { buttonName: 'Choose photo' });
  await expect(phone.getByRole('img', 'Your photo')).toBeVisible();
});

test('the property is picked with the same search', async ({ openApp }) => {
  const phone = await openApp({ path: '/upload' });

  await phone.tapButton(/^Choose the property/);
  await phone.fillField('Search properties', 'grackel green');
  await getCard(phone, 'Grackle Green').tap();
  await submitPhoto(phone, await plainJpeg());

  await expect(getCard(phone, 'Grackle Green')).toContainText('Pending review');
});

test('a search without results carries its text into the form', async ({ openApp }) => {
  const phone = await openApp();
  await phone.fillField('Search properties', 'Zyzzyva');

  await phone.getText('Upload a map').tap();

  await expect(phone.getField('Property name')).toHaveValue('Zyzzyva');
});

test.describe('for a new property', () => {
  let phone;

  test.beforeEach(async ({ openApp }) => {
    phone = await openApp({ path: '/upload' });
    await startNewProperty(phone);
    await phone.fillField('Property name', 'Sycamore Square');
  });

  test('the name, address and position are sent', async ({ server }) => {
    await phone.fillField('Address', '2400 Buttonwood Dr, Austin, TX 78745');
    await phone.getByRole('checkbox', "I'm at this property").tap();

    await submitPhoto(phone, await plainJpeg());

    await expect
      .poll(() => fetchUploads(server))
      .toMatchObject([
        {
          newName: 'Sycamore Square',
          newAddress: '2400 Buttonwood Dr, Austin, TX 78745',
          ...DEMO_CITY.position,
        },
      ]);
  });

  test('a listed property at the same address can be chosen instead', async ({ server }) => {
    await phone.fillField('Address', '918 Larkspur Ln, Austin');
    await expect(phone.getHeading('Is it one of these?')).toBeVisible();

    await getCard(phone, 'Juniper Court').tap();
    await submitPhoto(phone, await plainJpeg());

    await expect
      .poll(() => fetchUploads(server))
      .toMatchObject([{ newName: null, property: { name: 'Juniper Court' } }]);
  });
});
