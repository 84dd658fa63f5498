import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme/palette';
import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'on-accent' },
  secondary: { background: 'fill', foreground: 'foreground' },
  tinted: { background: 'accent-tint', foreground: 'accent-text' },
  destructive: { background: 'danger-tint', foreground: 'danger' },
  disabled: { background: 'fill', foreground: 'muted' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  isPending?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isPending,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[disabled ? 'disabled' : variant];

  return (
    <ScalingPressable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      containerClassName={className}
      className="min-h-14 flex-row items-center justify-center gap-2 rounded-card px-3 py-2"
      style={{ backgroundColor: palette[background] }}
      {...props}
    >
      {isPending && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {icon && !isPending && <Icon name={icon} color={foreground} />}
      <Text variant="strong" color={foreground} className="shrink text-center">
        {label}
      </Text>
    </ScalingPressable>
  );
}
