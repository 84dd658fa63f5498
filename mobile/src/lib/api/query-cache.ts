import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { Page } from '@whichdoor/core/api/fields';
import { propertySummarySchema, type Property } from '@whichdoor/core/api/properties';
import type { SearchRequest, SearchResult } from '@whichdoor/core/api/search';
import type { Upload } from '@whichdoor/core/api/uploads';

type PagedData<Item> = InfiniteData<Page<Item>>;

export const QUERY_KEYS = {
  searches: ['search'],
  search: (request: SearchRequest) => ['search', request],
  property: (id: string) => ['property', id],
  mapPreview: (mapId: string) => ['map-preview', mapId],
  hiddenProperties: ['hidden-properties'],
  myUploads: ['my-uploads'],
  pendingUploads: ['pending-uploads'],
  upload: (id: string) => ['upload', id],
};

/** `useInfiniteQuery` options shared by all cursor-paginated routes. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `retry` is off because the sync scheduler refetches failed queries on reconnect.
      queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
    },
  });
}

export function flattenPages<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  function updatePages(data: PagedData<Item> | undefined): PagedData<Item> | undefined {
    if (!data) return undefined;
    const pages = data.pages.map((page) => ({ ...page, items: updateItems(page.items) }));
    return { ...data, pages };
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    // `updatedAt` is preserved: updating one item does not make the whole list fresh.
    queryClient.setQueryData(query.queryKey, updatePages, { updatedAt: query.state.dataUpdatedAt });
  }
}

/** Looks up `propertyId` in the cached searches, most recent first. */
export function findCachedSearchResult(
  queryClient: QueryClient,
  propertyId: string,
): SearchResult | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: QUERY_KEYS.searches })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ queryKey }) =>
      flattenPages(queryClient.getQueryData<PagedData<SearchResult>>(queryKey)),
    )
    .find((result) => result.id === propertyId);
}

export function cacheProperty(queryClient: QueryClient, property: Property): void {
  const summary = propertySummarySchema.parse(property);
  queryClient.setQueryData(QUERY_KEYS.property(property.id), property);
  updateCachedItems<SearchResult>(queryClient, QUERY_KEYS.searches, (results) =>
    results.map((result) => (result.id === property.id ? { ...result, ...summary } : result)),
  );
}

/** Inserts `upload` before the refetch, so its card stays visible when it leaves the queue. */
export function cacheUpload(queryClient: QueryClient, upload: Upload): void {
  queryClient.setQueryData<PagedData<Upload>>(QUERY_KEYS.myUploads, (data) => {
    const otherUploads = flattenPages(data).filter(({ id }) => id !== upload.id);
    return { pages: [{ items: [upload, ...otherUploads] }], pageParams: [undefined] };
  });
  void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.myUploads });
  void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.pendingUploads });
}
