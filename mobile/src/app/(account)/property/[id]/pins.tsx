import type { Property } from '@whichdoor/core/api/properties';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PinEditor } from '@/components/pins/PinEditor';
import { PropertyLoader } from '@/components/property/PropertyLoader';
import { NotFoundScreen } from '@/components/shell/QueryFallback';

export default function PinsRoute(): ReactNode {
  const { mapId } = useLocalSearchParams<{ mapId?: string }>();

  function renderEditor(property: Property): ReactNode {
    const map = mapId ? property.maps.find(({ id }) => id === mapId) : property.maps[0];
    if (!map) return <NotFoundScreen message="That map is no longer available." />;
    return <PinEditor key={map.id} property={property} map={map} />;
  }

  return <PropertyLoader requiresFreshData>{renderEditor}</PropertyLoader>;
}
