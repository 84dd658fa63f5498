import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { GoogleLocationMap } from './GoogleLocationMap';
import { createDeviceServices } from './services';

const API_URL = 'https://api.example.com';

test('a trailing slash is removed from the API address', () => {
  expect(createDeviceServices(`${API_URL}/`).apiUrl).toBe(API_URL);
});

test('the location map is provided when this platform has a Google Maps key', () => {
  Constants.expoConfig.extra = { hasMapsKey: { [Platform.OS]: true } };
  expect(createDeviceServices(API_URL).LocationMap).toBe(GoogleLocationMap);
});

test('the location map is omitted when only the other platform has a key', () => {
  Constants.expoConfig.extra = { hasMapsKey: { ios: true, android: true, [Platform.OS]: false } };
  expect(createDeviceServices(API_URL).LocationMap).toBeUndefined();
});
