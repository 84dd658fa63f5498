import type { ReactNode, Ref } from 'react';
import { FlatList, Keyboard, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spinner, TextButton } from '@/components/ui';
import { GUTTER } from '@/theme/tokens';

/** The subset of an infinite query that the list needs to load the next page. */
export interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface CardListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  pagination?: Pagination;
  /** Bottom padding for a bar that overlays the list. */
  bottomInset?: number;
}

function NextPageFooter({ pagination }: { pagination: Pagination }): ReactNode {
  if (pagination.isFetchNextPageError && !pagination.isFetching) {
    return (
      <TextButton
        label="Couldn't load more. Try again"
        onPress={() => pagination.fetchNextPage()}
      />
    );
  }
  return <Spinner />;
}

export function CardList<Item>({
  pagination,
  bottomInset,
  ...props
}: CardListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();

  function loadNextPage(): void {
    if (pagination?.hasNextPage && !pagination.isFetchNextPageError) pagination.fetchNextPage();
  }

  return (
    <FlatList
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingBottom: bottomInset ?? bottom + GUTTER,
      }}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        pagination?.hasNextPage ? <NextPageFooter pagination={pagination} /> : null
      }
      {...props}
    />
  );
}
