import type { MapImage } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { useState, type ReactNode } from 'react';

import { MapPlaceholder } from '@/components/map/MapPlaceholder';
import { ProgressiveMapImage } from '@/components/map/ProgressiveMapImage';

import { ZoomableView, type ZoomableViewProps } from './ZoomableView';

interface ZoomableMapProps extends Omit<ZoomableViewProps, 'imageSize' | 'children'> {
  property: Property;
  map: MapImage;
  /** False for an off-screen page, which then loads only the `preview` size. */
  isVisible?: boolean;
}

export function ZoomableMap({
  property,
  map,
  isVisible = true,
  ...props
}: ZoomableMapProps): ReactNode {
  const [hasError, setHasError] = useState(false);
  return (
    <>
      <ZoomableView imageSize={map} {...props}>
        <ProgressiveMapImage
          map={map}
          propertyName={property.name}
          isFullSize={isVisible}
          onErrorChange={setHasError}
        />
      </ZoomableView>
      {hasError && <MapPlaceholder property={property} reason="loadError" />}
    </>
  );
}
