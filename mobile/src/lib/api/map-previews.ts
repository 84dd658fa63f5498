import { useIsFetching } from '@tanstack/react-query';
import type { MapImage } from '@whichdoor/core/api/maps';
import { Image } from 'expo-image';

import { QUERY_KEYS } from './query-cache';
import type { Account } from '../account/account';
import { hasFullSizeFile } from '../offline/map-files';

/** Downloads the `preview` size into the image cache, unless the `full` size is stored. */
export async function prefetchPreview(account: Account, map: MapImage): Promise<void> {
  if (hasFullSizeFile(account.localData.mapFiles.store.getState(), map)) return;
  await account.queryClient.prefetchQuery({
    queryKey: QUERY_KEYS.mapPreview(map.id),
    async queryFn() {
      // `Image.prefetch` would download at low priority on iOS.
      const image = await Image.loadAsync(account.getRemoteFile(map.urls.preview));
      image.release();
      return null;
    },
  });
}

export function useIsPrefetchingPreview(map: MapImage): boolean {
  return useIsFetching({ queryKey: QUERY_KEYS.mapPreview(map.id) }) > 0;
}
