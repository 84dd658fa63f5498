import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MapPager, type ActiveMap } from '@/components/map/MapPager';
import { MapPlaceholder } from '@/components/map/MapPlaceholder';
import { ProgressiveMapImage } from '@/components/map/ProgressiveMapImage';
import { StaticPins } from '@/components/map/StaticPins';
import { clampValue, fitSize, type Size } from '@/lib/map/geometry';

const MAX_TAP_DISTANCE = 10;
const MIN_PAGE_HEIGHT = 200;
const MAX_SCREEN_HEIGHT_FRACTION = 0.45;

interface DetailMapsProps {
  property: Property;
  activeMap: ActiveMap;
  /** Pins of the active map. */
  markedPins: Pin[];
  onLoad: () => void;
  onPress: () => void;
}

interface MapPageProps extends Omit<DetailMapsProps, 'activeMap'> {
  map: PropertyMap;
  pageSize: Size;
}

function MapPage({
  property,
  map,
  pageSize,
  markedPins,
  onLoad,
  onPress,
}: MapPageProps): ReactNode {
  const [hasError, setHasError] = useState(false);
  // A Pressable would also fire after a swipe, because the page moves with the pointer.
  const tap = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(onPress);

  return (
    <View className="flex-1 items-center justify-center">
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={fitSize(map, pageSize)}>
          <ProgressiveMapImage
            map={map}
            propertyName={property.name}
            onLoad={onLoad}
            onErrorChange={setHasError}
          />
          <StaticPins pins={markedPins} />
        </View>
      </GestureDetector>
      {hasError && <MapPlaceholder property={property} reason="loadError" />}
    </View>
  );
}

export function DetailMaps({ activeMap, markedPins, ...pageProps }: DetailMapsProps): ReactNode {
  const { maps } = pageProps.property;
  const screen = useSafeAreaFrame();
  const naturalHeight = maps[0] ? (screen.width * maps[0].height) / maps[0].width : 0;
  const height = clampValue(naturalHeight, [
    MIN_PAGE_HEIGHT,
    screen.height * MAX_SCREEN_HEIGHT_FRACTION,
  ]);
  const pageSize = { width: screen.width, height };

  return (
    <View className="bg-panel pb-5">
      <View style={{ height }}>
        {activeMap.map ? (
          <MapPager
            maps={maps}
            activeMap={activeMap}
            size={pageSize}
            renderMap={(map, isActive) => (
              <MapPage
                {...pageProps}
                map={map}
                pageSize={pageSize}
                markedPins={isActive ? markedPins : []}
              />
            )}
          />
        ) : (
          <MapPlaceholder property={pageProps.property} reason="noMap" />
        )}
      </View>
    </View>
  );
}
