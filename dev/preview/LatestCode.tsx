import { useEffect, useState, type ReactNode } from 'react';

import { fetchLatestCode, type SentCode } from './inbox-client';

const POLL_INTERVAL_MS = 1000;

export function LatestCode({ apiUrl }: { apiUrl: string }): ReactNode {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  useEffect(() => {
    function pollInbox(): void {
      if (navigator.onLine) fetchLatestCode(apiUrl).then(setSentCode, () => setSentCode(null));
    }
    const timer = setInterval(pollInbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  if (!sentCode) return <small>No code sent yet</small>;
  return (
    <small title={`Sent to ${sentCode.to}`}>
      Latest code <code>{sentCode.code}</code>
    </small>
  );
}
