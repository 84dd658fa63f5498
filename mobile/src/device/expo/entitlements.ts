import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreProof } from '@whichdoor/core/api/entitlement';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getInstallationId } from '@/lib/account/installation';
import type { ApiClient } from '@/lib/api/client';

import type { Entitlements } from '../services';

const RECEIPT_FILE_NAMES = ['receipt', 'sandboxReceipt'];

async function readAppStoreProof(): Promise<StoreProof | null> {
  const container = Paths.document.parentDirectory;
  const candidates = RECEIPT_FILE_NAMES.map((name) => new File(container, 'StoreKit', name));
  const receipt = candidates.find((file) => file.exists);
  return receipt ? { store: 'app_store', receipt: await receipt.base64() } : null;
}

async function requestPlayStoreProof(api: ApiClient): Promise<StoreProof | null> {
  const cloudProject = process.env.EXPO_PUBLIC_PLAY_CLOUD_PROJECT;
  if (!cloudProject) return null;

  // Imported lazily because Expo Go lacks the native module.
  const integrity = await import('@expo/app-integrity');
  await integrity.prepareIntegrityTokenProviderAsync(cloudProject);
  const { challenge } = await api.createChallenge();
  const integrityToken = await integrity.requestIntegrityCheckAsync(challenge);
  const installId = await getInstallationId(AsyncStorage);
  return { store: 'play_store', integrityToken, challenge, installId };
}

export const storeEntitlements: Entitlements = {
  async isProActive(api) {
    const stored = await api.getEntitlement();
    if (stored.pro) return true;

    const proof = await (Platform.OS === 'ios' ? readAppStoreProof() : requestPlayStoreProof(api));
    if (!proof) return false;
    const verified = await api.proveEntitlement(proof);
    return verified.pro;
  },
};
