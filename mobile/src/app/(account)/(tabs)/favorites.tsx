import { useState, type ReactNode } from 'react';

import { FavoriteList } from '@/components/favorites/FavoriteList';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen, TextButton } from '@/components/ui';
import { useFavoriteProperties } from '@/hooks/useSavedProperties';

export default function FavoritesRoute(): ReactNode {
  const favorites = useFavoriteProperties();
  const [isEditing, setIsEditing] = useState(false);
  const editButton = (
    <TextButton label={isEditing ? 'Done' : 'Edit'} onPress={() => setIsEditing(!isEditing)} />
  );

  return (
    <Screen>
      <TabHeader title="My Properties" action={(favorites.length > 0 || isEditing) && editButton}>
        <OfflineBanner detail="Showing saved maps." />
      </TabHeader>
      <FavoriteList favorites={favorites} isEditing={isEditing} />
    </Screen>
  );
}
