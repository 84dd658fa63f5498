import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, ScalingPressable, Text, type IconName } from '@/components/ui';
import { SHADOWS } from '@/theme/tokens';

const BAR_HEIGHT = 66;
const BAR_MARGIN = 12;

interface Tab {
  route: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

const LEFT_TABS: Tab[] = [
  { route: 'index', label: 'Search', icon: 'search-outline', activeIcon: 'search' },
  { route: 'favorites', label: 'My Properties', icon: 'star-outline', activeIcon: 'star' },
];
const RIGHT_TABS: Tab[] = [
  { route: 'resid', label: 'ResID', icon: 'keypad-outline', activeIcon: 'keypad' },
  { route: 'settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];

function useBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, BAR_MARGIN);
}

/** The bottom padding that keeps content from being covered by the tab bar. */
export function useTabBarInset(): number {
  return useBarBottom() + BAR_HEIGHT + BAR_MARGIN;
}

function TabGroup({ tabs, state, navigation }: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for `tabPress`.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" className="flex-1 flex-row self-stretch">
      {tabs.map(({ route, label, icon, activeIcon }) => {
        const isActive = state.routes[state.index]?.name === route;
        const color = isActive ? 'accent-text' : 'muted';
        return (
          <ScalingPressable
            key={route}
            role="tab"
            aria-selected={isActive}
            containerClassName="min-w-12 grow"
            className="items-center justify-center gap-0.5"
            onPress={() => selectTab(route)}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            <Text variant="tab" color={color} numberOfLines={1}>
              {label}
            </Text>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

export function FloatingTabBar(props: BottomTabBarProps): ReactNode {
  const paddingBottom = useBarBottom();
  return (
    <View className="absolute inset-x-0 bottom-0 px-[2%]" style={{ paddingBottom }}>
      <View className="absolute inset-x-0 bottom-0 bg-page" style={{ top: BAR_HEIGHT / 2 }} />
      <View
        className="w-full max-w-[480px] flex-row items-center self-center rounded-full border border-border bg-card px-1.5"
        style={[SHADOWS.floating, { height: BAR_HEIGHT }]}
      >
        <TabGroup tabs={LEFT_TABS} {...props} />
        <ScalingPressable
          aria-label="Upload a map"
          className="h-[52px] w-[52px] items-center justify-center rounded-full bg-accent"
          onPress={() => router.push('/upload')}
        >
          <Icon name="camera" size={26} color="on-accent" />
        </ScalingPressable>
        <TabGroup tabs={RIGHT_TABS} {...props} />
      </View>
    </View>
  );
}
