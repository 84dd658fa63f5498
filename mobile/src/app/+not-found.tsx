import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/QueryFallback';
import { useSession } from '@/hooks/useSession';

export default function NotFoundRoute(): ReactNode {
  // Both exits of NotFoundScreen lead to Search, which requires an account.
  return useSession().account ? <NotFoundScreen /> : <Redirect href="/welcome" />;
}
