import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionBar, Button } from '@/components/ui';
import { useSystemApps } from '@/hooks/useSystemApps';

interface DetailActionBarProps {
  property: Property;
  map: PropertyMap | undefined;
  hasUnitMatch: boolean;
  onOpenViewer: (focus?: 'unit') => void;
}

function ViewerButton({ map, hasUnitMatch, onOpenViewer }: DetailActionBarProps): ReactNode {
  if (!map) return null;
  if (map.pins.length > 0 && !hasUnitMatch) {
    return (
      <Button
        className="flex-1"
        icon="locate"
        label="Find a unit"
        onPress={() => onOpenViewer('unit')}
      />
    );
  }
  return (
    <Button
      className="flex-1"
      icon="expand"
      label={hasUnitMatch ? 'Show unit' : 'Open map'}
      onPress={() => onOpenViewer()}
    />
  );
}

export function DetailActionBar(props: DetailActionBarProps): ReactNode {
  const { property, map } = props;
  const { openDirections } = useSystemApps();

  return (
    <ActionBar>
      <View className="flex-row gap-2.5">
        <Button
          className="flex-1"
          variant={map ? 'secondary' : 'primary'}
          icon="navigate"
          label="Navigate"
          onPress={() => openDirections({ label: property.name, position: property })}
        />
        <ViewerButton {...props} />
      </View>
    </ActionBar>
  );
}
