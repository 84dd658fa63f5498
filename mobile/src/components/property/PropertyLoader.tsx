import type { Property } from '@whichdoor/core/api/properties';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { QueryFallback } from '@/components/shell/QueryFallback';
import { useProperty } from '@/lib/api/properties';

interface PropertyLoaderProps {
  /** Waits for the server, so that an editor never overwrites newer data with a cached copy. */
  requiresFreshData?: boolean;
  children: (property: Property, isPlaceholder: boolean) => ReactNode;
}

/** Loads the property named by the route's `id` parameter. */
export function PropertyLoader({
  requiresFreshData = false,
  children,
}: PropertyLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { property, isPlaceholder, isFresh, error, refetch } = useProperty(id);
  // Latched, so that a later refetch does not unmount an editor with unsaved changes.
  const [isReady, setIsReady] = useState(!requiresFreshData);
  if (isFresh && !isReady) setIsReady(true);

  if (property && isReady) return children(property, isPlaceholder);
  return <QueryFallback error={error} onRetry={refetch} />;
}
