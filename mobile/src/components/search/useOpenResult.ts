import type { SearchResult } from '@whichdoor/core/api/search';
import { extractUnit } from '@whichdoor/core/units/extract';
import { toUnitQuery } from '@whichdoor/core/units/match';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import type { PropertySearch } from '@/hooks/usePropertySearch';
import { prefetchPreview } from '@/lib/api/map-previews';
import { prefetchProperty } from '@/lib/api/properties';
import { openProperty } from '@/lib/navigation';

function findOnlyFullMatch({
  status,
  queryText,
  results,
}: PropertySearch): SearchResult | undefined {
  if (status !== 'success' || queryText === '') return undefined;
  const fullMatches = results.filter(({ match }) => match === 'full');
  return fullMatches.length === 1 ? fullMatches[0] : undefined;
}

/** Returns a callback that opens a result of `search`. An only full match's map is prefetched. */
export function useOpenResult(search: PropertySearch): (result: SearchResult) => void {
  const account = useAccount();

  const likelyMap = findOnlyFullMatch(search)?.currentMap;
  useEffect(() => {
    if (likelyMap) void prefetchPreview(account, likelyMap);
  }, [account, likelyMap]);

  // A ref keeps the callback stable, so memoized cards do not re-render on each keystroke.
  const unitRef = useRef('');
  useLayoutEffect(() => {
    unitRef.current = toUnitQuery(extractUnit(search.queryText));
  }, [search.queryText]);

  return useCallback(
    ({ id, match, currentMap }) => {
      // Started here, these requests overlap the navigation and Detail's first render.
      if (currentMap) void prefetchPreview(account, currentMap);
      void prefetchProperty(account, id);
      Keyboard.dismiss();
      // A close match may be a different property, where a marked unit would be misleading.
      openProperty(id, { unit: match === 'full' ? unitRef.current : undefined });
    },
    [account],
  );
}
