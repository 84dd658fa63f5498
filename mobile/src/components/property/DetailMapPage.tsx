import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MapPlaceholder } from '@/components/map/MapPlaceholder';
import { ProgressiveMapImage } from '@/components/map/ProgressiveMapImage';
import { StaticPins } from '@/components/map/StaticPins';
import { fitSize, type Size } from '@/lib/map/geometry';

const MAX_TAP_DISTANCE = 10;

interface DetailMapPageProps {
  property: Property;
  map: PropertyMap;
  pageSize: Size;
  markedPins: Pin[];
  onLoad: () => void;
  /** Called after a successful or a failed load. */
  onLoadEnd?: () => void;
  onPress: () => void;
}

export function DetailMapPage({
  property,
  map,
  pageSize,
  markedPins,
  onLoad,
  onLoadEnd,
  onPress,
}: DetailMapPageProps): ReactNode {
  const [hasError, setHasError] = useState(false);
  // A Pressable would also fire after a swipe, because the page moves with the pointer.
  const tap = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(onPress);

  function handleErrorChange(isError: boolean): void {
    setHasError(isError);
    onLoadEnd?.();
  }

  return (
    <View className="flex-1 items-center justify-center">
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={fitSize(map, pageSize)}>
          <ProgressiveMapImage
            map={map}
            propertyName={property.name}
            onLoad={onLoad}
            onErrorChange={handleErrorChange}
          />
          <StaticPins pins={markedPins} />
        </View>
      </GestureDetector>
      {hasError && <MapPlaceholder property={property} reason="loadError" />}
    </View>
  );
}
