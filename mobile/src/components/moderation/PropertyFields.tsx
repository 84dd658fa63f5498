import type { PropertyDetails } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { FormField } from '@/components/ui';
import type { PropertyFormValues } from '@/lib/property-form';

export type PropertyFormControl = Control<PropertyFormValues, unknown, PropertyDetails>;

export function PropertyFields({ control }: { control: PropertyFormControl }): ReactNode {
  return (
    <>
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField control={control} name="street" label="Street" autoCapitalize="words" />
      <FormField control={control} name="city" label="City" autoCapitalize="words" />
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="region"
          label="State"
          autoCapitalize="characters"
          className="flex-1"
        />
        <FormField
          control={control}
          name="postalCode"
          label="ZIP code"
          keyboardType="numbers-and-punctuation"
          className="flex-1"
        />
      </View>
      <FormField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="lat, lng"
        hint="Copy them from a maps app and paste them here."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
    </>
  );
}
