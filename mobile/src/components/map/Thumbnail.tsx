import type { MapImage } from '@whichdoor/core/api/maps';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useLocalData';
import { getMapFileName } from '@/lib/offline/map-files';

import { ApiImage } from './ApiImage';

/** The icon stays visible while `children` is absent, loading or broken. */
export function Thumbnail({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      aria-hidden
      className="pointer-events-none h-16 w-16 items-center justify-center overflow-hidden rounded-control bg-fill min-[360px]:h-[76px] min-[360px]:w-[76px]"
    >
      <Icon name="map-outline" size={26} color="muted" />
      {children}
    </View>
  );
}

function MapThumbnailImage({ map }: { map: MapImage }): ReactNode {
  const file = useRecord(useAccount().localData.mapFiles, getMapFileName(map, 'thumb'));
  return <ApiImage path={map.urls.thumb} localUri={file?.uri} priority="low" />;
}

export function MapThumbnail({ map }: { map: MapImage | null }): ReactNode {
  return <Thumbnail>{map && <MapThumbnailImage map={map} />}</Thumbnail>;
}
