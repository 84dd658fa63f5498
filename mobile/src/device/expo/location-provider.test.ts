import { advanceTime, SECOND } from '@whichdoor/test/app/time';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { createLocationProvider } from './location-provider';

jest.mock('expo-location');

const LOCATION = { coords: { latitude: 30.2, longitude: -97.8 } };
const POSITION = { lat: 30.2, lng: -97.8 };

let provider;

beforeEach(() => {
  provider = createLocationProvider();
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

test('a recent position is returned without waiting for a fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue(LOCATION);
  expect(await provider.getPosition()).toEqual(POSITION);
});

test('a new fix is used when there is no recent position', async () => {
  getCurrentPositionAsync.mockResolvedValue(LOCATION);
  expect(await provider.getPosition()).toEqual(POSITION);
});

test('a fix that hangs gives null after eight seconds', async () => {
  const handlePosition = jest.fn();
  provider.getPosition().then(handlePosition);

  await advanceTime(8 * SECOND);

  expect(handlePosition).toHaveBeenCalledWith(null);
});

test('disabled location services give null', async () => {
  getLastKnownPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await provider.getPosition()).toBeNull();
});

test('an expired one-time permission can be requested again', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await provider.getPermission()).toBe('undetermined');
});

test('a permission that cannot be requested again is denied', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await provider.getPermission()).toBe('denied');
});

test('a permission that the user has just denied stays denied', async () => {
  const response = { status: 'denied', canAskAgain: true };
  requestForegroundPermissionsAsync.mockResolvedValue(response);
  getForegroundPermissionsAsync.mockResolvedValue(response);

  await provider.requestPermission();

  expect(await provider.getPermission()).toBe('denied');
});
