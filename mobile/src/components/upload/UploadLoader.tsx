import type { Upload } from '@whichdoor/core/api/uploads';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/shell/QueryFallback';
import { useUpload } from '@/lib/api/uploads';

interface UploadLoaderProps {
  id: string;
  fallbackHref: Href;
  children: (upload: Upload) => ReactNode;
}

export function UploadLoader({ id, fallbackHref, children }: UploadLoaderProps): ReactNode {
  const { data: upload, error, refetch } = useUpload(id);
  if (upload) return children(upload);
  return <QueryFallback error={error} fallbackHref={fallbackHref} onRetry={() => void refetch()} />;
}
