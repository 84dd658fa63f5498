import { randomUUID } from 'expo-crypto';

import type { KeyValueStorage } from '@/device/services';

const INSTALLATION_ID_KEY = 'whichdoor/installation-id';

interface Installation {
  id: string;
  isFirstRun: boolean;
}

/** Generates and stores the installation id on the first call after an install. */
export async function getInstallation(storage: KeyValueStorage): Promise<Installation> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return { id: storedId, isFirstRun: false };

  const id = randomUUID();
  await storage.setItem(INSTALLATION_ID_KEY, id);
  return { id, isFirstRun: true };
}
