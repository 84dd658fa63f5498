import type { SignInAddress } from '@whichdoor/core/api/auth';
import { useState, type ReactNode } from 'react';

import { ErrorNotice, TextButton } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/toast';

const RESEND_DELAY_SECONDS = 30;

export function ResendCode({ address }: { address: SignInAddress }): ReactNode {
  const { requestCode } = useSession();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  const resendCode = useAsyncAction(async () => {
    await requestCode(address);
    setSentAt(now);
    showToast({ message: 'We sent a new code.' });
  });

  return (
    <>
      <TextButton
        label={
          remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
        }
        disabled={remainingSeconds > 0 || resendCode.isPending}
        onPress={resendCode.execute}
      />
      <ErrorNotice error={resendCode.error} />
    </>
  );
}
