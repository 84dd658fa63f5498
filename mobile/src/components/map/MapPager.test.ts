import { screen } from '@testing-library/react-native';
import { emitLayout, performAction } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';

describe('an outage before the current map has downloaded', () => {
  let phone;

  beforeEach(async () => {
    const server = createServer();
    const property = await server.addMappedProperty();
    phone = await createSignedInPhone(server);
    await phone.addFavorite(property);
    server.addMap(property.id);
    phone.network.delayResponses('downloadFile');
    await renderApp(phone);
    await openRoute(`/property/${property.id}`);
    await emitLayout();
    await performAction(() => phone.network.setConnected(false));
  });

  test('shows the stored older map', () => {
    expect(screen.getByText(/^2 \/ 2/)).toBeOnTheScreen();
  });

  test('returns to the current map on reconnect', async () => {
    await performAction(() => phone.network.setConnected(true));
    expect(screen.getByText('1 / 2 · Current')).toBeOnTheScreen();
  });
});
