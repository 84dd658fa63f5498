import { advanceTime, SECOND } from '@whichdoor/test/app/time';
import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { expoLocationProvider } from './location-provider';

jest.mock('expo-location');

const LOCATION = { coords: { latitude: 30.2, longitude: -97.8 } };
const POSITION = { lat: 30.2, lng: -97.8 };

beforeEach(() => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

test('a recent position is returned without waiting for a fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue(LOCATION);
  expect(await expoLocationProvider.getPosition()).toEqual(POSITION);
});

test('a new fix is used when there is no recent position', async () => {
  getCurrentPositionAsync.mockResolvedValue(LOCATION);
  expect(await expoLocationProvider.getPosition()).toEqual(POSITION);
});

test('a fix that hangs gives null after eight seconds', async () => {
  const handlePosition = jest.fn();
  expoLocationProvider.getPosition().then(handlePosition);

  await advanceTime(8 * SECOND);

  expect(handlePosition).toHaveBeenCalledWith(null);
});

test('disabled location services give null', async () => {
  getLastKnownPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await expoLocationProvider.getPosition()).toBeNull();
});
