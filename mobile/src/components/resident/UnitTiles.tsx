import type { Resident } from '@whichdoor/core/api/residents';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface TileProps {
  label: string;
  value: string | number | null;
  isPrimary?: boolean;
}

function Tile({ label, value, isPrimary }: TileProps): ReactNode {
  if (value === null) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className={clsx(
        'min-w-[76px] max-w-full grow items-center rounded-card px-3 py-2.5',
        isPrimary ? 'bg-accent-tint' : 'bg-panel',
      )}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text
        variant="figure"
        color={isPrimary ? 'accent-text' : 'foreground'}
        className="text-center"
      >
        {value}
      </Text>
    </View>
  );
}

export function UnitTiles({ resident }: { resident: Resident }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile label="Building" value={resident.buildingNumber} />
      <Tile label="Unit" value={resident.unitNumber} isPrimary />
      <Tile label="Floor" value={resident.unitFloor} />
    </View>
  );
}
