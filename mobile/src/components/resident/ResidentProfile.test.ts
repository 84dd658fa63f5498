import { screen } from '@testing-library/react-native';
import { LOOKUPS_PER_HOUR } from '@whichdoor/core/limits';
import { setAppState } from '@whichdoor/test/app/app-state';
import {
  advanceAppTime,
  emitLayout,
  performAction,
  pressButton,
  typeText,
} from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';
import { MINUTE } from '@whichdoor/test/support/clock';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

const PROFILE = {
  resId: 'K7P2QX',
  firstName: 'Dana',
  street: '9 Elsewhere Ln',
  phone: '+15125550142',
  unitNumber: '1204',
  gateCode: '#0412*',
  deliveryNotes: 'Leave it behind the planter',
};

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  server.addResident({ ...PROFILE, unitFloor: 0, propertyId: property.id });
  phone = await createSignedInPhone(server);
  await renderApp(phone);
  await openRoute('/resid');
});

async function lookUpResident(resId = PROFILE.resId) {
  await typeText('ResID', resId);
  await pressButton('Look up');
}

async function openResidentMap() {
  await emitLayout();
  await pressButton('Show on map');
  await emitLayout();
}

async function spendLookups(count) {
  for (let index = 0; index < count; index += 1) await server.driverApi.lookUpResident('AAAAAA');
}

const queryGateCode = () => screen.queryByText(PROFILE.gateCode, { includeHiddenElements: true });

describe('the gate code', () => {
  beforeEach(() => lookUpResident());

  test('is not rendered until it is tapped', () => {
    expect(screen.getByText('Deliver to Dana')).toBeOnTheScreen();
    expect(queryGateCode()).toBeNull();
  });

  test('is revealed without a network', async () => {
    await performAction(() => phone.network.setConnected(false));
    await pressButton(/Gate code/);

    expect(queryGateCode()).toBeOnTheScreen();
  });

  test.each([
    ['on a second tap', () => pressButton(/Gate code/)],
    ['when another tab opens', () => openRoute('/favorites')],
    ['when the map opens', openResidentMap],
    ['in the app switcher', () => performAction(() => setAppState('inactive'))],
    ['in the background', () => performAction(() => setAppState('background'))],
    ['at the next lookup', () => typeText('ResID', '').then(() => lookUpResident())],
  ])('is hidden %s', async (_, performTrigger) => {
    await pressButton(/Gate code/);
    expect(queryGateCode()).toBeOnTheScreen();

    await performTrigger();

    expect(queryGateCode()).toBeNull();
  });
});

describe('a profile', () => {
  test('and its map write nothing to storage or to files', async () => {
    const entriesBefore = new Map(phone.storage.entries);

    await lookUpResident();
    await pressButton(/Gate code/);
    await openResidentMap();

    expect(phone.storage.entries).toEqual(entriesBefore);
    expect(phone.documents.listFileNames()).toEqual([]);
  });

  test("is not stored when its property's Detail is opened", async () => {
    await lookUpResident();
    await pressButton(/Property details/);
    await advanceAppTime();

    const storedText = JSON.stringify([...phone.storage.entries]);
    expect(storedText).toContain(property.id);
    expect(Object.values(PROFILE).filter((value) => storedText.includes(value))).toEqual([]);
  });

  test('is not passed to the map in route parameters', async () => {
    const pushRoute = jest.spyOn(router, 'push');
    await lookUpResident();
    await openResidentMap();

    expect(pushRoute).toHaveBeenLastCalledWith('/resident-map');
  });

  test('is kept without another lookup after a call', async () => {
    await lookUpResident();
    await pressButton(/^Call/);
    await performAction(() => setAppState('background'));
    await performAction(() => setAppState('active'));

    expect(phone.services.systemApps.openUrl).toHaveBeenCalledWith('tel:+15125550142');
    expect(screen.getByText('Deliver to Dana')).toBeOnTheScreen();
    expect(phone.network.countRequests('lookUpResident')).toBe(1);
  });

  test('closes its map when it expires', async () => {
    await lookUpResident();
    await openResidentMap();

    await advanceAppTime(30 * MINUTE);
    await advanceAppTime();

    expect(screen.getByRole('button', { name: 'Look up' })).toBeOnTheScreen();
  });

  test('shows floor 0', async () => {
    await lookUpResident();
    expect(screen.getByLabelText('Floor 0')).toBeOnTheScreen();
  });
});

describe('a lookup', () => {
  test('ignores case, spaces and dashes', async () => {
    await lookUpResident(' k7p-2qx ');
    expect(screen.getByText('Deliver to Dana')).toBeOnTheScreen();
  });

  test('of a malformed ResID sends no request', async () => {
    await lookUpResident('K7P');

    expect(screen.getByText('A ResID has 6 to 10 letters and digits.')).toBeOnTheScreen();
    expect(phone.network.countRequests('lookUpResident')).toBe(0);
  });

  test('of an unknown ResID is announced to screen readers', async () => {
    await lookUpResident('ZZZZZZ');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'No resident with that ID',
    );
  });

  test('keeps the ResID when it needs a connection', async () => {
    phone.network.setReachable(false);
    await lookUpResident();

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('K7P2QX')).toBeOnTheScreen();
  });

  test('warns when five are left', async () => {
    await spendLookups(LOOKUPS_PER_HOUR - 6);
    await lookUpResident();

    expect(screen.getByText('5 lookups left this hour')).toBeOnTheScreen();
  });

  test('over the limit says when the next is possible', async () => {
    await spendLookups(LOOKUPS_PER_HOUR);
    await lookUpResident();

    expect(screen.getByText(/Your next one is at \d+:\d\d [AP]M/)).toBeOnTheScreen();
  });
});

test("the property's score follows a newer one that Detail loaded", async () => {
  await lookUpResident();
  for (let index = 0; index < 3; index += 1) server.addSurvey(property.id);
  await advanceAppTime(MINUTE);

  await openRoute(`/property/${property.id}`);
  await performAction(() => router.back());

  expect(screen.getByLabelText('Score 50 out of 100')).toBeOnTheScreen();
});
