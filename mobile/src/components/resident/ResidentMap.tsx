import type { Pin, PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { findUnit } from '@whichdoor/core/units/match';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { MapPlaceholder } from '@/components/map/MapPlaceholder';
import { ProgressiveMapImage } from '@/components/map/ProgressiveMapImage';
import { StaticPins } from '@/components/map/StaticPins';
import { OverlayLabel, ScalingPressable } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { clampValue, fitSize, type Size } from '@/lib/map/geometry';
import { summarizeUnitMatch } from '@/lib/map/unit-labels';

const CROP_ZOOM = 1.2;

/** Crops around a single pin. With no pin, or several, the whole map is shown. */
function getImageFrame(map: PropertyMap, viewport: Size, [pin, ...otherPins]: Pin[]): ViewStyle {
  if (!pin || otherPins.length > 0) return fitSize(map, viewport);

  const scale = CROP_ZOOM * Math.max(viewport.width / map.width, viewport.height / map.height);
  const width = map.width * scale;
  const height = map.height * scale;
  const left = clampValue(viewport.width / 2 - pin.x * width, [viewport.width - width, 0]);
  const top = clampValue(viewport.height / 2 - pin.y * height, [viewport.height - height, 0]);
  return { position: 'absolute', left, top, width, height };
}

export function ResidentMap({ property, unit }: { property: Property; unit: string }): ReactNode {
  const [viewport, handleLayout] = useLayoutSize();
  const [hasError, setHasError] = useState(false);
  const [map] = property.maps;
  const match = map ? findUnit(map.pins, unit) : null;
  const pins = match?.pins ?? [];

  return (
    <View className="h-44 overflow-hidden rounded-card bg-panel" onLayout={handleLayout}>
      {map && viewport && (
        <ScalingPressable
          aria-label="Show on map"
          containerClassName="flex-1"
          className="items-center justify-center"
          onPress={() => router.push('/resident-map')}
        >
          <View style={getImageFrame(map, viewport, pins)}>
            <ProgressiveMapImage
              map={map}
              propertyName={property.name}
              onErrorChange={setHasError}
            />
            <StaticPins pins={pins} />
          </View>
          <View className="absolute bottom-2 right-2">
            <OverlayLabel icon="expand" label={match ? summarizeUnitMatch(match) : 'Open map'} />
          </View>
        </ScalingPressable>
      )}
      {(!map || hasError) && (
        <MapPlaceholder property={property} reason={map ? 'loadError' : 'noMap'} />
      )}
    </View>
  );
}
