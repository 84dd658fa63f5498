import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/theme/tokens';

import { ScalingPressable, type ScalingPressableProps } from './ScalingPressable';

const CARD_CLASSES = 'rounded-card border border-border bg-card';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx(CARD_CLASSES, className)} style={SHADOWS.card} {...props} />;
}

export function PressableCard({ className, ...props }: ScalingPressableProps): ReactNode {
  return (
    <ScalingPressable className={clsx(CARD_CLASSES, className)} style={SHADOWS.card} {...props} />
  );
}
