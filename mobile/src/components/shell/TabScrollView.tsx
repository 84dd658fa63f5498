import { useScrollToTop } from 'expo-router';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { GUTTER } from '@/theme/tokens';

import { useTabBarInset } from './FloatingTabBar';

export function TabScrollView({ gap, children }: PropsWithChildren<{ gap: number }>): ReactNode {
  const paddingBottom = useTabBarInset();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap, paddingHorizontal: GUTTER, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
