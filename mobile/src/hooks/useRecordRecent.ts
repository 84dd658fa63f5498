import type { Property } from '@whichdoor/core/api/properties';
import { useEffect, useEffectEvent } from 'react';

import type { Account } from '@/lib/account/account';
import { isPropertyFresh } from '@/lib/api/properties';
import { evictUnusedData } from '@/lib/offline/eviction';
import { showErrorToast } from '@/store/toast';

import { useAccount } from './useAccount';

async function saveRecent(
  { localData, favoriteSync, getServerTime }: Account,
  property: Property,
): Promise<void> {
  await Promise.all([
    localData.recents.set(property.id, getServerTime()),
    localData.properties.set(property.id, property),
    favoriteSync.markOpened(property.id),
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

  const saveProperty = useEffectEvent(() => saveRecent(account, property).catch(showErrorToast));
  useEffect(() => {
    if (isStorable && isMapSettled) void saveProperty();
  }, [isStorable, isMapSettled]);

  const flushDeferredWrite = useEffectEvent(() => {
    // A 404 also closes the screen, and its cached property must not be stored.
    if (isStorable && !isMapSettled && isPropertyFresh(account, property.id)) void saveProperty();
  });
  useEffect(() => () => flushDeferredWrite(), []);

  useEffect(() => {
    if (isStorable && isPreviewLoaded && currentMap) {
      account.mapDownloader.prioritizeMap(currentMap);
    }
  }, [account, isStorable, isPreviewLoaded, currentMap]);
}
