import { getCard } from './support/actions';
import { MODERATOR_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { fetchProperty, hideProperty } from './support/server-setup';

async function openEditor(openApp) {
  const phone = await openApp({ email: MODERATOR_EMAIL, path: '/property/{oakRidge}' });
  await phone.tapButton(/^Edit property/);
  return phone;
}

test('a corrected name shows on Detail', async ({ openApp }) => {
  const phone = await openEditor(openApp);

  await phone.fillField('Name', 'Oak Ridge Flats');
  await phone.tapButton('Save changes');

  await expect(phone.getHeading('Oak Ridge Flats')).toBeVisible();
});

test('a feature set by a moderator shows on Detail', async ({ openApp }) => {
  const phone = await openEditor(openApp);

  await phone.getByRole('checkbox', 'Loading zone').tap();
  await phone.tapButton('Save changes');

  await expect(phone.getHeading('Oak Ridge Apartments')).toBeVisible();
  await expect(phone.getText('Loading zone')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ openApp }) => {
  const phone = await openEditor(openApp);
  await phone.fillField('Name', 'Oak Ridge Flats');

  await phone.tapButton('Back');

  await expect(phone.getHeading('Discard your changes?')).toBeVisible();
});

test('a driver cannot find a hidden property', async ({ openApp }) => {
  const phone = await openEditor(openApp);

  await phone.tapButton('Hide this property');
  await phone.tapSheetButton('Hide it');
  await expect(phone.getButton(/^Bring this property back/)).toBeVisible();

  const driverPhone = await openApp();
  await driverPhone.fillField('Search properties', 'oak ridge');
  await expect(driverPhone.getText('No map yet. Upload one')).toBeVisible();
  await expect(getCard(driverPhone, 'Oak Ridge Apartments')).toHaveCount(0);
});

test('a hidden property is brought back from Settings', async ({ openApp, server }) => {
  await hideProperty(server, 'oakRidge');
  const phone = await openApp({ email: MODERATOR_EMAIL, path: '/settings' });

  await phone.tapButton('Hidden properties');
  await getCard(phone, 'Oak Ridge Apartments').tap();
  await phone.tapButton(/^Edit property/);
  await phone.tapButton(/^Bring this property back/);

  await expect(phone.getButton('Hide this property')).toBeVisible();
  expect(await fetchProperty(server, 'oakRidge')).toMatchObject({ status: 'active' });
});

test('an earlier map can be made current', async ({ openApp, server }) => {
  const [, olderMap] = (await fetchProperty(server, 'oakRidge')).maps;
  const phone = await openEditor(openApp);

  await phone.tapButton('Make current');

  await expect
    .poll(() => fetchProperty(server, 'oakRidge'))
    .toMatchObject({ currentMap: { id: olderMap.id } });
});

test('taking the current map down promotes the earlier one', async ({ openApp, server }) => {
  const [, olderMap] = (await fetchProperty(server, 'oakRidge')).maps;
  const phone = await openEditor(openApp);

  await phone.getButton('Take down').first().tap();
  await phone.tapSheetButton('Take it down');

  await expect(phone.getButton(/^Added /)).toHaveText([/Current/]);
  const { maps } = await fetchProperty(server, 'oakRidge');
  expect(maps).toMatchObject([{ id: olderMap.id, isCurrent: true }]);
});
