import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useAccount';

/** `detail` describes the offline behaviour of the current screen. */
export function OfflineBanner({ detail }: { detail: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Notice tone="warning" icon="cloud-offline-outline" message={`You're offline. ${detail}`} />
  );
}
