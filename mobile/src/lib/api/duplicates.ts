import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Position } from '@whichdoor/core/api/fields';
import type { SearchResult } from '@whichdoor/core/api/search';

import { useAccount } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import type { ApiClient } from './client';

const DEBOUNCE_MS = 400;
const MIN_QUERY_LENGTH = 3;
const MAX_DUPLICATE_COUNT = 3;
const SAME_SITE_METERS = 250;
const SAME_CITY_METERS = 50_000;

interface NewProperty {
  name: string;
  address: string;
  position: Position | null;
}

async function fetchPossibleDuplicates(
  api: ApiClient,
  { name, address, position }: NewProperty,
): Promise<SearchResult[]> {
  async function searchWithin(q: string, maxMeters: number): Promise<SearchResult[]> {
    const { items } = await api.searchProperties({ q, ...position });
    return items.filter(
      ({ match, distanceMeters }) => match === 'full' && (distanceMeters ?? 0) <= maxMeters,
    );
  }

  const queries = [address, name].filter((text) => text.length >= MIN_QUERY_LENGTH);
  const searches = queries.map((text) => searchWithin(text, SAME_CITY_METERS));
  if (position) searches.unshift(searchWithin('', SAME_SITE_METERS));

  const results = (await Promise.all(searches)).flat();
  const resultsById = new Map(results.map((result) => [result.id, result]));
  return [...resultsById.values()].slice(0, MAX_DUPLICATE_COUNT);
}

/** Existing properties that share the position, address or name of a property being added. */
export function usePossibleDuplicates({ name, address, position }: NewProperty): SearchResult[] {
  const { api } = useAccount();
  const newProperty = {
    name: useDebouncedValue(name.trim(), DEBOUNCE_MS),
    address: useDebouncedValue(address.trim(), DEBOUNCE_MS),
    position,
  };
  const query = useQuery({
    queryKey: ['duplicates', newProperty],
    queryFn: () => fetchPossibleDuplicates(api, newProperty),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  return query.data ?? [];
}
