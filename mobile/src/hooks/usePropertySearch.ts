import type { Position } from '@whichdoor/core/api/fields';
import type { SearchResult } from '@whichdoor/core/api/search';
import { useMemo } from 'react';

import type { Pagination } from '@/components/shell/CardList';
import { truncateSearchText } from '@/lib/address';
import { flattenPages } from '@/lib/api/query-cache';
import { useServerSearch } from '@/lib/api/search';

import { useIsOnline } from './useAccount';
import { useDebouncedValue } from './useDebouncedValue';
import { useLocalSearch } from './useLocalSearch';

const SEARCH_DEBOUNCE_MS = 120;
const SLOW_RESPONSE_MS = 500;

export interface PropertySearch {
  results: SearchResult[];
  /** The query that produced `results`. It can lag behind the input. */
  queryText: string;
  status: 'loading' | 'success' | 'offline' | 'error';
  error: unknown;
  pagination?: Pagination;
  refetch(): void;
}

/** Returns local matches immediately, and replaces them when the server responds. */
export function usePropertySearch(inputText: string, position: Position | null): PropertySearch {
  const isOnline = useIsOnline();
  const queryText = truncateSearchText(inputText.trim());
  const debouncedText = useDebouncedValue(queryText, SEARCH_DEBOUNCE_MS);
  const isResponseSlow = useDebouncedValue(queryText, SLOW_RESPONSE_MS) === queryText;
  const localResults = useLocalSearch(queryText, position);
  const serverQuery = useServerSearch({ q: debouncedText, ...position });
  const serverResults = useMemo(() => flattenPages(serverQuery.data), [serverQuery.data]);

  const serverQueryText = serverQuery.data?.pages[0]?.queryText;
  const base = { queryText, error: serverQuery.error, refetch: () => void serverQuery.refetch() };

  if (!isOnline) return { ...base, status: 'offline', results: localResults };
  if (serverQueryText === queryText) {
    return { ...base, status: 'success', results: serverResults, pagination: serverQuery };
  }
  if (serverQuery.error) return { ...base, status: 'error', results: localResults };

  const localFullMatches = queryText ? localResults.filter(({ match }) => match === 'full') : [];
  // Previous results that contain the best local match stay, so the list does not flicker per key.
  const hasBestLocalMatch =
    serverQueryText && serverResults.some(({ id }) => id === localFullMatches[0]?.id);
  if (localFullMatches.length > 0 && (isResponseSlow || !hasBestLocalMatch)) {
    return { ...base, status: 'loading', results: localFullMatches };
  }
  return {
    ...base,
    status: 'loading',
    results: serverResults,
    queryText: serverQueryText ?? queryText,
  };
}
