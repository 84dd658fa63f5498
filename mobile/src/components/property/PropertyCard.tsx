import type { PropertySummary } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { MapThumbnail } from '@/components/map/Thumbnail';
import { ScoreRing } from '@/components/score/ScoreRing';
import { MediaCard } from '@/components/ui';
import { formatShortAddress } from '@/lib/format';

interface PropertyCardProps extends Omit<PressableProps, 'children' | 'style'> {
  property: PropertySummary;
  tag: ReactNode;
  caption?: string;
  /** Replaces the score. */
  accessory?: ReactNode;
}

export function PropertyCard({ property, accessory, ...props }: PropertyCardProps): ReactNode {
  return (
    <MediaCard
      thumbnail={<MapThumbnail map={property.currentMap} />}
      title={property.name}
      subtitle={formatShortAddress(property)}
      accessory={accessory ?? <ScoreRing score={property.score} />}
      {...props}
    />
  );
}
