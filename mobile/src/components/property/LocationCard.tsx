import type { Property } from '@whichdoor/core/api/properties';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { useServices } from '@/device/context';
import { useIsOnline } from '@/hooks/useAccount';
import { formatFullAddress } from '@/lib/format';

export function LocationCard({ property }: { property: Property }): ReactNode {
  const { LocationMap } = useServices();
  const isOnline = useIsOnline();
  // Initialized once, so that a flapping connection does not shift the layout.
  const [isMapVisible, setIsMapVisible] = useState(isOnline);

  return (
    <Card>
      {LocationMap && isMapVisible && (
        <View
          aria-hidden
          className="pointer-events-none h-32 overflow-hidden rounded-t-[15px] bg-fill"
        >
          <LocationMap position={property} onError={() => setIsMapVisible(false)} />
        </View>
      )}
      <View className="flex-row items-center gap-2.5 p-3.5">
        <Icon name="location-outline" color="muted" />
        <Text selectable variant="detail" color="muted" className="flex-1">
          {formatFullAddress(property)}
        </Text>
      </View>
    </Card>
  );
}
