import { parseInput } from '@whichdoor/core/api/errors';
import { countCharacters } from '@whichdoor/core/api/fields';
import { noteTextSchema } from '@whichdoor/core/api/notes';
import type { Property } from '@whichdoor/core/api/properties';
import { NOTE_MAX_CHARACTERS } from '@whichdoor/core/limits';
import { useState, type ReactNode } from 'react';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { useUnsavedChangesGuard } from '@/components/shell/useUnsavedChangesGuard';
import {
  ConfirmSheet,
  RoundButton,
  ScrollScreen,
  SubmitButton,
  Text,
  TextField,
} from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatNumber } from '@/lib/format';
import { triggerHaptic } from '@/lib/haptics';
import { buildPropertyHref } from '@/lib/navigation';
import { showErrorToast } from '@/store/toast';

export function NoteEditor({ property }: { property: Property }): ReactNode {
  const { localData, noteSync } = useAccount();
  const { notes, noteDrafts } = localData;
  const { id } = property;
  const detailHref = buildPropertyHref(id);

  const [savedText] = useState(() => notes.get(id)?.text ?? '');
  const [text, setText] = useState(() => noteDrafts.get(id) ?? savedText);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const guard = useUnsavedChangesGuard(text !== savedText, () => noteDrafts.delete(id));

  function handleChangeText(newText: string): void {
    setText(newText);
    // The draft is persisted on every change, so it survives the app being killed.
    const draft = newText === savedText ? undefined : newText;
    noteDrafts.applyChanges([[id, draft]]).catch(showErrorToast);
  }

  async function saveAndExit(newText: string): Promise<void> {
    if (newText !== savedText) await noteSync.saveNote(id, newText);
    await noteDrafts.delete(id);
    triggerHaptic();
    guard.exitWithoutPrompt(detailHref);
  }

  const saveNote = useAsyncAction(async () => saveAndExit(parseInput(noteTextSchema, text)));
  const characterCount = countCharacters(text);
  const counter = `${formatNumber(characterCount)} of ${formatNumber(NOTE_MAX_CHARACTERS)} characters`;

  return (
    <ScrollScreen
      title="My notes"
      fallbackHref={detailHref}
      headerAction={
        savedText !== '' && (
          <RoundButton
            icon="trash-outline"
            color="danger"
            label="Delete note"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={<SubmitButton label="Save" action={saveNote} />}
    >
      <Text color="muted">{property.name}. Only you can see this.</Text>
      <OfflineBanner detail="Your note will sync later." />
      <TextField
        label="Note"
        multiline
        isTall
        autoFocus
        placeholder="Where to park, which gate, locker hours…"
        value={text}
        onChangeText={handleChangeText}
        hint={counter}
        error={characterCount > NOTE_MAX_CHARACTERS ? `Too long: ${counter}` : undefined}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this note?"
          message="It will be removed from all your phones."
          confirmLabel="Delete"
          onConfirm={() => saveAndExit('')}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {guard.discardSheet}
    </ScrollScreen>
  );
}
