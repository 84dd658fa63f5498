import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/tokens';

import { ScalingPressable, type ScalingPressableProps } from './ScalingPressable';
import { Text } from './Text';

interface TextButtonProps extends ScalingPressableProps {
  label: string;
  color?: ColorName;
}

export function TextButton({ label, color = 'accent-text', ...props }: TextButtonProps): ReactNode {
  return (
    <ScalingPressable className="min-h-12 min-w-12 items-center justify-center px-2" {...props}>
      <Text variant="label" color={props.disabled ? 'muted' : color} className="text-center">
        {label}
      </Text>
    </ScalingPressable>
  );
}
