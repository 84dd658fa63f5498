import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UploadPhotoViewer } from '@/components/upload/UploadPhotoViewer';

export default function UploadPhotoRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UploadPhotoViewer uploadId={id} />;
}
