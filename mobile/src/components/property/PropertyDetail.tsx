import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { findUnit } from '@whichdoor/core/units/match';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { useActiveMap } from '@/components/map/MapPager';
import { NoteCard } from '@/components/notes/NoteCard';
import { ScoreCard } from '@/components/score/ScoreCard';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Notice } from '@/components/ui';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useRecordRecent } from '@/hooks/useRecordRecent';
import { openPropertyScreen } from '@/lib/navigation';

import { DetailActionBar } from './DetailActionBar';
import { DetailHeader } from './DetailHeader';
import { DetailMaps } from './DetailMaps';
import { DetailMenus } from './DetailMenus';
import { FeatureChips } from './Features';
import { LocationCard } from './LocationCard';
import { PropertyHeading } from './PropertyHeading';
import { UnitNotice } from './UnitNotice';

/** The longest that the rest of the screen waits for the map's preview. */
const PREVIEW_TIMEOUT_MS = 600;

interface PropertyDetailProps {
  property: Property;
  isPlaceholder: boolean;
  /** The unit extracted from the search text, or an empty string. */
  unit: string;
}

const DetailSections = memo(function DetailSections({
  property,
  map,
}: {
  property: Property;
  map: PropertyMap | undefined;
}): ReactNode {
  return (
    <>
      <FeatureChips features={property.features} />
      <NoteCard propertyId={property.id} />
      <ScoreCard property={property} />
      <LocationCard property={property} />
      <DetailMenus property={property} map={map} />
    </>
  );
});

export function PropertyDetail({ property, isPlaceholder, unit }: PropertyDetailProps): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const activeMap = useActiveMap(property.maps);
  const { map } = activeMap;
  const [isPreviewLoaded, setIsPreviewLoaded] = useState(false);
  const hasTimedOut = useHasElapsed(map ? PREVIEW_TIMEOUT_MS : 0);
  // Rendering the sections, the pager or the list of recents any earlier would delay the map.
  const isMapSettled = isPreviewLoaded || hasTimedOut;
  const isFullyRendered = useDeferredValue(isMapSettled, false);
  useRecordRecent(property, { isPlaceholder, isMapSettled, isPreviewLoaded });
  const unitMatch = useMemo(() => (map ? findUnit(map.pins, unit) : null), [map, unit]);

  function openViewer(focus?: 'unit'): void {
    openPropertyScreen(property.id, 'map', { mapId: map?.id, unit, focus });
  }

  return (
    <View className="flex-1 bg-page">
      <DetailHeader
        property={property}
        map={map}
        scrollOffset={scrollOffset}
        onOpenViewer={() => openViewer()}
      />
      <Animated.ScrollView ref={scrollRef}>
        <DetailMaps
          property={property}
          activeMap={activeMap}
          markedPins={unitMatch?.pins ?? []}
          canMountPager={isFullyRendered}
          onLoad={() => setIsPreviewLoaded(true)}
          onPress={() => openViewer()}
        />
        <View className="-mt-5 rounded-t-3xl bg-page">
          <View className="w-full max-w-content gap-4 self-center px-gutter pb-6 pt-5">
            <PropertyHeading property={property} map={map} />
            <OfflineBanner detail="Showing what's saved." />
            {property.status === 'hidden' && (
              <Notice
                tone="warning"
                icon="eye-off-outline"
                message="Hidden. Drivers can't find this property."
              />
            )}
            {unit !== '' && map && !isPlaceholder && (
              <UnitNotice unit={unit} match={unitMatch} hasPins={map.pins.length > 0} />
            )}
            {isFullyRendered && <DetailSections property={property} map={map} />}
          </View>
        </View>
      </Animated.ScrollView>
      <DetailActionBar
        property={property}
        map={map}
        hasUnitMatch={unitMatch !== null}
        onOpenViewer={openViewer}
      />
    </View>
  );
}
