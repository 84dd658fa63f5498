import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { UserFacingError } from '@/lib/api/failures';

import { Button } from './Button';
import { ErrorNotice } from './Notice';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyButtonProps {
  label: string;
  text: string;
  variant?: 'primary' | 'tinted';
}

/** Confirms in its own label, because a toast would be rendered below an open sheet. */
export function CopyButton({ label, text, variant }: CopyButtonProps): ReactNode {
  const [isCopied, setIsCopied] = useState(false);

  const copyText = useAsyncAction(async () => {
    if (!(await setStringAsync(text))) {
      throw new UserFacingError("Couldn't copy. Press and hold the text instead.");
    }
    setIsCopied(true);
  });

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <>
      <ErrorNotice error={copyText.error} />
      <Button
        variant={variant}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? 'Copied' : label}
        onPress={copyText.execute}
      />
    </>
  );
}
