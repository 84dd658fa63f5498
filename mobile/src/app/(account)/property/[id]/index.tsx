import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PropertyDetail } from '@/components/property/PropertyDetail';
import { PropertyLoader } from '@/components/property/PropertyLoader';

export default function PropertyRoute(): ReactNode {
  const { unit = '' } = useLocalSearchParams<{ unit?: string }>();
  return (
    <PropertyLoader>
      {(property, isPlaceholder) => (
        <PropertyDetail property={property} isPlaceholder={isPlaceholder} unit={unit} />
      )}
    </PropertyLoader>
  );
}
