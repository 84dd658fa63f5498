import type { PropsWithChildren, ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** If `onConfirm` rejects, the sheet stays open and displays the error. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const confirm = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {children}
      <ErrorNotice error={confirm.error} />
      <Button
        variant="destructive"
        className="mt-2"
        label={confirmLabel}
        isPending={confirm.isPending}
        onPress={confirm.execute}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
