import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryList } from '@/components/shell/QueryList';
import { BackHeader, Button, EmptyState, Screen, Tag, Text } from '@/components/ui';
import { UploadCard } from '@/components/upload/UploadCard';
import { usePendingUploads } from '@/lib/api/moderation';
import { formatNumber } from '@/lib/format';
import { buildReviewHref } from '@/lib/navigation';

export default function ModerationQueueRoute(): ReactNode {
  const query = usePendingUploads();
  const pendingCount = query.data?.pages[0]?.total ?? 0;
  const countLabel = (
    <Text variant="label" color="muted">
      {formatNumber(pendingCount)} waiting
    </Text>
  );

  return (
    <Screen>
      <BackHeader
        title="Moderation"
        fallbackHref="/settings"
        headerAction={pendingCount > 0 && countLabel}
      />
      <QueryList
        query={query}
        renderItem={(upload) => (
          <UploadCard
            upload={upload}
            tag={
              upload.property ? (
                <Tag label="Listed property" />
              ) : (
                <Tag tone="accent" icon="add" label="New property" />
              )
            }
            onPress={() => router.push(buildReviewHref(upload.id))}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title="All caught up"
            message="New uploads will wait here, oldest first."
          >
            <Button
              variant="secondary"
              icon="refresh"
              label="Check again"
              isPending={query.isFetching}
              onPress={() => void query.refetch()}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
