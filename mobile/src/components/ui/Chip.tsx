import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ScalingPressable, type ScalingPressableProps } from './ScalingPressable';
import { Text } from './Text';

const CHIP_CLASSES = 'flex-row items-center rounded-full border';

interface ChipProps {
  label: string;
  icon?: IconName;
  isActive?: boolean;
}

function ChipContent({ label, icon, isActive }: ChipProps): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} size={18} color={isActive ? 'on-accent' : 'accent-text'} />}
      <Text variant="label" color={isActive ? 'on-accent' : 'foreground'} className="shrink">
        {label}
      </Text>
    </>
  );
}

export function Chip(props: ChipProps): ReactNode {
  return (
    <View className={clsx(CHIP_CLASSES, 'min-h-9 gap-1 border-border bg-card px-2.5')}>
      <ChipContent {...props} />
    </View>
  );
}

export function ChipButton({
  label,
  icon,
  isActive,
  ...props
}: ChipProps & ScalingPressableProps): ReactNode {
  return (
    <ScalingPressable
      containerClassName="max-w-full"
      className={clsx(
        CHIP_CLASSES,
        'min-h-12 gap-1.5 px-4',
        isActive ? 'border-accent bg-accent' : 'border-border bg-card',
      )}
      {...props}
    >
      <ChipContent label={label} icon={icon} isActive={isActive} />
    </ScalingPressable>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
