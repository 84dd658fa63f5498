import type { Property } from '@whichdoor/core/api/properties';
import { useEffect, useEffectEvent } from 'react';

import type { Account } from '@/lib/account/account';
import { getLatestProperty } from '@/lib/api/properties';
import { evictUnusedData } from '@/lib/offline/eviction';
import { showErrorToast } from '@/store/toast';

import { useAccount } from './useAccount';

async function saveRecent(account: Account, propertyId: string): Promise<void> {
  const { localData, favoriteSync, getServerTime } = account;
  const property = getLatestProperty(account, propertyId);
  if (property?.status !== 'active') return;
  await Promise.all([
    localData.recents.set(propertyId, getServerTime()),
    localData.properties.set(propertyId, property),
    favoriteSync.markOpened(propertyId),
  ]);
  await evictUnusedData(localData);
}

interface RecordRecentOptions {
  isPlaceholder: boolean;
  /** The recent is written once this is true, or when the screen closes. */
  isMapSettled: boolean;
  /** The full-size map is downloaded after the preview, so the two do not compete for bandwidth. */
  isPreviewLoaded: boolean;
}

/** Stores `property` as recently opened, with its current map. */
export function useRecordRecent(
  property: Property,
  { isPlaceholder, isMapSettled, isPreviewLoaded }: RecordRecentOptions,
): void {
  const account = useAccount();
  const isStorable = !isPlaceholder && property.status === 'active';
  const { currentMap } = property;

  const saveProperty = useEffectEvent(() => saveRecent(account, property.id).catch(showErrorToast));
  useEffect(() => {
    if (isStorable && isMapSettled) void saveProperty();
  }, [isStorable, isMapSettled]);

  const flushDeferredWrite = useEffectEvent(() => {
    if (!isMapSettled) void saveProperty();
  });
  useEffect(() => () => flushDeferredWrite(), []);

  useEffect(() => {
    if (isStorable && isPreviewLoaded && currentMap) {
      account.mapDownloader.prioritizeMap(currentMap);
    }
  }, [account, isStorable, isPreviewLoaded, currentMap]);
}
