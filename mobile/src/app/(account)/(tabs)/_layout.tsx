import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/shell/FloatingTabBar';
import { usePendingPhoto } from '@/components/upload/usePendingPhoto';
import { usePreloadMapRoutes } from '@/hooks/usePreloadMapRoutes';

export default function TabsLayout(): ReactNode {
  usePendingPhoto();
  usePreloadMapRoutes();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="favorites" />
      <Tabs.Screen name="resid" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
