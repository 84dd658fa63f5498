import { screen } from '@testing-library/react-native';
import { setAppState } from '@whichdoor/test/app/app-state';
import { rejectOnAbort } from '@whichdoor/test/app/fake-network';
import {
  advanceAppTime,
  emitLayout,
  performAction,
  pressButton,
  typeText,
} from '@whichdoor/test/app/interactions';
import { createPhone, createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer, DRIVER_EMAIL } from '@whichdoor/test/app/server';
import { SECOND } from '@whichdoor/test/app/time';
import { latestCode } from '@whichdoor/test/support/codes';

import { connectOverHttp } from '@/lib/api/http-client';

const OFFLINE_BANNER = /You're offline/;

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty({ name: 'Oak Ridge Apartments' });
  phone = await createSignedInPhone(server);
  await phone.addFavorite(property);
  await phone.saveNote(property, 'North gate');
});

async function signInThroughScreens(email) {
  await pressButton('Continue with email');
  await typeText('Email', email);
  await pressButton('Send code');
  await typeText('Sign-in code', latestCode(server.inbox));
}

test('signing in opens Search', async () => {
  await renderApp(createPhone(server));
  await signInThroughScreens(DRIVER_EMAIL);

  expect(screen.getByText('Find a property')).toBeOnTheScreen();
});

describe('a cold start while the API is unreachable', () => {
  beforeEach(async () => {
    phone.network.setReachable(false);
    await renderApp(phone);
  });

  test('searches saved properties, with typos, under the offline banner', async () => {
    await typeText('Search properties', 'oak rigde');

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('Oak Ridge Apartments')).toBeOnTheScreen();
  });

  test("shows a favorite's map and note", async () => {
    await openRoute('/favorites');
    await pressButton(/Oak Ridge Apartments/);
    await emitLayout();

    expect(screen.getByTestId('map-full')).toBeOnTheScreen();
    expect(screen.getByText('North gate')).toBeOnTheScreen();
  });

  test('recovers without user action', async () => {
    phone.network.setReachable(true);
    await advanceAppTime(10 * SECOND);

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });
});

describe('a server that hangs', () => {
  beforeEach(async () => {
    globalThis.fetch = (_url, { signal }) => rejectOnAbort(signal);
    phone.services.connectApi = connectOverHttp({ baseUrl: phone.services.apiUrl });
    await renderApp(phone);
    await typeText('Search properties', 'oak');
  });

  test('does not delay saved matches', () => {
    expect(screen.getByText('Oak Ridge Apartments')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('puts the app in offline mode after four seconds', async () => {
    await advanceAppTime(4 * SECOND);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });
});

test('Detail shows the old map offline when the newer one was never downloaded', async () => {
  server.addMap(property.id);
  phone.network.failRequests('downloadFile', new Error('connection reset'));
  await phone.restartApp();
  phone.network.setReachable(false);

  await renderApp(phone);
  await openRoute(`/property/${property.id}`);
  await emitLayout();

  const [{ uri }] = screen.getByTestId('map-full').props.source;
  expect(uri).toContain(property.currentMap.id);
});

test('My Properties says "Saved offline" only once the file is stored', async () => {
  phone.documents.deleteAllFiles();
  const releaseResponses = phone.network.delayResponses('downloadFile');
  await renderApp(phone);
  await openRoute('/favorites');
  expect(screen.queryByText('Saved offline')).toBeNull();

  await performAction(releaseResponses);

  expect(screen.getByText('Saved offline')).toBeOnTheScreen();
});

describe('a 401 while a note is being edited', () => {
  beforeEach(async () => {
    await renderApp(phone);
    await openRoute(`/property/${property.id}/note`);
    await typeText('Note', 'South gate');
    await phone.revokeSession();
    await performAction(() => setAppState('active'));
  });

  test('returns to sign-in', () => {
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });

  test('keeps the typed text for the next sign-in', async () => {
    await signInThroughScreens(DRIVER_EMAIL);
    await openRoute(`/property/${property.id}/note`);

    expect(screen.getByDisplayValue('South gate')).toBeOnTheScreen();
  });

  test('shows the next account an empty My Properties', async () => {
    server.addUser({ email: 'other@example.com' });
    await signInThroughScreens('other@example.com');
    await openRoute('/favorites');

    expect(screen.getByText('Save properties with the star')).toBeOnTheScreen();
  });
});
