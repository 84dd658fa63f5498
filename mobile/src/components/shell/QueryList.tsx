import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@whichdoor/core/api/fields';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CardSkeletons, ErrorState } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOnScreenActive } from '@/hooks/useIsScreenActive';
import { flattenPages } from '@/lib/api/query-cache';

import { CardList } from './CardList';

interface QueryListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Rendered above the query's items. When present, the list does not count as empty. */
  localItems?: ReactNode;
}

/** A paginated list with loading, error and empty states. It refetches when its screen is shown. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  localItems,
}: QueryListProps<Item>): ReactNode {
  const refreshList = useAsyncAction(() => query.refetch());
  useOnScreenActive(() => query.refetch({ cancelRefetch: false }));

  function renderPlaceholder(): ReactElement | null {
    if (localItems) return null;
    if (query.error) return <ErrorState error={query.error} onRetry={refreshList.execute} />;
    return query.isPending ? <CardSkeletons /> : emptyState;
  }

  return (
    <CardList
      data={flattenPages(query.data)}
      renderItem={({ item }) => renderItem(item)}
      pagination={query}
      refreshing={refreshList.isPending}
      onRefresh={refreshList.execute}
      ListHeaderComponent={localItems ? <View className="gap-3">{localItems}</View> : null}
      ListEmptyComponent={renderPlaceholder()}
    />
  );
}
