import { screen } from '@testing-library/react-native';
import { ApiError } from '@whichdoor/core/api/errors';
import { performAction, pressButton, typeText } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';

let server;
let phone;

beforeEach(async () => {
  server = createServer();
  server.addProperty({ name: 'Oak Ridge' });
  server.addProperty({ name: 'Elm Terrace' });
  phone = await createSignedInPhone(server);
  await renderApp(phone);
});

const searchFor = (text) => typeText('Search properties', text);

test('previous results stay until the new ones arrive', async () => {
  await searchFor('oak');
  phone.network.delayResponses('searchProperties');

  await searchFor('elm');

  expect(screen.getByText('Oak Ridge')).toBeOnTheScreen();
});

test('a slow response does not replace a newer one', async () => {
  const releaseSlowResponse = phone.network.delayResponses('searchProperties');
  await searchFor('oak');
  phone.network.interceptRequests('searchProperties', (send) => send());
  await searchFor('elm');

  await performAction(releaseSlowResponse);

  expect(screen.getByText('Elm Terrace')).toBeOnTheScreen();
  expect(screen.queryByText('Oak Ridge')).toBeNull();
});

test('the next page of a short list loads without scrolling', async () => {
  const { items } = await server.driverApi.searchProperties({ q: 'austin' });
  const pages = [{ items: [items[0]], nextCursor: 'next' }, { items: [items[1]] }];
  phone.network.interceptRequests('searchProperties', async () => pages.shift());

  await searchFor('austin');

  expect(screen.getByText(items[1].name)).toBeOnTheScreen();
});

test('a search that failed offline is repeated on reconnect', async () => {
  await performAction(() => phone.network.setConnected(false));
  await searchFor('oak');

  await performAction(phone.reconnect);

  expect(screen.getByText('Oak Ridge')).toBeOnTheScreen();
});

test('location permission is requested only when Near me is tapped', async () => {
  const { requestPermission } = phone.services.locationProvider;
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton('Near me');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('Near me is hidden once location is denied', async () => {
  phone.services.locationProvider.requestPermission.mockResolvedValue('denied');
  await pressButton('Near me');

  expect(screen.queryByText('Near me')).toBeNull();
});

test('saved matches are labelled as such when the server returns an error', async () => {
  await searchFor('ridge');
  await pressButton(/Oak Ridge/);
  await pressButton('Back');
  phone.network.interceptRequests('searchProperties', () =>
    Promise.reject(new ApiError('unavailable', 'Try again.')),
  );

  await searchFor('oak');

  expect(screen.getByText('Showing saved properties only')).toBeOnTheScreen();
});
