import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'com.whichdoor.pro';
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

/** Android limits AsyncStorage to 6 MB by default; 1,000 favorites with notes can exceed that. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    gradle.modResults = [...others, { type: 'property', key, value: '64' }];
    return gradle;
  });
}

export default withLargerAsyncStorage({
  name: 'Whichdoor',
  slug: 'whichdoor',
  version: '1.0.0',
  scheme: 'whichdoor',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#D2400A',
    },
    // WRITE_EXTERNAL_STORAGE is not blocked: the camera requires it on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#141519' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Whichdoor uses your location to show nearby properties first, and to place a property that you add.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links CoreMotion, and App Store Connect rejects that without this string.
        motionUsagePermission: 'Whichdoor does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Whichdoor uses the camera to photograph property maps.',
        photosPermission: 'Whichdoor lets you choose a photo of a property map to upload.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
  extra: {
    hasMapsKey: { ios: Boolean(GOOGLE_MAPS_IOS_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  },
});
