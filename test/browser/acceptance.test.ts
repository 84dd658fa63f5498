import { expect, test } from './support/fixtures';

test('1. Search', async ({ openApp }) => {
  const phone = await openApp();

  await phone.fillField('Search properties', 'oak ridge');
  await phone.tapButton(/^Oak Ridge Apartments/);

  await expect(phone.getByRole('img', 'Map of Oak Ridge Apartments').first()).toBeVisible();
  await expect(phone.getText('4200 Oak Ridge Dr, Austin, TX 78745').first()).toBeInViewport();
});
