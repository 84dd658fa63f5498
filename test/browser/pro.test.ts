import { findUser } from '@whichdoor/server/auth/users';
import { paidPro } from '@whichdoor/server/entitlements/pro-policy';
import { grantPro } from '@whichdoor/server/entitlements/service';

import { NEW_USER_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { DEV_SUPPORT_EMAIL } from '../../dev/server/dev-server';

const PRO_HEADING = 'This needs Whichdoor Pro';

test.use({ serverConfig: { proPolicy: paidPro } });

test('a 402 replaces the app with the Pro screen', async ({ openApp, consoleMonitor }) => {
  consoleMonitor.allowHttpStatus(402);

  const phone = await openApp({ hasPro: true, path: '/property/{oakRidge}' });

  await expect(phone.getHeading(PRO_HEADING)).toBeVisible();
  await expect(phone.getByRole('tab')).toHaveCount(0);
});

test.describe('without Pro', () => {
  let phone;

  test.beforeEach(async ({ openApp }) => {
    phone = await openApp({ hasPro: null });
    await expect(phone.getHeading(PRO_HEADING)).toBeVisible();
  });

  test('Check again opens Search after Pro is granted', async ({ server }) => {
    const { db, clock } = server.context;
    const user = await findUser(db, NEW_USER_EMAIL);
    await grantPro(db, user.id, clock.now());

    await phone.tapButton('Check again');

    await expect(phone.getHeading('Newly mapped')).toBeVisible();
  });

  test('Support is available', async () => {
    await phone.tapButton('Support');
    await phone.tapButton('Send');

    await expect(phone.getText(DEV_SUPPORT_EMAIL)).toBeVisible();
  });

  test('signing out is available', async () => {
    await phone.tapButton('Sign out');
    await phone.tapSheetButton('Sign out');

    await expect(phone.getButton('Continue with email')).toBeVisible();
  });

  test('the account can be deleted', async ({ server }) => {
    await phone.tapButton('Delete account');
    await phone.tapSheetButton('Delete my account');

    await expect(phone.getButton('Continue with email')).toBeVisible();
    expect(await findUser(server.context.db, NEW_USER_EMAIL)).toBeUndefined();
  });
});
