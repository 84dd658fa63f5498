import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { usePalette } from '@/theme/palette';
import { SHADOWS, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** True for a button that overlays an image. */
  isFloating?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  color,
  isFloating,
  ...props
}: RoundButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <ScalingPressable
      aria-label={label}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        props.disabled && 'opacity-40',
      )}
      style={
        isFloating
          ? [SHADOWS.floating, { backgroundColor: palette.page }]
          : { backgroundColor: palette.fill }
      }
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </ScalingPressable>
  );
}
