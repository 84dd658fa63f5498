import type { UnitMatch } from '@whichdoor/core/units/match';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { summarizeUnitMatch } from '@/lib/map/unit-labels';

interface UnitNoticeProps {
  unit: string;
  match: UnitMatch | null;
  hasPins: boolean;
}

export function UnitNotice({ unit, match, hasPins }: UnitNoticeProps): ReactNode {
  if (!match) {
    const message = hasPins
      ? `${unit} isn't marked on this map.`
      : `${unit}: This map has no marked buildings yet, so zoom in to find it.`;
    return <Notice tone="neutral" icon="help-circle-outline" message={message} />;
  }
  return <Notice tone="accent" icon="location" message={`${unit}: ${summarizeUnitMatch(match)}`} />;
}
