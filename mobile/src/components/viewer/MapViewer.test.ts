import { screen } from '@testing-library/react-native';
import { readFile } from '@whichdoor/test/app/fake-file-system';
import { getMapImageProps } from '@whichdoor/test/app/images';
import { emitLayout, performAction, pressButton, typeText } from '@whichdoor/test/app/interactions';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { openRoute, renderApp } from '@whichdoor/test/app/render-app';
import { createServer } from '@whichdoor/test/app/server';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const CAROUSEL_GESTURE_ID = 'rnrc-gesture-handler';
const PINS = [{ x: 0.2, y: 0.3, building: '12', units: '1201-1216' }];

let phone;

beforeEach(async () => {
  const server = createServer();
  const { id } = await server.addMappedProperty();
  server.addMap(id, { pins: PINS });
  await server.driverApi.putFavorite(id);
  phone = await createSignedInPhone(server);
  await renderApp(phone);
  await openRoute(`/property/${id}/map`);
  await emitLayout();
});

const isGestureEnabled = (testId) => getByGestureTestId(testId).config.enabled;

const getFullSizeImageProps = () => getMapImageProps('full')[0];

test('the carousel pages only while the map is not zoomed', async () => {
  expect(isGestureEnabled(CAROUSEL_GESTURE_ID)).toBe(true);

  await pressButton('Zoom in');
  expect(isGestureEnabled(CAROUSEL_GESTURE_ID)).toBe(false);

  await pressButton('Zoom out');
  expect(isGestureEnabled(CAROUSEL_GESTURE_ID)).toBe(true);
});

test('a stored map is decoded from its file without downscaling', () => {
  const props = getFullSizeImageProps();

  expect(props.source.uri).toMatch(/^file:/);
  expect(props.allowDownscaling).toBe(false);
});

test('a typed unit is marked', async () => {
  await typeText('Unit or building', '1204');
  expect(screen.getByTestId('unit-marker')).toBeOnTheScreen();
});

test('an unknown unit marks nothing', async () => {
  await typeText('Unit or building', '9904');

  expect(screen.getByText(/No match/)).toBeOnTheScreen();
  expect(screen.queryByTestId('unit-marker')).toBeNull();
});

test('a stored map that fails to decode offline is not deleted', async () => {
  const { source } = getFullSizeImageProps();
  await performAction(() => phone.network.setConnected(false));

  await performAction(() => getFullSizeImageProps().onError());

  expect(readFile(source.uri).byteCount).toBeGreaterThan(0);
});
