import { MESSAGES } from '@whichdoor/core/messages';
import type { ReactNode } from 'react';

import { ErrorNotice, Notice } from '@/components/ui';
import { useIsOnline, useServerTime } from '@/hooks/useAccount';
import { hasErrorCode } from '@/lib/api/failures';
import { formatCount, formatTime } from '@/lib/format';
import type { LookupQuota, LookupResult } from '@/store/lookup';

const LOW_QUOTA_THRESHOLD = 5;

function QuotaNotice({ lookupsLeft, nextLookupAt }: LookupQuota): ReactNode {
  const now = useServerTime();
  if (nextLookupAt) {
    if (Date.parse(nextLookupAt) <= now) return null;
    const message = `Lookup limit reached. Your next one is at ${formatTime(nextLookupAt)}.`;
    return <Notice tone="danger" icon="time-outline" message={message} />;
  }
  if (lookupsLeft > LOW_QUOTA_THRESHOLD) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={`${formatCount(lookupsLeft, 'lookup')} left this hour`}
    />
  );
}

export function LookupNotice({
  result,
  quota,
}: {
  result: LookupResult;
  quota: LookupQuota | null;
}): ReactNode {
  const isOnline = useIsOnline();
  // The offline banner and the quota notice already explain those two errors.
  const showsError =
    result.status === 'error' && isOnline && !hasErrorCode(result.error, 'lookup_limit');

  return (
    <>
      {result.status === 'not_found' && (
        <Notice tone="danger" icon="person-remove-outline" message={MESSAGES.residentNotFound} />
      )}
      {showsError && <ErrorNotice error={result.error} />}
      {quota && <QuotaNotice {...quota} />}
    </>
  );
}
