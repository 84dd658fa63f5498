import type { Pin } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MapPager, useActiveMap } from '@/components/map/MapPager';
import { MapPlaceholder } from '@/components/map/MapPlaceholder';
import { ScrollScreen } from '@/components/ui';
import { formatMapPage } from '@/lib/format';
import { getFocusLongEdge } from '@/lib/map/camera';

import { UnitMarkers } from './UnitMarkers';
import { UnitPanel } from './UnitPanel';
import { useUnitSearch } from './useUnitSearch';
import { ViewerFrame } from './ViewerFrame';
import { ZoomableMap } from './ZoomableMap';

const NO_PINS: Pin[] = [];

interface MapViewerProps {
  property: Property;
  fallbackHref: Href;
  initialMapId?: string;
  initialUnit?: string;
  focusesUnitField?: boolean;
}

export function MapViewer({
  property,
  fallbackHref,
  initialMapId,
  initialUnit = '',
  focusesUnitField = false,
}: MapViewerProps): ReactNode {
  const { maps } = property;
  const activeMap = useActiveMap(maps, initialMapId);
  const [isZoomed, setIsZoomed] = useState(false);
  const pins = activeMap.map?.pins ?? NO_PINS;
  const search = useUnitSearch(pins, initialUnit);

  if (!activeMap.map) {
    return (
      <ScrollScreen title={property.name} fallbackHref={fallbackHref}>
        <MapPlaceholder property={property} reason="noMap" />
      </ScrollScreen>
    );
  }

  const showsPageLabel = !isZoomed || !activeMap.map.isCurrent;
  const activePageProps = {
    focusPoint: search.activePin,
    focusLongEdge: search.activePin && getFocusLongEdge(activeMap.map, pins, search.activePin),
    overlay: search.match && <UnitMarkers match={search.match} activeIndex={search.activeIndex} />,
    onZoomChange: setIsZoomed,
  };

  return (
    <ViewerFrame
      title={property.name}
      subtitle={showsPageLabel ? formatMapPage(activeMap.map, maps) : undefined}
      fallbackHref={fallbackHref}
      panel={pins.length > 0 && <UnitPanel search={search} autoFocus={focusesUnitField} />}
    >
      {({ ref, ...layoutProps }) => (
        <MapPager
          maps={maps}
          activeMap={activeMap}
          size={layoutProps.viewport}
          isPagingEnabled={!isZoomed}
          renderMap={(map, isActive) => (
            <ZoomableMap
              property={property}
              map={map}
              isVisible={isActive}
              {...layoutProps}
              {...(isActive && { ref, ...activePageProps })}
            />
          )}
        />
      )}
    </ViewerFrame>
  );
}
