import type { Property } from '@whichdoor/core/api/properties';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Account } from '@/lib/account/account';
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

/**
 * Stores `property` as recently opened. Its full-size map is downloaded only after the returned
 * callback reports that the preview has loaded, so the two do not compete for bandwidth.
 */
export function useRecordRecent(property: Property, isPlaceholder: boolean): () => void {
  const account = useAccount();
  const [isPreviewLoaded, setIsPreviewLoaded] = useState(false);
  const isStorable = !isPlaceholder && property.status === 'active';
  const { currentMap } = property;

  const saveProperty = useEffectEvent(() => saveRecent(account, property));
  useEffect(() => {
    if (isStorable) saveProperty().catch(showErrorToast);
  }, [isStorable]);

  useEffect(() => {
    if (isStorable && isPreviewLoaded && currentMap) {
      account.mapDownloader.prioritizeMap(currentMap);
    }
  }, [account, isStorable, isPreviewLoaded, currentMap]);

  return () => setIsPreviewLoaded(true);
}
