import type { ReactNode } from 'react';

import { BackHeader, Screen } from '@/components/ui';
import { UploadList } from '@/components/upload/UploadList';

export default function UploadsRoute(): ReactNode {
  return (
    <Screen>
      <BackHeader title="My uploads" fallbackHref="/settings" />
      <UploadList />
    </Screen>
  );
}
