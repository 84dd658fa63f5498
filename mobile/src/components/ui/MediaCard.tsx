import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { Card } from './Card';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';

interface MediaCardProps extends Omit<PressableProps, 'children' | 'style'> {
  thumbnail: ReactNode;
  title: string;
  subtitle: string;
  tag: ReactNode;
  caption?: string;
  accessory?: ReactNode;
  /** Rendered outside the pressable area, so it can contain buttons. */
  footer?: ReactNode;
}

export function MediaCard({
  thumbnail,
  title,
  subtitle,
  tag,
  caption,
  accessory,
  footer,
  ...props
}: MediaCardProps): ReactNode {
  return (
    <Card>
      <ScalingPressable className="flex-row items-center gap-3 p-2.5" {...props}>
        {thumbnail}
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
          <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {tag}
            {caption !== undefined && (
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            )}
          </View>
        </View>
        {accessory}
      </ScalingPressable>
      {footer && <View className="gap-2 px-2.5 pb-2.5">{footer}</View>}
    </Card>
  );
}
