import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '@/hooks/useLayoutSize';

import { ActionBar } from './ActionBar';
import { BackHeader, type BackHeaderProps } from './BackHeader';

/** Keeps the helper text below a focused field above the keyboard. */
const FOCUSED_FIELD_MARGIN = 48;

export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}

interface ScrollScreenProps extends BackHeaderProps, PropsWithChildren {
  /** Rendered below the header, outside the scroll view. */
  subheader?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A header, keyboard-aware scrolling content, and a `footer` that stays above the keyboard. */
export function ScrollScreen({
  children,
  subheader,
  footer,
  scrollRef,
  ...headerProps
}: ScrollScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();

  return (
    <Screen>
      <BackHeader {...headerProps} />
      {subheader}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footerSize?.height ?? 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottom }}
      >
        <View className="grow gap-4 px-gutter pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <ActionBar onLayout={handleFooterLayout}>{footer}</ActionBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
