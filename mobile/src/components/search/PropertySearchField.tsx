import type { ReactNode } from 'react';

import { SearchField } from '@/components/ui';

interface PropertySearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function PropertySearchField(props: PropertySearchFieldProps): ReactNode {
  return (
    <SearchField
      label="Search properties"
      placeholder="Name, street or city"
      autoCapitalize="none"
      {...props}
    />
  );
}
