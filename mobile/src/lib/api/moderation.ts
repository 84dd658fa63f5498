import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@whichdoor/core/api/fields';
import type { PropertyChanges, PropertySummary } from '@whichdoor/core/api/properties';
import type { PendingUploads, Upload } from '@whichdoor/core/api/uploads';

import { useAccount } from '@/hooks/useAccount';

import { refreshProperty, updatePropertyCaches } from './properties';
import { CURSOR_PAGINATION, flattenPages, QUERY_KEYS, updateCachedItems } from './query-cache';
import type { Account } from '../account/account';

export function usePendingUploads(): UseInfiniteQueryResult<InfiniteData<PendingUploads>> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: QUERY_KEYS.pendingUploads,
    queryFn: ({ pageParam }) => api.listPendingUploads(pageParam),
    ...CURSOR_PAGINATION,
  });
}

export function useHiddenProperties(): UseInfiniteQueryResult<InfiniteData<Page<PropertySummary>>> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: QUERY_KEYS.hiddenProperties,
    queryFn: ({ pageParam }) => api.listHiddenProperties(pageParam),
    ...CURSOR_PAGINATION,
  });
}

/** Updates the caches after `upload` was decided, and returns the next pending upload. */
export async function completeReview(
  account: Account,
  upload: Upload,
): Promise<Upload | undefined> {
  const { queryClient } = account;
  const queryKey = QUERY_KEYS.pendingUploads;
  updateCachedItems<Upload>(queryClient, queryKey, (items) =>
    items.filter(({ id }) => id !== upload.id),
  );
  void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.searches });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    upload.propertyId && refreshProperty(account, upload.propertyId),
  ]);

  const pendingUploads = flattenPages(
    queryClient.getQueryData<InfiniteData<PendingUploads>>(queryKey),
  );
  return pendingUploads.find(({ createdAt }) => createdAt >= upload.createdAt) ?? pendingUploads[0];
}

export async function updateProperty(
  account: Account,
  id: string,
  changes: PropertyChanges,
): Promise<void> {
  updatePropertyCaches(account, await account.api.updateProperty(id, changes));
  void account.queryClient.invalidateQueries({ queryKey: QUERY_KEYS.searches });
}
