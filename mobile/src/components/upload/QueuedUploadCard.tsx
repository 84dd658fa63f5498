import { MESSAGES } from '@whichdoor/core/messages';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Thumbnail } from '@/components/map/Thumbnail';
import { Button, ConfirmSheet, MediaCard, Notice, ProgressBar, Tag } from '@/components/ui';
import { useAccount, useServerTime } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useLocalData';
import { formatRecentDay, formatRelativeTime } from '@/lib/format';
import { openUploadPhoto } from '@/lib/navigation';
import type { QueuedUpload } from '@/lib/offline/schemas';

function QueueStatusTag({
  upload,
  progress,
}: {
  upload: QueuedUpload;
  progress: number | null;
}): ReactNode {
  if (upload.permanentError) return <Tag tone="danger" icon="alert-circle" label="Not sent" />;
  if (progress === null) return <Tag icon="time-outline" label="Queued" />;
  return (
    <Tag
      tone="accent"
      icon="cloud-upload-outline"
      label={`Sending ${Math.round(progress * 100)}%`}
    />
  );
}

export function QueuedUploadCard({ id, upload }: { id: string; upload: QueuedUpload }): ReactNode {
  const { localData, uploadQueue } = useAccount();
  const now = useServerTime();
  const file = useRecord(localData.photoFiles, upload.photo.fileName);
  const progress = useStore(uploadQueue.progressStore, (state) =>
    state?.uploadId === id ? state.fraction : null,
  );
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { retryAt, permanentError } = upload;

  const footer = (
    <>
      {progress !== null && <ProgressBar fraction={progress} />}
      {retryAt !== null && retryAt > now && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={`${MESSAGES.uploadLimit} This photo will be sent ${formatRelativeTime(retryAt, now)}.`}
        />
      )}
      {permanentError !== null && (
        <Notice tone="danger" icon="alert-circle" message={permanentError} />
      )}
      <Button
        variant="secondary"
        label="Cancel upload"
        onPress={() => setIsConfirmingCancel(true)}
      />
    </>
  );

  return (
    <>
      <MediaCard
        thumbnail={
          <Thumbnail>
            {file && (
              <Image source={file.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            )}
          </Thumbnail>
        }
        title={upload.name}
        subtitle={upload.address}
        tag={<QueueStatusTag upload={upload} progress={progress} />}
        caption={formatRecentDay(upload.createdAt, now)}
        footer={footer}
        onPress={() => openUploadPhoto(id)}
      />
      {isConfirmingCancel && (
        <ConfirmSheet
          title="Cancel this upload?"
          message="The photo will be removed from this phone."
          confirmLabel="Remove photo"
          cancelLabel="Keep it"
          onConfirm={() => uploadQueue.cancelUpload(id)}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}
