import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@whichdoor/core/api/fields';
import type { Upload } from '@whichdoor/core/api/uploads';

import { useAccount } from '@/hooks/useAccount';

import { CURSOR_PAGINATION, flattenPages, QUERY_KEYS } from './query-cache';

type UploadPages = InfiniteData<Page<Upload>>;

export function useMyUploads(): UseInfiniteQueryResult<UploadPages> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: QUERY_KEYS.myUploads,
    queryFn: ({ pageParam }) => api.listUploads(pageParam),
    ...CURSOR_PAGINATION,
  });
}

export function useUpload(id: string): UseQueryResult<Upload> {
  const { api, queryClient } = useAccount();

  function findInCachedLists(): Upload | undefined {
    return [QUERY_KEYS.pendingUploads, QUERY_KEYS.myUploads]
      .flatMap((queryKey) => flattenPages(queryClient.getQueryData<UploadPages>(queryKey)))
      .find((upload) => upload.id === id);
  }

  return useQuery({
    queryKey: QUERY_KEYS.upload(id),
    queryFn: () => api.getUpload(id),
    initialData: findInCachedLists,
    staleTime: 0,
  });
}
