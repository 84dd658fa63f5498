import type { Upload } from '@whichdoor/core/api/uploads';
import type { ReactNode } from 'react';

import { Button, Notice, Tag } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { refreshProperty } from '@/lib/api/properties';
import { openProperty, openUploadPhoto } from '@/lib/navigation';

import { UploadCard } from './UploadCard';

const STATUS_TAGS: Record<Upload['status'], ReactNode> = {
  pending: <Tag tone="warning" icon="hourglass-outline" label="Pending review" />,
  approved: <Tag tone="success" icon="checkmark-circle" label="Approved" />,
  rejected: <Tag tone="danger" icon="close-circle" label="Rejected" />,
};

function OpenPropertyButton({ propertyId }: { propertyId: string }): ReactNode {
  const account = useAccount();

  function handlePress(): void {
    // A cached response can predate the approval, even within its stale time.
    void refreshProperty(account, propertyId);
    openProperty(propertyId);
  }

  return <Button variant="tinted" label="Open property" onPress={handlePress} />;
}

function renderFooter({ status, property, rejectReason }: Upload): ReactNode {
  if (rejectReason) {
    return <Notice tone="neutral" icon="chatbubble-outline" message={rejectReason} />;
  }
  if (status !== 'approved' || !property) return null;
  return <OpenPropertyButton propertyId={property.id} />;
}

export function SentUploadCard({ upload }: { upload: Upload }): ReactNode {
  return (
    <UploadCard
      upload={upload}
      tag={STATUS_TAGS[upload.status]}
      footer={renderFooter(upload)}
      onPress={() => openUploadPhoto(upload.id)}
    />
  );
}
