import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';

import { CardList } from '@/components/shell/CardList';
import { useTabBarInset } from '@/components/shell/FloatingTabBar';
import { Button, EmptyState } from '@/components/ui';
import { useAccount, useServerTime } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { SavedProperty } from '@/hooks/useSavedProperties';
import { formatRecentDay } from '@/lib/format';

import { FavoriteRow } from './FavoriteRow';

function EmptyFavorites(): ReactNode {
  return (
    <EmptyState
      icon="star"
      title="Save properties with the star"
      message="Their maps and your notes stay on this phone, so they open with no signal."
    >
      <Button icon="search" label="Go to Search" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

export function FavoriteList({
  favorites,
  isEditing,
}: {
  favorites: SavedProperty[];
  isEditing: boolean;
}): ReactNode {
  const { favoriteSync } = useAccount();
  const now = useServerTime();
  const bottomInset = useTabBarInset();
  const pullFavorites = useAsyncAction(favoriteSync.requestPull);
  const listRef = useRef<FlatList<SavedProperty>>(null);
  useScrollToTop(listRef);

  return (
    <CardList
      ref={listRef}
      data={favorites}
      keyExtractor={({ property }) => property.id}
      renderItem={({ item }) => (
        <FavoriteRow
          {...item}
          caption={formatRecentDay(item.lastOpenedAt, now)}
          isEditing={isEditing}
        />
      )}
      bottomInset={bottomInset}
      refreshing={pullFavorites.isPending}
      onRefresh={pullFavorites.execute}
      ListEmptyComponent={EmptyFavorites}
    />
  );
}
