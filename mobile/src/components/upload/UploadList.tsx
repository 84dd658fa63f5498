import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { QueryList } from '@/components/shell/QueryList';
import { Button, EmptyState } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useRecords } from '@/hooks/useLocalData';
import { flattenPages } from '@/lib/api/query-cache';
import { useMyUploads } from '@/lib/api/uploads';

import { QueuedUploadCard } from './QueuedUploadCard';
import { SentUploadCard } from './SentUploadCard';

export function UploadList(): ReactNode {
  const query = useMyUploads();
  const queuedUploads = useRecords(useAccount().localData.queuedUploads);
  // After a lost response an upload is both on the server and still in the queue.
  const sentIds = new Set(flattenPages(query.data).map(({ id }) => id));
  const unsentEntries = [...queuedUploads]
    .filter(([id]) => !sentIds.has(id))
    .sort(([, a], [, b]) => b.createdAt - a.createdAt);

  const localItems = unsentEntries.length > 0 && (
    <>
      <OfflineBanner detail="Queued photos will be sent when your signal is back." />
      {unsentEntries.map(([id, upload]) => (
        <QueuedUploadCard key={id} id={id} upload={upload} />
      ))}
    </>
  );

  return (
    <QueryList
      query={query}
      localItems={localItems}
      renderItem={(upload) => <SentUploadCard upload={upload} />}
      emptyState={
        <EmptyState
          icon="camera"
          title="No uploads yet"
          message="Photograph the map board at a gate, and follow its review here."
        >
          <Button icon="camera" label="Upload a map" onPress={() => router.push('/upload')} />
        </EmptyState>
      }
    />
  );
}
