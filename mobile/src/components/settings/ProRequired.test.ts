import { screen } from '@testing-library/react-native';
import { pressButton } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';

const FREE_EMAIL = 'free@example.com';

let server;
let phone;

beforeEach(async () => {
  server = createServer();
  phone = await createSignedInPhone(server, FREE_EMAIL);
  await renderApp(phone);
});

test('a link to a Pro screen is ignored', async () => {
  await openRoute('/resid');
  expect(screen.getByRole('button', { name: 'Check again' })).toBeOnTheScreen();
});

test('checking again opens Search once Pro has been granted', async () => {
  server.addUser({ email: FREE_EMAIL, pro: true });
  await pressButton('Check again');

  expect(screen.getByText('Find a property')).toBeOnTheScreen();
});

test('Support works without Pro', async () => {
  await pressButton('Support');
  await pressButton('Send');

  expect(phone.services.mailComposer.composeMail).toHaveBeenCalledWith(
    expect.objectContaining({ to: 'support@example.com' }),
  );
});

test('the account can be deleted without Pro', async () => {
  await pressButton('Delete account');
  await pressButton('Delete my account');

  expect(phone.network.countRequests('deleteAccount')).toBe(1);
  expect(screen.getByText('Continue with email')).toBeOnTheScreen();
});
