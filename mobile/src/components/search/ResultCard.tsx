import type { SearchResult } from '@whichdoor/core/api/search';
import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';

import { PropertyCard } from '@/components/property/PropertyCard';
import { Tag } from '@/components/ui';
import { formatDistance } from '@/lib/format';

interface ResultCardProps {
  result: SearchResult;
  onPress: (result: SearchResult) => void;
}

// Props are compared deeply, because each search returns new objects for unchanged properties.
export const ResultCard = memo(function ResultCard({
  result,
  onPress,
}: ResultCardProps): ReactNode {
  const { hasMap, distanceMeters } = result;
  return (
    <PropertyCard
      property={result}
      tag={
        hasMap ? (
          <Tag tone="success" icon="checkmark-circle" label="Map available" />
        ) : (
          <Tag label="No map yet" />
        )
      }
      caption={distanceMeters === null ? undefined : formatDistance(distanceMeters)}
      onPress={() => onPress(result)}
    />
  );
}, dequal);
