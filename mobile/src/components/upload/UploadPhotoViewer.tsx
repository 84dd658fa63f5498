import { Image } from 'expo-image';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ApiImage } from '@/components/map/ApiImage';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { ZoomableView } from '@/components/viewer/ZoomableView';
import { useAccount } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useLocalData';
import type { Size } from '@/lib/map/geometry';

import { getUploadName } from './UploadCard';
import { UploadLoader } from './UploadLoader';

const PHOTO_PROPS = { accessible: true, accessibilityLabel: 'Map photo', allowDownscaling: false };

interface PhotoViewerProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  imageSize: Size;
}

function PhotoViewer({ imageSize, children, ...titles }: PhotoViewerProps): ReactNode {
  return (
    <ViewerFrame {...titles} fallbackHref="/uploads">
      {(slotProps) => (
        <ZoomableView imageSize={imageSize} {...slotProps}>
          {children}
        </ZoomableView>
      )}
    </ViewerFrame>
  );
}

export function UploadPhotoViewer({ uploadId }: { uploadId: string }): ReactNode {
  const { queuedUploads, photoFiles } = useAccount().localData;
  const queuedUpload = useRecord(queuedUploads, uploadId);
  const [hasError, setHasError] = useState(false);

  if (queuedUpload) {
    const { name, photo } = queuedUpload;
    return (
      <PhotoViewer title={name} imageSize={photo}>
        <Image
          source={photoFiles.getFile(photo.fileName)?.uri}
          style={StyleSheet.absoluteFill}
          {...PHOTO_PROPS}
        />
      </PhotoViewer>
    );
  }
  return (
    <UploadLoader id={uploadId} fallbackHref="/uploads">
      {(upload) => (
        <PhotoViewer
          title={getUploadName(upload)}
          subtitle={hasError ? 'Photo not loaded. Retrying…' : undefined}
          imageSize={upload}
        >
          <ApiImage path={upload.thumbUrl} />
          <ApiImage
            path={upload.imageUrl}
            onLoad={() => setHasError(false)}
            onError={() => setHasError(true)}
            {...PHOTO_PROPS}
          />
        </PhotoViewer>
      )}
    </UploadLoader>
  );
}
