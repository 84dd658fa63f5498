import type { Property } from '@whichdoor/core/api/properties';
import { useMemo } from 'react';

import type { Records } from '@/lib/offline/collection';

import { useAccount } from './useAccount';
import { useRecords } from './useLocalData';

export interface SavedProperty {
  property: Property;
  lastOpenedAt: number;
}

type OpenedEntry = [propertyId: string, lastOpenedAt: number];

function sortByLastOpened(entries: OpenedEntry[], properties: Records<Property>): SavedProperty[] {
  return entries
    .flatMap(([id, lastOpenedAt]) => {
      const property = properties.get(id);
      return property ? { property, lastOpenedAt } : [];
    })
    .sort((a, b) => b.lastOpenedAt - a.lastOpenedAt);
}

export function useFavoriteProperties(): SavedProperty[] {
  const { localData } = useAccount();
  const favorites = useRecords(localData.favorites);
  const properties = useRecords(localData.properties);

  return useMemo(() => {
    const entries = [...favorites]
      .filter(([, { isFavorite }]) => isFavorite)
      .map(([id, { lastOpenedAt }]): OpenedEntry => [id, lastOpenedAt]);
    return sortByLastOpened(entries, properties);
  }, [favorites, properties]);
}

export function useRecentProperties(): SavedProperty[] {
  const { localData } = useAccount();
  const recents = useRecords(localData.recents);
  const properties = useRecords(localData.properties);
  return useMemo(() => sortByLastOpened([...recents], properties), [recents, properties]);
}
