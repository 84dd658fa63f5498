import { screen } from '@testing-library/react-native';
import { performAction, pressButton, typeText } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { Modal, Platform } from 'react-native';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let server;
let phone;
let propertyId;

beforeEach(async () => {
  server = createServer();
  propertyId = server.addProperty();
  phone = await createSignedInPhone(server);
  await renderApp(phone);
  await openRoute(`/property/${propertyId}`);
  await pressButton(/My notes/);
  await typeText('Note', 'North gate');
});

test('the system back action asks before discarding typed text', async () => {
  await performAction(() => router.back());
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed write is shown and keeps the text', async () => {
  phone.storage.isFull = true;
  await pressButton('Save');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('North gate')).toBeOnTheScreen();
});

describe('a note saved offline', () => {
  beforeEach(async () => {
    await performAction(() => phone.network.setConnected(false));
    await pressButton('Save');
  });

  async function reconnectAfterNewerEdit() {
    const updatedAt = new Date().toISOString();
    await server.driverApi.putNote(propertyId, { text: 'South gate', updatedAt });
    await performAction(phone.reconnect);
  }

  test('is marked as waiting until it is synced', async () => {
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

    await performAction(phone.reconnect);

    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  test('can be copied after it loses to a newer edit', async () => {
    await reconnectAfterNewerEdit();
    await pressButton('Copy my text');

    expect(setStringAsync).toHaveBeenCalledWith('North gate');
  });

  test('shows its conflict in a Modal only where Modals can overlap', async () => {
    await reconnectAfterNewerEdit();

    expect(screen.getByText("Your note wasn't saved")).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });
});
