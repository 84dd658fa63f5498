import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Screen, EmptyState } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function resetApp(): void {
    router.replace('/');
    void retry();
  }

  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Your saved maps and notes are safe."
      >
        <Button label="Back to Search" onPress={resetApp} />
      </EmptyState>
    </Screen>
  );
}
