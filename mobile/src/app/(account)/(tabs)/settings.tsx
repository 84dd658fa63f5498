import type { ReactNode } from 'react';

import { AccountCard } from '@/components/settings/AccountCard';
import { AccountMenu } from '@/components/settings/AccountMenu';
import { DeviceMenu } from '@/components/settings/DeviceMenu';
import { HelpMenu } from '@/components/settings/HelpMenu';
import { ModeratorMenu } from '@/components/settings/ModeratorMenu';
import { TabHeader } from '@/components/shell/TabHeader';
import { TabScrollView } from '@/components/shell/TabScrollView';
import { Screen, Text } from '@/components/ui';
import { useIsModerator } from '@/hooks/useAccount';
import { getAppVersionLabel } from '@/lib/diagnostics';

export default function SettingsRoute(): ReactNode {
  const isModerator = useIsModerator();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <TabScrollView gap={20}>
        <AccountCard />
        {isModerator && <ModeratorMenu />}
        <DeviceMenu />
        <HelpMenu />
        <AccountMenu />
        <Text variant="caption" color="muted" className="text-center">
          {getAppVersionLabel()}
        </Text>
      </TabScrollView>
    </Screen>
  );
}
