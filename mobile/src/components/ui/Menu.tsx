import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/palette';
import { TONES, type Tone } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';

export function MenuGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" color="muted">
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="ml-16 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface MenuRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** True for a row that opens another app. */
  isExternal?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  title,
  detail,
  tone = 'accent',
  isExternal,
  onPress,
}: MenuRowProps): ReactNode {
  const { foreground, background } = TONES[tone];
  return (
    <ScalingPressable
      className="min-h-16 flex-row items-center gap-3 px-3.5 py-2.5"
      onPress={onPress}
    >
      <View
        className="h-10 w-10 items-center justify-center rounded-control"
        style={{ backgroundColor: usePalette()[background] }}
      >
        <Icon name={icon} color={foreground} />
      </View>
      <View className="flex-1">
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon name={isExternal ? 'open-outline' : 'chevron-forward'} size={18} color="muted" />
    </ScalingPressable>
  );
}
