import AsyncStorage from '@react-native-async-storage/async-storage';

import { expoMailComposer } from '@/device/expo/mail';
import { expoNetworkMonitor } from '@/device/expo/network';
import { expoPhotoPicker } from '@/device/expo/photo-picker';
import { expoSystemApps } from '@/device/expo/system-apps';
import type { Services } from '@/device/services';
import { connectOverHttp } from '@/lib/api/http-client';

import { openIndexedDbDirectory } from './file-directory';
import { previewLocationProvider } from './location-provider';
import { sendMultipartWithXhr } from './multipart';
import { SchematicLocationMap } from './SchematicLocationMap';
import { browserSecureStorage } from './secure-storage';
import { readPreviewSetting } from './settings';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    connectApi: connectOverHttp({ baseUrl: apiUrl, sendMultipart: sendMultipartWithXhr }),
    secureStorage: browserSecureStorage,
    storage: AsyncStorage,
    openDirectory: openIndexedDbDirectory,
    locationProvider: previewLocationProvider,
    networkMonitor: expoNetworkMonitor,
    photoPicker: {
      ...expoPhotoPicker,
      requestCameraPermission: async () => readPreviewSetting('isCameraAllowed'),
    },
    mailComposer: {
      composeMail: async (draft) =>
        readPreviewSetting('hasMailAccount') && expoMailComposer.composeMail(draft),
    },
    systemApps: {
      buildDirectionsUrl: expoSystemApps.buildDirectionsUrl,
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openSettings: () => Promise.reject(new Error('openSettings is not supported in a browser.')),
    },
    entitlements: { isProActive: async (api) => (await api.getEntitlement()).pro },
    LocationMap: SchematicLocationMap,
  };
}
