import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuGroup, MenuRow } from '@/components/ui';
import { useOnScreenActive } from '@/hooks/useIsScreenActive';
import { usePendingUploads } from '@/lib/api/moderation';
import { formatCount } from '@/lib/format';

export function ModeratorMenu(): ReactNode {
  const query = usePendingUploads();
  const pendingCount = query.data?.pages[0]?.total;
  useOnScreenActive(() => query.refetch({ cancelRefetch: false }));

  return (
    <MenuGroup title="Moderator">
      <MenuRow
        icon="shield-checkmark-outline"
        title="Moderation"
        detail={
          pendingCount === undefined
            ? 'Review uploads'
            : `${formatCount(pendingCount, 'upload')} waiting`
        }
        onPress={() => router.push('/moderation')}
      />
      <MenuRow
        icon="eye-off-outline"
        title="Hidden properties"
        onPress={() => router.push('/moderation/hidden')}
      />
    </MenuGroup>
  );
}
