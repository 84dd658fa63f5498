import type { SearchResult } from '@whichdoor/core/api/search';
import { extractUnit } from '@whichdoor/core/units/extract';
import { toUnitQuery } from '@whichdoor/core/units/match';
import { memo, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useTabBarInset } from '@/components/shell/FloatingTabBar';
import { useLocation } from '@/hooks/useAccount';
import { usePropertySearch } from '@/hooks/usePropertySearch';
import { useRecentProperties } from '@/hooks/useSavedProperties';
import { openProperty } from '@/lib/navigation';

import { ResultList } from './ResultList';
import { buildResultListRows } from './rows';
import { SearchNotice } from './SearchNotice';

interface SearchResultsProps {
  inputText: string;
  /** Omits the recents, so that the nearest property is the first card. */
  isNearMe: boolean;
}

export const SearchResults = memo(function SearchResults({
  inputText,
  isNearMe,
}: SearchResultsProps): ReactNode {
  const { position } = useLocation();
  const bottomInset = useTabBarInset();
  const search = usePropertySearch(inputText, position);
  const recents = useRecentProperties();

  // A ref keeps `openResult` stable, so memoized cards do not re-render on each keystroke.
  const queryTextRef = useRef(search.queryText);
  useLayoutEffect(() => {
    queryTextRef.current = search.queryText;
  });

  const openResult = useCallback(({ id, match }: SearchResult) => {
    // A close match may be a different property, where a marked unit would be misleading.
    const unit = match === 'full' ? toUnitQuery(extractUnit(queryTextRef.current)) : undefined;
    Keyboard.dismiss();
    openProperty(id, { unit });
  }, []);

  const rows = buildResultListRows(search, isNearMe ? [] : recents, position);

  return (
    <ResultList
      search={search}
      rows={rows}
      header={<SearchNotice search={search} />}
      bottomInset={bottomInset}
      onSelect={openResult}
    />
  );
});
