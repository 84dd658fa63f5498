import type { MapImage } from '@whichdoor/core/api/maps';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useLocalData';
import { useIsPrefetchingPreview } from '@/lib/api/map-previews';
import { getMapFileName } from '@/lib/offline/map-files';
import { showErrorToast } from '@/store/toast';

import { ApiImage } from './ApiImage';

interface ProgressiveMapImageProps {
  map: MapImage;
  propertyName: string;
  /** Loads the `full` size and decodes it without downscaling, for zooming. */
  isFullSize?: boolean;
  /** Called when the `preview` size or a stored `full` size has loaded. */
  onLoad?: () => void;
  onErrorChange: (hasError: boolean) => void;
}

/** Stacks the `thumb`, `preview` and `full` sizes, so the image sharpens without flicker. */
export function ProgressiveMapImage({
  map,
  propertyName,
  isFullSize = false,
  onLoad,
  onErrorChange,
}: ProgressiveMapImageProps): ReactNode {
  const { localData, mapDownloader, onlineStore } = useAccount();
  const thumbFile = useRecord(localData.mapFiles, getMapFileName(map, 'thumb'));
  const fullFile = useRecord(localData.mapFiles, getMapFileName(map, 'full'));
  const isDownloading = useRecord(mapDownloader, map.id) !== undefined;
  const isPrefetchingPreview = useIsPrefetchingPreview(map);
  const [isPreviewLoaded, setIsPreviewLoaded] = useState(false);

  // Android's image loader would not share an in-flight prefetch, and download the file again.
  const needsPreview = !fullFile && !isPrefetchingPreview;
  // `full` is requested after `preview`, so the two do not compete for bandwidth.
  const needsRemoteFull = isFullSize && isPreviewLoaded && !isDownloading;
  const layerProps = { contentFit: 'fill', allowDownscaling: !isFullSize } as const;

  function handleLoad(): void {
    onErrorChange(false);
    onLoad?.();
  }

  function handlePreviewLoad(): void {
    setIsPreviewLoaded(true);
    handleLoad();
  }

  function handleFullSizeError(): void {
    if (!fullFile) return;
    // A decode can also fail for lack of memory, so the file is deleted only if it can be replaced.
    if (onlineStore.getState()) localData.mapFiles.deleteFile(fullFile.name).catch(showErrorToast);
    else onErrorChange(true);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of ${propertyName}`}
      className="pointer-events-none flex-1"
    >
      <ApiImage
        testID="map-thumb"
        path={map.urls.thumb}
        localUri={thumbFile?.uri}
        contentFit="fill"
      />
      {(needsPreview || isPreviewLoaded) && (
        <ApiImage
          testID="map-preview"
          path={map.urls.preview}
          priority="high"
          onLoad={handlePreviewLoad}
          onError={() => onErrorChange(true)}
          {...layerProps}
        />
      )}
      {(fullFile || needsRemoteFull) && (
        <ApiImage
          testID="map-full"
          path={map.urls.full}
          localUri={fullFile?.uri}
          onLoad={handleLoad}
          onError={handleFullSizeError}
          {...layerProps}
        />
      )}
    </View>
  );
}
