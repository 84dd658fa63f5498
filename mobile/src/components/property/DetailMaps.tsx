import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MapPager, type ActiveMap } from '@/components/map/MapPager';
import { MapPlaceholder } from '@/components/map/MapPlaceholder';
import { clampValue, type Size } from '@/lib/map/geometry';

import { DetailMapPage } from './DetailMapPage';

const MIN_PAGE_HEIGHT = 200;
const MAX_SCREEN_HEIGHT_FRACTION = 0.45;

interface DetailMapsProps {
  property: Property;
  activeMap: ActiveMap;
  /** Pins of the active map. */
  markedPins: Pin[];
  canMountPager: boolean;
  onLoad: () => void;
  onPress: () => void;
}

function usePageSize(newestMap: PropertyMap | undefined): Size {
  const { width, height } = useSafeAreaFrame();
  const naturalHeight = newestMap ? (width * newestMap.height) / newestMap.width : 0;
  const maxHeight = height * MAX_SCREEN_HEIGHT_FRACTION;
  return { width, height: clampValue(naturalHeight, [MIN_PAGE_HEIGHT, maxHeight]) };
}

/**
 * A single map is a static page. A search result has only the current map, so older ones can arrive
 * later. The static page then stays until the pager has loaded the same image, to avoid a flicker.
 */
export function DetailMaps({
  activeMap,
  markedPins,
  canMountPager,
  ...pageProps
}: DetailMapsProps): ReactNode {
  const { maps } = pageProps.property;
  const hasSeveralMaps = maps.length > 1;
  const pageSize = usePageSize(maps[0]);
  const [isStatic, setIsStatic] = useState(!hasSeveralMaps);
  // A page that loaded before it became active reports no further load.
  if (isStatic && activeMap.index > 0) setIsStatic(false);
  const hasPager = !isStatic || (hasSeveralMaps && canMountPager);

  function renderPagerPage(map: PropertyMap, isActive: boolean): ReactNode {
    return (
      <DetailMapPage
        {...pageProps}
        map={map}
        pageSize={pageSize}
        markedPins={isActive ? markedPins : []}
        onLoadEnd={isActive ? () => setIsStatic(false) : undefined}
      />
    );
  }

  return (
    <View className="bg-panel pb-5">
      <View style={{ height: pageSize.height }}>
        {isStatic && activeMap.map && (
          <View key={activeMap.map.id} className="absolute inset-0">
            <DetailMapPage
              {...pageProps}
              map={activeMap.map}
              pageSize={pageSize}
              markedPins={markedPins}
            />
          </View>
        )}
        {hasPager && (
          <View aria-hidden={isStatic} collapsable={false}>
            <MapPager
              maps={maps}
              activeMap={activeMap}
              size={pageSize}
              renderMap={renderPagerPage}
            />
          </View>
        )}
        {!activeMap.map && <MapPlaceholder property={pageProps.property} reason="noMap" />}
      </View>
    </View>
  );
}
