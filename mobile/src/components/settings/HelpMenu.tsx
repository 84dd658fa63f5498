import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuGroup, MenuRow } from '@/components/ui';
import { useSystemApps } from '@/hooks/useSystemApps';

export function HelpMenu(): ReactNode {
  const { openWebPage } = useSystemApps();
  return (
    <MenuGroup title="Help">
      <MenuRow icon="mail-outline" title="Support" onPress={() => router.push('/support')} />
      <MenuRow
        isExternal
        icon="map-outline"
        title="Coverage list"
        onPress={() => openWebPage('/coverage')}
      />
      <MenuRow
        isExternal
        icon="lock-closed-outline"
        title="Privacy"
        onPress={() => openWebPage('/privacy')}
      />
    </MenuGroup>
  );
}
