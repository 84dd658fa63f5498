import * as SecureStore from 'expo-secure-store';

import { expoSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('a session stored in format version 1 is read', async () => {
  await SecureStore.setItemAsync('whichdoor.v1.session', 'stored');
  expect(await expoSecureStorage.readSession()).toBe('stored');
});

test('a session is excluded from transfers to another device', async () => {
  await expoSecureStorage.writeSession('session');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('whichdoor.v1.session', 'session', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a deleted session reads as null', async () => {
  await expoSecureStorage.writeSession('session');
  await expoSecureStorage.deleteSession();

  expect(await expoSecureStorage.readSession()).toBeNull();
});
