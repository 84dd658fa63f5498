import { MODERATOR_EMAIL, PENDING_UPLOAD_IDS, UNKNOWN_ID } from './support/demo-data';
import { expect, test } from './support/fixtures';

const SEARCH = 'Find a property';
const DETAIL = 'Juniper Court';

const PARENT_HEADINGS = {
  '/property/{juniper}': SEARCH,
  '/property/{juniper}/map': DETAIL,
  '/property/{juniper}/note': DETAIL,
  '/property/{juniper}/survey': DETAIL,
  '/property/{juniper}/edit': DETAIL,
  '/property/{juniper}/pins': DETAIL,
  '/property/{cedarBend}/map': 'Cedar Bend Flats',
  '/upload': SEARCH,
  '/uploads': 'Settings',
  [`/uploads/${PENDING_UPLOAD_IDS.mill}`]: 'My uploads',
  '/support': 'Settings',
  '/moderation': 'Settings',
  '/moderation/hidden': 'Settings',
  [`/moderation/${PENDING_UPLOAD_IDS.mill}`]: 'Moderation',
  '/no-such-screen': SEARCH,
};

for (const [path, parentHeading] of Object.entries(PARENT_HEADINGS)) {
  test(`${path} leads back to ${parentHeading}`, async ({ openApp }) => {
    const phone = await openApp({ email: MODERATOR_EMAIL, path });
    await expect(phone.getButton(/^(Back|Close)$/)).toBeVisible();
    await expect(phone.getByRole('progressbar')).toHaveCount(0);

    await phone.tapButton(/^(Back|Close)$/);

    await expect(phone.getHeading(parentHeading)).toBeVisible();
    await expect(phone.getButton('Close')).toHaveCount(0);
  });
}

const ERROR_STATUSES = {
  [`/property/${UNKNOWN_ID}`]: 404,
  '/property/not-an-id/map': 400,
  [`/uploads/${UNKNOWN_ID}`]: 404,
};

for (const [path, status] of Object.entries(ERROR_STATUSES)) {
  test(`${path} offers Search`, async ({ openApp, consoleMonitor }) => {
    consoleMonitor.allowHttpStatus(status);
    const phone = await openApp({ path });

    await phone.tapButton('Go to Search');

    await expect(phone.getHeading(SEARCH)).toBeVisible();
  });
}

test('/resident-map without a lookup opens ResID', async ({ openApp }) => {
  const phone = await openApp({ path: '/resident-map' });

  await expect(phone.getField('ResID')).toBeVisible();
});

test('/welcome opens Search when signed in', async ({ openApp }) => {
  const phone = await openApp({ path: '/welcome' });

  await expect(phone.getHeading(SEARCH)).toBeVisible();
});

for (const path of ['/email', '/phone']) {
  test(`${path} leads back to the welcome screen`, async ({ openApp }) => {
    const phone = await openApp({ email: null, path });

    await phone.tapButton('Back');

    await expect(phone.getButton('Continue with email')).toBeVisible();
  });
}

for (const path of ['/code', '/property/{juniper}', '/no-such-screen']) {
  test(`${path} opens the welcome screen when signed out`, async ({ openApp }) => {
    const phone = await openApp({ email: null, path });

    await expect(phone.getButton('Continue with email')).toBeVisible();
  });
}
