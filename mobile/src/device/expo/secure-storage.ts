import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../services';

const SESSION_KEY = 'whichdoor.v1.session';
// Readable when iOS launches the app on a locked device, and excluded from device transfers.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStorage: SecureStorage = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
  writeSession: (session) => SecureStore.setItemAsync(SESSION_KEY, session, KEYCHAIN_OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
};
