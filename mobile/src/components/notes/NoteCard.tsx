import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScalingPressable, Tag, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useLocalData';
import { openPropertyScreen } from '@/lib/navigation';

export function NoteCard({ propertyId }: { propertyId: string }): ReactNode {
  const { notes, noteDrafts } = useAccount().localData;
  const note = useRecord(notes, propertyId);
  const hasDraft = useRecord(noteDrafts, propertyId) !== undefined;

  return (
    <ScalingPressable
      testID="note-card"
      className="gap-1.5 rounded-card bg-panel p-3.5"
      onPress={() => openPropertyScreen(propertyId, 'note')}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="strong">My notes</Text>
        <Text variant="caption" color="muted" className="flex-1">
          Only you can see these
        </Text>
        <Text variant="label" color="accent-text">
          {note?.text ? 'Edit' : 'Add'}
        </Text>
      </View>
      {note?.text ? <Text>{note.text}</Text> : <Text color="muted">No notes yet</Text>}
      {Boolean(note?.dirtySince) && (
        <Tag tone="warning" icon="time-outline" label="Waiting to sync" />
      )}
      {hasDraft && <Tag tone="warning" icon="pencil" label="Unsaved draft" />}
    </ScalingPressable>
  );
}
