import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, ErrorState, ScrollScreen, Spinner } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/failures';

export function NotFoundScreen({
  message = 'That link leads nowhere.',
}: {
  message?: string;
}): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState icon="help" title="Nothing here" message={message}>
        <Button icon="search" label="Go to Search" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}

interface QueryFallbackProps {
  error: unknown;
  onRetry: () => void;
  fallbackHref?: Href;
}

/** The loading and error states of a screen that cannot render without its query's data. */
export function QueryFallback({ error, onRetry, fallbackHref }: QueryFallbackProps): ReactNode {
  if (hasErrorCode(error, 'not_found')) return <NotFoundScreen message={error.message} />;
  if (hasErrorCode(error, 'invalid_input')) return <NotFoundScreen />;
  return (
    <ScrollScreen fallbackHref={fallbackHref}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Spinner />}
    </ScrollScreen>
  );
}
