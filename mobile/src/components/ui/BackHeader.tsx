import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/lib/navigation';

import { RoundButton } from './RoundButton';
import { Text } from './Text';

export interface BackHeaderProps {
  title?: string;
  /** The target of Back when the screen was opened by a deep link. */
  fallbackHref?: Href;
  headerAction?: ReactNode;
  onBack?: () => void;
}

export function BackHeader({
  title,
  fallbackHref,
  headerAction,
  onBack = () => goBack(fallbackHref),
}: BackHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-gutter py-3">
      <RoundButton icon="chevron-back" label="Back" onPress={onBack} />
      {title !== undefined && (
        <Text role="heading" variant="section" numberOfLines={1} className="flex-1">
          {title}
        </Text>
      )}
      {headerAction}
    </View>
  );
}
