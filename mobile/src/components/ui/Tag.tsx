import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { TONES, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-2 py-[3px]"
      style={{ backgroundColor: usePalette()[background] }}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
