import type { UnitMatch } from '@whichdoor/core/units/match';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { summarizeUnitMatch } from '@/lib/map/unit-labels';

export function UnitNotice({ unit, match }: { unit: string; match: UnitMatch | null }): ReactNode {
  if (!match) {
    return (
      <Notice
        tone="neutral"
        icon="help-circle-outline"
        message={`${unit} isn't marked on this map.`}
      />
    );
  }
  return <Notice tone="accent" icon="location" message={`${unit}: ${summarizeUnitMatch(match)}`} />;
}
