import { useQuery } from '@tanstack/react-query';
import type { Config } from '@whichdoor/core/api/auth';
import { useState } from 'react';

import { useServices } from '@/device/context';

import { createQueryClient } from './query-cache';

/** Uses its own QueryClient, because no account's client exists before sign-in. */
export function usePublicConfig(): Config | undefined {
  const { connectApi } = useServices();
  const [queryClient] = useState(createQueryClient);
  const query = useQuery(
    { queryKey: ['config'], queryFn: () => connectApi(null).getConfig(), retry: true, gcTime: 0 },
    queryClient,
  );
  return query.data;
}
