import type { Property } from '@whichdoor/core/api/properties';
import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStore } from 'zustand';

import { PropertyCard } from '@/components/property/PropertyCard';
import { Icon, RoundButton, Tag, Text } from '@/components/ui';
import { useAccount, useIsOnline } from '@/hooks/useAccount';
import type { SavedProperty } from '@/hooks/useSavedProperties';
import { triggerHaptic } from '@/lib/haptics';
import { openProperty } from '@/lib/navigation';
import { hasFullSizeFile } from '@/lib/offline/map-files';
import { showErrorToast, showToast } from '@/store/toast';

const REMOVE_SWIPE_DISTANCE = 96;

function OfflineStatusTag({ property: { currentMap } }: { property: Property }): ReactNode {
  const { mapFiles } = useAccount().localData;
  const isOnline = useIsOnline();
  const isStored = useStore(
    mapFiles.store,
    (files) => currentMap !== null && hasFullSizeFile(files, currentMap),
  );

  if (!currentMap) return <Tag label="No map yet" />;
  if (isStored) return <Tag tone="success" icon="checkmark-circle" label="Saved offline" />;
  return (
    <Tag
      tone="warning"
      icon="cloud-download-outline"
      label={isOnline ? 'Saving map' : 'Map not saved'}
    />
  );
}

function renderSwipeBackground(): ReactNode {
  return (
    <View aria-hidden className="flex-1 items-end justify-center rounded-card bg-danger pr-6">
      <View className="items-center gap-1">
        <Icon name="trash-outline" size={24} color="on-accent" />
        <Text variant="label" color="on-accent">
          Remove
        </Text>
      </View>
    </View>
  );
}

interface FavoriteRowProps extends SavedProperty {
  caption: string;
  isEditing: boolean;
}

export const FavoriteRow = memo(function FavoriteRow({
  property,
  lastOpenedAt,
  caption,
  isEditing,
}: FavoriteRowProps): ReactNode {
  const { favoriteSync } = useAccount();
  const isSwipingRef = useRef(false);

  function removeFavorite(): void {
    triggerHaptic();
    const undoRemoval = (): void =>
      void favoriteSync.addFavorite(property, lastOpenedAt).catch(showErrorToast);
    showToast({
      message: `Removed ${property.name}`,
      action: { label: 'Undo', onPress: undoRemoval },
    });
    favoriteSync.removeFavorite(property.id).catch(showErrorToast);
  }

  function handlePress(): void {
    // Releasing a swipe can also fire the card's `onPress`.
    if (!isSwipingRef.current) openProperty(property.id);
  }

  return (
    <View className="justify-center">
      <ReanimatedSwipeable
        containerStyle={{ overflow: 'visible' }}
        rightThreshold={REMOVE_SWIPE_DISTANCE}
        renderRightActions={renderSwipeBackground}
        onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
        onSwipeableClose={() => (isSwipingRef.current = false)}
        onSwipeableOpen={removeFavorite}
      >
        <PropertyCard
          property={property}
          tag={<OfflineStatusTag property={property} />}
          caption={caption}
          accessory={isEditing ? <View className="w-[46px]" /> : undefined}
          onPress={handlePress}
        />
      </ReanimatedSwipeable>
      {isEditing && (
        <View className="absolute right-2.5">
          <RoundButton
            icon="trash-outline"
            color="danger"
            label={`Remove ${property.name}`}
            onPress={removeFavorite}
          />
        </View>
      )}
    </View>
  );
});
