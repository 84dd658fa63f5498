import type { Upload } from '@whichdoor/core/api/uploads';
import type { ReactNode } from 'react';

import { ApiImage } from '@/components/map/ApiImage';
import { Thumbnail } from '@/components/map/Thumbnail';
import { MediaCard } from '@/components/ui';
import { useServerTime } from '@/hooks/useAccount';
import { formatRecentDay, formatShortAddress } from '@/lib/format';

export function getUploadName({ property, newName }: Upload): string {
  return property?.name ?? newName ?? 'Unlisted property';
}

interface UploadCardProps {
  upload: Upload;
  tag: ReactNode;
  footer?: ReactNode;
  onPress: () => void;
}

export function UploadCard({ upload, ...props }: UploadCardProps): ReactNode {
  const now = useServerTime();
  return (
    <MediaCard
      thumbnail={
        <Thumbnail>
          <ApiImage path={upload.thumbUrl} />
        </Thumbnail>
      }
      title={getUploadName(upload)}
      subtitle={upload.property ? formatShortAddress(upload.property) : (upload.newAddress ?? '')}
      caption={formatRecentDay(upload.createdAt, now)}
      {...props}
    />
  );
}
