import type { Property } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';

import { RoundButton } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useLocalData';
import { triggerHaptic } from '@/lib/haptics';
import { showErrorToast } from '@/store/toast';

export function FavoriteButton({ property }: { property: Property }): ReactNode {
  const { localData, favoriteSync } = useAccount();
  const isFavorite = useRecord(localData.favorites, property.id)?.isFavorite ?? false;

  function toggleFavorite(): void {
    triggerHaptic();
    const write = isFavorite
      ? favoriteSync.removeFavorite(property.id)
      : favoriteSync.addFavorite(property);
    write.catch(showErrorToast);
  }

  return (
    <RoundButton
      isFloating
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'star' : 'foreground'}
      label={isFavorite ? 'Remove from My Properties' : 'Save to My Properties'}
      onPress={toggleFavorite}
    />
  );
}
