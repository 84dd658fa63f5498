import { useEffect, useEffectEvent, useRef, type ReactNode, type Ref } from 'react';
import { FlatList, Keyboard, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spinner, TextButton } from '@/components/ui';
import { GUTTER } from '@/theme/tokens';

const MAX_ROWS_PER_SCREEN = 12;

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
  const canLoadNextPage = pagination?.hasNextPage === true && !pagination.isFetchNextPageError;
  const isNextPageDeferredRef = useRef(false);

  function loadNextPage(): void {
    if (!canLoadNextPage) return;
    // `fetchNextPage` would cancel a refetch and keep the stale pages.
    isNextPageDeferredRef.current = pagination.isFetching;
    if (!pagination.isFetching) pagination.fetchNextPage();
  }

  // `onEndReached` fires once per content height, which is equal for all lists that fit the screen.
  const isShortList = (props.data?.length ?? 0) <= MAX_ROWS_PER_SCREEN;
  const isReadyForNextPage = canLoadNextPage && !pagination.isFetching;
  const resumeLoading = useEffectEvent(loadNextPage);
  useEffect(() => {
    if (isReadyForNextPage && (isShortList || isNextPageDeferredRef.current)) resumeLoading();
  }, [isReadyForNextPage, isShortList]);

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
