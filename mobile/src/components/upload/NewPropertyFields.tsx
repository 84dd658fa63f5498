import type { PropertySummary } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';

import { PossibleDuplicates } from '@/components/search/PossibleDuplicates';
import { ChipButton, ChipRow, TextField } from '@/components/ui';
import { usePositionRequest } from '@/hooks/usePositionRequest';
import type { NewPropertyDraft } from '@/lib/offline/schemas';

interface NewPropertyFieldsProps {
  newProperty: NewPropertyDraft;
  showsErrors: boolean;
  onChange: (changes: Partial<NewPropertyDraft>) => void;
  onSelectExisting: (property: PropertySummary) => void;
}

export function NewPropertyFields({
  newProperty,
  showsErrors,
  onChange,
  onSelectExisting,
}: NewPropertyFieldsProps): ReactNode {
  const positionRequest = usePositionRequest((position) => onChange({ position }));
  const hasPosition = newProperty.position !== null;
  const idleIcon = hasPosition ? 'checkmark' : 'navigate';

  function getRequiredError(value: string, message: string): string | undefined {
    return showsErrors && !value.trim() ? message : undefined;
  }

  return (
    <>
      <TextField
        label="Property name"
        autoCapitalize="words"
        value={newProperty.name}
        error={getRequiredError(newProperty.name, 'Enter the name on the sign.')}
        onChangeText={(name) => onChange({ name })}
      />
      <TextField
        label="Address"
        placeholder="Street, city, state and ZIP"
        autoCapitalize="words"
        value={newProperty.address}
        error={getRequiredError(newProperty.address, 'Enter the street and city.')}
        onChangeText={(address) => onChange({ address })}
      />
      <ChipRow>
        <ChipButton
          role="checkbox"
          aria-checked={hasPosition}
          icon={positionRequest.isPending ? 'hourglass-outline' : idleIcon}
          label="I'm at this property"
          isActive={hasPosition}
          onPress={() => (hasPosition ? onChange({ position: null }) : positionRequest.execute())}
        />
      </ChipRow>
      <PossibleDuplicates {...newProperty} onSelect={onSelectExisting} />
    </>
  );
}
