import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PropertyLoader } from '@/components/property/PropertyLoader';
import { MapViewer } from '@/components/viewer/MapViewer';
import { buildPropertyHref } from '@/lib/navigation';

export default function MapRoute(): ReactNode {
  const { mapId, unit, focus } = useLocalSearchParams<{
    mapId?: string;
    unit?: string;
    focus?: 'unit';
  }>();
  return (
    <PropertyLoader>
      {(property) => (
        <MapViewer
          property={property}
          fallbackHref={buildPropertyHref(property.id)}
          initialMapId={mapId}
          initialUnit={unit}
          focusesUnitField={focus === 'unit'}
        />
      )}
    </PropertyLoader>
  );
}
