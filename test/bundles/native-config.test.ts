import { beforeAll, expect, test } from 'vitest';

import { introspectConfig } from './expo-cli';

let build;

beforeAll(async () => {
  build = await introspectConfig({
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  });
});

function listAndroidPermissions({ isRemoved }) {
  return build.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('both platforms use the same application id', () => {
  expect(build.config.ios.bundleIdentifier).toBe('com.whichdoor.pro');
  expect(build.config.android.package).toBe('com.whichdoor.pro');
});

test('iOS declares only the purpose strings that the linked libraries require', () => {
  const entries = Object.entries(build.infoPlist).filter(([key]) => /UsageDescription$/.test(key));
  const customText = expect.stringMatching(/^Whichdoor /);

  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: customText,
    NSLocationWhenInUseUsageDescription: customText,
    NSMotionUsageDescription: customText,
    NSPhotoLibraryUsageDescription: customText,
  });
});

test('iOS does not query which other apps are installed', () => {
  expect(build.infoPlist.LSApplicationQueriesSchemes).toBeUndefined();
});

test('iOS requires HTTPS outside the local network', () => {
  expect(build.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the Android manifest requests only permissions that the app uses', () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("the Android manifest removes the libraries' unused permissions", () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('the Android AsyncStorage limit is raised to 64 MB', () => {
  expect(build.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
  );
});

test('each Google Maps key is written to its platform', () => {
  expect(build.infoPlist.GMSApiKey).toBe('ios-key');
  expect(build.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

test('the app is told which platform has no Google Maps key', async () => {
  const { config } = await introspectConfig({
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_KEY: '',
  });
  expect(config.extra.hasMapsKey).toEqual({ ios: true, android: false });
});
