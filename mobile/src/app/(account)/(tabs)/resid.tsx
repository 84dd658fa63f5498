import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LookupForm } from '@/components/resident/LookupForm';
import { ResidentProfile } from '@/components/resident/ResidentProfile';
import { TabHeader } from '@/components/shell/TabHeader';
import { TabScrollView } from '@/components/shell/TabScrollView';
import { EmptyState, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';

export default function ResIdRoute(): ReactNode {
  const result = useStore(useAccount().lookupStore, (state) => state.result);

  return (
    <Screen>
      <TabHeader title="ResID" />
      <TabScrollView gap={12}>
        <LookupForm />
        {result.status === 'found' ? (
          <ResidentProfile resident={result.resident} />
        ) : (
          <EmptyState
            icon="keypad"
            title="Got a ResID?"
            message="Residents share one to give you their building, unit, gate code and map. Every lookup is logged."
          />
        )}
      </TabScrollView>
    </Screen>
  );
}
