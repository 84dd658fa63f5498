import type { Pin } from '@whichdoor/core/api/maps';
import { findOverlaps } from '@whichdoor/core/units/overlaps';
import { useDeferredValue, useMemo, type Dispatch, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ErrorNotice, RoundButton, Text, TextField } from '@/components/ui';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { formatCount } from '@/lib/format';
import { getPinName, type PinEditorAction, type PinEditorState } from '@/lib/map/pin-editor';

function describeOverlaps(pins: Pin[]): string | null {
  const [overlap, ...otherOverlaps] = findOverlaps(pins);
  if (!overlap) return null;
  const names = pins
    .filter((_, index) => index === overlap.first || index === overlap.second)
    .map(getPinName);
  const suffix = otherOverlaps.length > 0 ? ` (+${otherOverlaps.length} more)` : '';
  return `Pins ${names.join(' and ')} both list unit ${overlap.unit}${suffix}`;
}

interface PinPanelProps {
  state: PinEditorState;
  dispatch: Dispatch<PinEditorAction>;
  savePins: AsyncAction<[]>;
}

export function PinPanel({
  state: { pins, selectedIndex, undoStack },
  dispatch,
  savePins,
}: PinPanelProps): ReactNode {
  const deferredPins = useDeferredValue(pins);
  const overlapWarning = useMemo(() => describeOverlaps(deferredPins), [deferredPins]);
  const selectedPin = selectedIndex === null ? undefined : pins[selectedIndex];
  const inputProps = {
    editable: selectedPin !== undefined,
    autoCorrect: false,
    autoCapitalize: 'characters',
    keyboardType: 'numbers-and-punctuation',
  } as const;

  return (
    <>
      <Text
        role="status"
        variant="label"
        color={overlapWarning ? 'warning' : 'muted'}
        className="pt-1.5"
      >
        {overlapWarning ?? 'Tap to add a pin. Drag to move it.'}
      </Text>
      <View className="flex-row gap-2.5">
        <TextField
          label="Building"
          className="flex-1"
          value={selectedPin?.building ?? ''}
          onChangeText={(building) => dispatch({ type: 'setLabel', label: { building } })}
          {...inputProps}
        />
        <TextField
          label="Units"
          className="flex-[2]"
          placeholder={selectedPin && 'Like 101-116, 120'}
          value={selectedPin?.units ?? ''}
          onChangeText={(units) => dispatch({ type: 'setLabel', label: { units } })}
          {...inputProps}
        />
      </View>
      <ErrorNotice error={savePins.error} />
      <View className="flex-row items-center gap-2.5">
        <RoundButton
          icon="arrow-undo"
          label="Undo"
          disabled={undoStack.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <RoundButton
          icon="trash-outline"
          label="Delete pin"
          disabled={!selectedPin}
          onPress={() => dispatch({ type: 'delete' })}
        />
        <Button
          className="flex-1"
          label={`Save ${formatCount(pins.length, 'pin')}`}
          isPending={savePins.isPending}
          onPress={savePins.execute}
        />
      </View>
    </>
  );
}
