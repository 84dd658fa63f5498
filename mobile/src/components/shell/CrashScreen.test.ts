import { screen } from '@testing-library/react-native';
import { pressButton } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';

function CrashingMap() {
  throw new Error('render failed');
}

beforeEach(async () => {
  const server = createServer();
  const phone = await createSignedInPhone(server);
  phone.services.LocationMap = CrashingMap;
  await renderApp(phone);

  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openRoute(`/property/${server.addProperty()}`);
  logError.mockRestore();
});

test('a screen that throws is replaced by an explanation', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('the button returns to Search', async () => {
  await pressButton('Back to Search');
  expect(screen.getByText('Find a property')).toBeOnTheScreen();
});
