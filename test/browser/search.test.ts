import { getCard, openSearchResult, searchProperties } from './support/actions';
import { expect, test } from './support/fixtures';
import { getPropertyCards } from './support/inspection';
import { OUTAGE_MESSAGE } from './support/network';

const BROWSER_LOCATION = { previewSettings: { usesDemoLocation: false } };

/** Runs in the page. */
function countPositionRequests() {
  const { geolocation } = navigator;
  const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
  window.positionRequestCount = 0;
  geolocation.getCurrentPosition = (...args) => {
    window.positionRequestCount += 1;
    getCurrentPosition(...args);
  };
}

test('results appear while a misspelled name is being typed', async ({ openApp }) => {
  const phone = await openApp();
  await expect(phone.getHeading('Newly mapped')).toBeVisible();

  await phone.getField('Search properties').pressSequentially('mokingbird terr');

  await expect(getPropertyCards(phone)).toHaveText([/Mockingbird Terrace/]);
});

test('Paste address searches for a multi-line address', async ({ openApp }) => {
  const phone = await openApp();
  await phone.writeClipboard('260 Lakeshore Way Apt 706\r\nAustin, TX 78745\r\n');

  await phone.tapButton('Paste address');

  await expect(phone.getField('Search properties')).toHaveValue(
    '260 Lakeshore Way Apt 706, Austin, TX 78745',
  );
  await expect(getPropertyCards(phone).first()).toContainText('Heron Point');
});

test('Paste address explains an empty clipboard', async ({ openApp }) => {
  const phone = await openApp();
  await phone.disableLongTimers();
  await phone.writeClipboard('');

  await phone.tapButton('Paste address');

  await expect(phone.getText(/^Nothing to paste/)).toBeVisible();
});

test('a wrong house number lists the property as a close match', async ({ openApp }) => {
  const phone = await openApp();

  await phone.fillField('Search properties', '4300 Oak Ridge Dr');

  await expect(
    phone.getText(/^(No map yet\. Upload one|Closest matches|Oak Ridge Apartments)$/),
  ).toHaveText(['No map yet. Upload one', 'Closest matches', 'Oak Ridge Apartments']);
});

test('scrolling loads the next page', async ({ openApp }) => {
  const phone = await openApp();
  await phone.tapButton('Near me');
  await expect(phone.getHeading('Closest to you')).toBeVisible();
  await searchProperties(phone, 'austin');

  // The farthest of the 30 demo properties; a page has 20.
  await expect
    .poll(
      async () => {
        await phone.touchscreen.dragFinger({ x: 195, y: 700 }, { x: 195, y: 100 });
        return getCard(phone, 'Grackle Green').count();
      },
      { intervals: [0] },
    )
    .toBe(1);
});

test('previous results stay until the next response arrives', async ({ openApp }) => {
  const phone = await openApp();
  await phone.disableLongTimers();
  await phone.fillField('Search properties', 'juniper');
  await expect(getPropertyCards(phone)).toHaveText([/Juniper Court/]);
  const releaseRequests = await phone.network.holdRequests(/q=heron/);

  await Promise.all([
    phone.page.waitForRequest(/q=heron/),
    phone.fillField('Search properties', 'heron'),
  ]);
  await expect(getPropertyCards(phone)).toHaveText([/Juniper Court/]);

  await releaseRequests();
  await expect(getPropertyCards(phone)).toHaveText([/Heron Point/]);
});

test('a slow response never replaces a newer one', async ({ openApp }) => {
  const phone = await openApp();
  await phone.disableLongTimers();
  const releaseRequests = await phone.network.holdRequests(/q=heron/);
  await Promise.all([
    phone.page.waitForRequest(/q=heron/),
    phone.fillField('Search properties', 'heron'),
  ]);
  await phone.fillField('Search properties', 'juniper');
  await expect(getPropertyCards(phone)).toHaveText([/Juniper Court/]);

  await releaseRequests();
  await phone.waitForRender();

  await expect(getPropertyCards(phone)).toHaveText([/Juniper Court/]);
});

test('a failed search can be retried', async ({ addPhone }) => {
  const phone = await addPhone();
  await phone.disableLongTimers();
  const restoreRequests = await phone.network.rejectRequests(/^GET \/properties\?/);
  await phone.launchApp();
  await expect(phone.getText(OUTAGE_MESSAGE)).toBeVisible();

  restoreRequests();
  await phone.tapButton('Try again');

  await expect(phone.getHeading('Newly mapped')).toBeVisible();
});

test('an opened property is listed first under Recently opened', async ({ openApp }) => {
  const phone = await openApp();
  await openSearchResult(phone, 'redbud', 'Redbud Crossing');
  await expect(phone.getButton('Find a unit')).toBeVisible();

  await phone.tapButton('Back');
  await phone.tapButton('Clear');

  await expect(phone.getHeading('Recently opened')).toBeVisible();
  await expect(getPropertyCards(phone).first()).toContainText('Redbud Crossing');
});

test('Near me lists the nearest property first, with its distance', async ({ openApp }) => {
  const phone = await openApp();

  await phone.tapButton('Near me');

  await expect(phone.getHeading('Closest to you')).toBeVisible();
  await expect(getPropertyCards(phone).nth(0)).toHaveText(/Oak Ridge Apartments.*300 ft/);
  await expect(getPropertyCards(phone).nth(1)).toHaveText(/Juniper Court.*0\.4 mi/);
});

test('location is requested only when Near me is tapped', async ({ addPhone }) => {
  const phone = await addPhone({ ...BROWSER_LOCATION, permissions: undefined });
  const getRequestCount = () => phone.page.evaluate(() => window.positionRequestCount);
  await phone.page.addInitScript(countPositionRequests);
  await phone.launchApp();
  await openSearchResult(phone, 'juniper', 'Juniper Court');
  await phone.tapButton('Back');
  expect(await getRequestCount()).toBe(0);

  await phone.tapButton('Near me');

  await expect.poll(getRequestCount).toBeGreaterThan(0);
});

test('with location denied, Near me is hidden and text search works', async ({ openApp }) => {
  // Chromium denies every permission that is not in the list.
  const phone = await openApp({ ...BROWSER_LOCATION, permissions: [] });

  await phone.fillField('Search properties', 'juniper');

  await expect(getPropertyCards(phone)).toHaveText([/Juniper Court/]);
  await expect(phone.getButton('Near me')).toHaveCount(0);
});
