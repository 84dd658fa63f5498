import type { ReactNode } from 'react';

import { PropertyEditor } from '@/components/moderation/PropertyEditor';
import { PropertyLoader } from '@/components/property/PropertyLoader';

export default function EditPropertyRoute(): ReactNode {
  return (
    <PropertyLoader requiresFreshData>
      {(property) => <PropertyEditor property={property} />}
    </PropertyLoader>
  );
}
