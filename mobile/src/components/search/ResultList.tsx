import type { SearchResult } from '@whichdoor/core/api/search';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { FlatList } from 'react-native';

import { CardList } from '@/components/shell/CardList';
import { CardSkeletons, ErrorState, Text } from '@/components/ui';
import type { PropertySearch } from '@/hooks/usePropertySearch';

import { ResultCard } from './ResultCard';
import type { ResultRow } from './rows';

interface ResultListProps {
  search: PropertySearch;
  rows: ResultRow[];
  header: ReactElement | null;
  bottomInset?: number;
  onSelect: (result: SearchResult) => void;
}

function ListPlaceholder({ search }: { search: PropertySearch }): ReactNode {
  if (search.status === 'error') {
    return <ErrorState error={search.error} onRetry={search.refetch} />;
  }
  return search.status === 'loading' && <CardSkeletons />;
}

export function ResultList({
  search,
  rows,
  header,
  bottomInset,
  onSelect,
}: ResultListProps): ReactNode {
  const listRef = useRef<FlatList<ResultRow>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.queryText]);

  function renderRow({ item }: { item: ResultRow }): ReactElement {
    if ('result' in item) return <ResultCard result={item.result} onPress={onSelect} />;
    return (
      <Text role="heading" variant="strong" className="pt-1">
        {item.heading}
      </Text>
    );
  }

  return (
    <CardList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      pagination={search.pagination}
      bottomInset={bottomInset}
      ListHeaderComponent={header}
      ListEmptyComponent={<ListPlaceholder search={search} />}
    />
  );
}
