import type { SecureStorage } from '@/device/services';

const SESSION_KEY = 'whichdoor-preview/session';

export const browserSecureStorage: SecureStorage = {
  readSession: async () => localStorage.getItem(SESSION_KEY),
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, session),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
};
