import { grantModerator } from '@whichdoor/server/auth/users';

import { getCard, openSearchResult, submitPhoto } from './support/actions';
import { MODERATOR_EMAIL } from './support/demo-data';
import { expect, test } from './support/fixtures';
import { getMapResolution } from './support/inspection';
import { plainJpeg } from '../server/test-server';

test.use({ serverConfig: { template: null } });

test('an operator publishes the first map from an empty database', async ({ openApp, server }) => {
  await grantModerator(server.context.db, MODERATOR_EMAIL, new Date());
  const phone = await openApp({ email: MODERATOR_EMAIL });
  await expect(phone.getHeading('No map yet. Upload one')).toBeVisible();

  await phone.getText('Upload a map').tap();
  await phone.fillField('Property name', 'Sycamore Square');
  await phone.fillField('Address', '2400 Buttonwood Dr, Austin, TX 78745');
  await submitPhoto(phone, await plainJpeg());
  await expect(phone.getText('Pending review')).toBeVisible();
  await phone.tapButton('Back');

  await phone.tapTab('Settings');
  await phone.tapButton('Moderation 1 upload waiting');
  await getCard(phone, 'Sycamore Square').tap();
  await phone.fillField('Coordinates', '30.1894, -97.8163');
  await phone.tapButton('Approve');
  await expect(phone.getHeading('All caught up')).toBeVisible();
  await phone.tapButton('Back');

  await phone.tapTab('Search');
  await openSearchResult(phone, 'sycamore', 'Sycamore Square');
  await expect.poll(() => getMapResolution(phone)).toBeGreaterThan(0);
});
