import { memo, type ReactNode } from 'react';

import { useTabBarInset } from '@/components/shell/FloatingTabBar';
import { useLocation } from '@/hooks/useAccount';
import { usePropertySearch } from '@/hooks/usePropertySearch';
import { useRecentProperties } from '@/hooks/useSavedProperties';

import { ResultList } from './ResultList';
import { buildResultListRows } from './rows';
import { SearchNotice } from './SearchNotice';
import { useOpenResult } from './useOpenResult';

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
  const openResult = useOpenResult(search);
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
