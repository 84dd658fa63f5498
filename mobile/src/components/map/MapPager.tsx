import type { PropertyMap } from '@whichdoor/core/api/maps';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { useAccount, useIsOnline } from '@/hooks/useAccount';
import type { Size } from '@/lib/map/geometry';
import { hasFullSizeFile } from '@/lib/offline/map-files';

const SNAP_MOMENTUM_SECONDS = 0.2;

export interface ActiveMap {
  map: PropertyMap | undefined;
  index: number;
  selectIndex(index: number): void;
}

/** Defaults to the current map or, when offline, to the newest map that is stored on the device. */
export function useActiveMap(maps: PropertyMap[], initialMapId?: string): ActiveMap {
  const { mapFiles } = useAccount().localData;
  const isOnline = useIsOnline();
  const [selectedId, setSelectedId] = useState(initialMapId);

  const map =
    maps.find(({ id }) => id === selectedId) ??
    maps.find((candidate) => isOnline || hasFullSizeFile(mapFiles.store.getState(), candidate)) ??
    maps[0];
  return {
    map,
    index: map ? maps.indexOf(map) : 0,
    selectIndex: (index) => setSelectedId(maps[index]?.id),
  };
}

// Vertical drags are left to the parent scroll view, and two-pointer gestures to pinch zoom.
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-12, 12]).maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

interface MapPagerProps {
  maps: PropertyMap[];
  activeMap: ActiveMap;
  size: Size;
  isPagingEnabled?: boolean;
  renderMap: (map: PropertyMap, isActive: boolean) => ReactNode;
}

export function MapPager({
  maps,
  activeMap,
  size,
  isPagingEnabled = true,
  renderMap,
}: MapPagerProps): ReactNode {
  const carouselRef = useRef<CarouselRef>(null);
  const isSyncingIndexRef = useRef(false);
  const [defaultIndex] = useState(activeMap.index);

  // `activeMap.index` also changes without a swipe, when `maps` is refetched or the app goes offline.
  useEffect(() => {
    if (carouselRef.current?.getCurrentIndex() === activeMap.index) return;
    isSyncingIndexRef.current = true;
    carouselRef.current?.scrollTo({ index: activeMap.index, animated: false });
    isSyncingIndexRef.current = false;
  }, [activeMap.index]);

  function handleSnapToItem(index: number): void {
    // `scrollTo` also calls this, and must not turn the offline fallback into a selection.
    if (!isSyncingIndexRef.current) activeMap.selectIndex(index);
  }

  // With `keyExtractor`, the carousel would follow a superseded map instead of `activeMap.index`.
  return (
    <Carousel
      ref={carouselRef}
      data={maps}
      defaultIndex={Math.min(defaultIndex, maps.length - 1)}
      style={size}
      loop={false}
      // The default mode pages only on a flick, and reverts a drag that ends at rest.
      snapMode="nearest"
      snapMomentum={SNAP_MOMENTUM_SECONDS}
      overscrollEnabled={false}
      renderWindowSize={3}
      scrollEnabled={isPagingEnabled && maps.length > 1}
      onConfigurePanGesture={configurePanGesture}
      onSnapToItem={handleSnapToItem}
      renderItem={({ item, index }) => (
        <View key={item.id} style={size}>
          {renderMap(item, index === activeMap.index)}
        </View>
      )}
    />
  );
}
