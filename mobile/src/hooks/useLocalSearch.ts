import type { Position } from '@whichdoor/core/api/fields';
import type { SearchResult } from '@whichdoor/core/api/search';
import { createLocalSearch } from '@whichdoor/core/search/local';
import { MemoryIndex } from '@whichdoor/core/search/retrieval/memory-index';
import { useEffect, useMemo } from 'react';

import { useAccount } from './useAccount';
import { useRecords } from './useLocalData';

const INDEX_BATCH_SIZE = 10;
const INDEX_BATCH_INTERVAL_MS = 20;

/** Searches the favorites and recents that are stored on the device. */
export function useLocalSearch(queryText: string, position: Position | null): SearchResult[] {
  const propertiesById = useRecords(useAccount().localData.properties);
  const { index, searchProperties } = useMemo(() => {
    const properties = [...propertiesById.values()];
    const newIndex = new MemoryIndex(properties);
    return { index: newIndex, searchProperties: createLocalSearch(properties, newIndex) };
  }, [propertiesById]);

  // Indexing hundreds of properties at once would block the first keystroke.
  useEffect(() => {
    const timer = setInterval(() => {
      const remainingCount = index.indexPendingProperties(INDEX_BATCH_SIZE);
      if (remainingCount === 0) clearInterval(timer);
    }, INDEX_BATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [index]);

  return useMemo(
    () => searchProperties(queryText, position ?? undefined),
    [searchProperties, queryText, position],
  );
}
