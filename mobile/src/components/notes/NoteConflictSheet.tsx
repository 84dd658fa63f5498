import { useState, type ReactNode } from 'react';

import { AlertSheet, Button, CopyButton, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useRecords } from '@/hooks/useLocalData';
import type { NoteConflict } from '@/lib/offline/schemas';
import { showErrorToast } from '@/store/toast';

/** Shown on any screen, because a conflict is detected during a background sync. */
export function NoteConflictSheet(): ReactNode {
  const { noteConflicts, properties } = useAccount().localData;
  const conflicts = useRecords(noteConflicts);
  // Closing the sheet without a choice keeps the conflict stored until the next launch.
  const [deferredConflicts, setDeferredConflicts] = useState<NoteConflict[]>([]);

  const entry = [...conflicts].find(([, conflict]) => !deferredConflicts.includes(conflict));
  if (!entry) return null;
  const [propertyId, conflict] = entry;
  const hasText = conflict.text !== '';

  function deleteConflict(): void {
    noteConflicts.delete(propertyId).catch(showErrorToast);
  }

  return (
    <AlertSheet
      title={hasText ? "Your note wasn't saved" : "Your note wasn't deleted"}
      onClose={() => setDeferredConflicts([...deferredConflicts, conflict])}
    >
      <Text color="muted">
        {[properties.get(propertyId)?.name, conflict.reason].filter(Boolean).join(': ')}
      </Text>
      {hasText && (
        <>
          <Text selectable className="rounded-control bg-fill p-3.5">
            {conflict.text}
          </Text>
          <CopyButton label="Copy my text" text={conflict.text} />
        </>
      )}
      <Button
        variant="secondary"
        label={hasText ? 'Discard my text' : 'OK'}
        onPress={deleteConflict}
      />
    </AlertSheet>
  );
}
