import type { PropertySummary } from '@whichdoor/core/api/properties';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PropertyCard } from '@/components/property/PropertyCard';
import { MenuGroup, MenuRow, Tag, Text, TextButton } from '@/components/ui';

import { PropertyPicker, type PropertyPickerProps } from './PropertyPicker';

interface PropertySelectProps extends Omit<PropertyPickerProps, 'onClose'> {
  selected: PropertySummary | null;
  /** Rendered when nothing is selected because a new property is being entered. */
  newPropertyFields?: ReactNode;
}

/** A form field whose value is either an existing property or a new one. */
export function PropertySelect({
  selected,
  newPropertyFields,
  ...pickerProps
}: PropertySelectProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function renderValue(): ReactNode {
    if (selected) {
      return (
        <PropertyCard
          property={selected}
          tag={<Tag tone="accent" label="Tap to change" />}
          onPress={openPicker}
        />
      );
    }
    if (!newPropertyFields) {
      return (
        <MenuGroup>
          <MenuRow
            icon="business-outline"
            title="Choose the property"
            detail="Or add a new one"
            onPress={openPicker}
          />
        </MenuGroup>
      );
    }
    return (
      <View className="gap-3">
        <View className="-mb-2 flex-row flex-wrap items-center justify-between">
          <Text role="heading" variant="strong">
            New property
          </Text>
          <TextButton label="Pick a listed one" onPress={openPicker} />
        </View>
        {newPropertyFields}
      </View>
    );
  }

  return (
    <>
      {renderValue()}
      {isPickerOpen && <PropertyPicker {...pickerProps} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
