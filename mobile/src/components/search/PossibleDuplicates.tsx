import type { Position } from '@whichdoor/core/api/fields';
import type { PropertySummary } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { usePossibleDuplicates } from '@/lib/api/duplicates';

import { ResultCard } from './ResultCard';

interface PossibleDuplicatesProps {
  name: string;
  address: string;
  position: Position | null;
  onSelect: (property: PropertySummary) => void;
}

export function PossibleDuplicates({
  onSelect,
  ...newProperty
}: PossibleDuplicatesProps): ReactNode {
  const duplicates = usePossibleDuplicates(newProperty);
  if (duplicates.length === 0) return null;

  return (
    <View className="gap-2.5">
      <Text role="heading" variant="strong">
        Is it one of these?
      </Text>
      {duplicates.map((result) => (
        <ResultCard key={result.id} result={result} onPress={onSelect} />
      ))}
    </View>
  );
}
