import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewForm } from '@/components/moderation/ReviewForm';
import { UploadLoader } from '@/components/upload/UploadLoader';

export default function ReviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <UploadLoader id={id} fallbackHref="/moderation">
      {(upload) => <ReviewForm key={upload.id} upload={upload} />}
    </UploadLoader>
  );
}
