import { randomUUID } from 'expo-crypto';

import type { KeyValueStorage, Services } from '@/device/services';

const INSTALLATION_ID_KEY = 'whichdoor/installation-id';

async function createInstallationId(storage: KeyValueStorage): Promise<string> {
  const id = randomUUID();
  await storage.setItem(INSTALLATION_ID_KEY, id);
  return id;
}

export async function getInstallationId(storage: KeyValueStorage): Promise<string> {
  return (await storage.getItem(INSTALLATION_ID_KEY)) ?? createInstallationId(storage);
}

/** The iOS keychain survives an uninstall, and a new install must not inherit its session. */
export async function clearSessionOnFirstRun({ storage, secureStorage }: Services): Promise<void> {
  if (await storage.getItem(INSTALLATION_ID_KEY)) return;
  // The id is stored last, so that a failed deletion is repeated at the next launch.
  await secureStorage.deleteSession();
  await createInstallationId(storage);
}
