import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { distanceMeters } from '@whichdoor/core/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScoreRing } from '@/components/score/ScoreRing';
import { Text } from '@/components/ui';
import { useLocation } from '@/hooks/useAccount';
import { formatDistance, formatFullAddress, formatMonth } from '@/lib/format';

export function PropertyHeading({
  property,
  map,
}: {
  property: Property;
  map: PropertyMap | undefined;
}): ReactNode {
  const { position } = useLocation();
  const captions = [
    position && `${formatDistance(distanceMeters(position, property))} away`,
    map && `Map added ${formatMonth(map.addedAt)}`,
  ].filter(Boolean);

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <Text role="heading" variant="name">
          {property.name}
        </Text>
        <Text variant="detail" color="muted">
          {formatFullAddress(property)}
        </Text>
        {captions.length > 0 && (
          <Text variant="caption" color="muted">
            {captions.join(' · ')}
          </Text>
        )}
      </View>
      <ScoreRing score={property.score} size="medium" />
    </View>
  );
}
