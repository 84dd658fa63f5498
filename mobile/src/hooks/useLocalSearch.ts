import type { Position } from '@whichdoor/core/api/fields';
import type { Property } from '@whichdoor/core/api/properties';
import type { SearchResult } from '@whichdoor/core/api/search';
import { createLocalSearch } from '@whichdoor/core/search/local';
import { MemoryIndex } from '@whichdoor/core/search/retrieval/memory-index';
import { useEffect, useMemo, useState } from 'react';

import { useAccount } from './useAccount';
import { useRecords } from './useLocalData';

const INDEX_BATCH_SIZE = 10;
const INDEX_BATCH_INTERVAL_MS = 20;

/** Searches the favorites and recents that are stored on the device. */
export function useLocalSearch(queryText: string, position: Position | null): SearchResult[] {
  const propertiesById = useRecords(useAccount().localData.properties);
  const properties = useMemo(() => [...propertiesById.values()], [propertiesById]);
  const [index] = useState(() => new MemoryIndex<Property>());

  // Indexing hundreds of properties at once would block the first keystroke.
  useEffect(() => {
    const timer = setInterval(() => {
      const remainingCount = index.syncProperties(properties, INDEX_BATCH_SIZE);
      if (remainingCount === 0) clearInterval(timer);
    }, INDEX_BATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [index, properties]);

  return useMemo(() => {
    const searchProperties = createLocalSearch(properties, index);
    return searchProperties(queryText, position ?? undefined);
  }, [index, properties, queryText, position]);
}
