import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { OverlayLabel, RoundButton, ScalingPressable, Text } from '@/components/ui';
import { formatMapPage } from '@/lib/format';
import { goBack } from '@/lib/navigation';

const TITLE_SCROLL_THRESHOLD = 220;

interface DetailHeaderProps {
  property: Property;
  map: PropertyMap | undefined;
  scrollOffset: SharedValue<number>;
  onOpenViewer: () => void;
}

/** Shows the map's page counter, or the property name once the map has scrolled away. */
export function DetailHeader({
  property,
  map,
  scrollOffset,
  onOpenViewer,
}: DetailHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const [showsTitle, setShowsTitle] = useState(false);

  useAnimatedReaction(
    () => scrollOffset.get() > TITLE_SCROLL_THRESHOLD,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(setShowsTitle, isPastThreshold);
    },
  );

  return (
    <View className="bg-panel" style={{ paddingTop: top }}>
      <View className="h-[68px] w-full max-w-content flex-row items-center gap-2 self-center px-4">
        <RoundButton isFloating icon="chevron-back" label="Back" onPress={() => goBack()} />
        <View className="flex-1">
          {showsTitle && (
            <Text aria-hidden variant="strong" numberOfLines={1} className="text-center">
              {property.name}
            </Text>
          )}
          {!showsTitle && map && (
            <ScalingPressable
              aria-label="Open map full screen"
              className="min-h-12 items-center justify-center"
              onPress={onOpenViewer}
            >
              <OverlayLabel
                icon={map.isCurrent ? 'expand' : undefined}
                label={formatMapPage(map, property.maps) ?? 'Tap to zoom'}
              />
            </ScalingPressable>
          )}
        </View>
        <View className="w-12">
          {property.status === 'active' && <FavoriteButton property={property} />}
        </View>
      </View>
    </View>
  );
}
