import type { ReactNode } from 'react';

import { Button, CopyButton, Sheet, Text } from '@/components/ui';
import type { MailDraft } from '@/device/services';

export function NoMailAccountSheet({
  draft,
  onClose,
}: {
  draft: MailDraft;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title="No mail account on this phone" onClose={onClose}>
      <Text color="muted">Write to this address from any mail app. Your message stays here.</Text>
      <Text selectable variant="strong" className="rounded-control bg-fill p-3.5 text-center">
        {draft.to}
      </Text>
      <CopyButton label="Copy address" text={draft.to} />
      <CopyButton
        variant="tinted"
        label="Copy message"
        text={`${draft.subject}\n\n${draft.body}`}
      />
      <Button variant="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
}
