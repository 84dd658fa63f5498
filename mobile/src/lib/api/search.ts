import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@whichdoor/core/api/fields';
import { propertySummarySchema } from '@whichdoor/core/api/properties';
import type { SearchRequest, SearchResult } from '@whichdoor/core/api/search';
import { dequal } from 'dequal';

import { useAccount } from '@/hooks/useAccount';

import { prefetchProperty } from './properties';
import { CURSOR_PAGINATION, QUERY_KEYS } from './query-cache';
import type { Account } from '../account/account';

interface SearchPage extends Page<SearchResult> {
  /** The query that produced this page. The input's value may have changed since. */
  queryText: string;
}

/** Search results can reveal a new score or map before the offline copy is next synced. */
function refreshStaleOfflineCopies(account: Account, results: SearchResult[]): void {
  for (const result of results) {
    const offlineCopy = account.localData.properties.get(result.id);
    if (!offlineCopy) continue;
    const isCurrent = dequal(
      propertySummarySchema.parse(offlineCopy),
      propertySummarySchema.parse(result),
    );
    if (!isCurrent) void prefetchProperty(account, result.id);
  }
}

export function useServerSearch(
  request: SearchRequest,
): UseInfiniteQueryResult<InfiniteData<SearchPage>> {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: QUERY_KEYS.search(request),
    async queryFn({ pageParam, signal }): Promise<SearchPage> {
      const page = await account.api.searchProperties({ ...request, cursor: pageParam }, signal);
      refreshStaleOfflineCopies(account, page.items);
      return { ...page, queryText: request.q ?? '' };
    },
    ...CURSOR_PAGINATION,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
