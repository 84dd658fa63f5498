import AsyncStorage from '@react-native-async-storage/async-storage';

import { connectOverHttp } from '@/lib/api/http-client';

import type { Services } from '../services';
import { storeEntitlements } from './entitlements';
import { openDocumentDirectory } from './file-directory';
import { GoogleLocationMap, hasMapsKey } from './GoogleLocationMap';
import { createLocationProvider } from './location-provider';
import { expoMailComposer } from './mail';
import { uploadFile } from './multipart';
import { expoNetworkMonitor } from './network';
import { expoPhotoPicker } from './photo-picker';
import { expoSecureStorage } from './secure-storage';
import { expoSystemApps } from './system-apps';

export function createDeviceServices(serverUrl: string): Services {
  const apiUrl = serverUrl.replace(/\/+$/, '');
  return {
    apiUrl,
    connectApi: connectOverHttp({ baseUrl: apiUrl, sendMultipart: uploadFile }),
    secureStorage: expoSecureStorage,
    storage: AsyncStorage,
    openDirectory: openDocumentDirectory,
    locationProvider: createLocationProvider(),
    networkMonitor: expoNetworkMonitor,
    photoPicker: expoPhotoPicker,
    mailComposer: expoMailComposer,
    systemApps: expoSystemApps,
    entitlements: storeEntitlements,
    // MapView crashes the app when it mounts without an API key.
    LocationMap: hasMapsKey() ? GoogleLocationMap : undefined,
  };
}
