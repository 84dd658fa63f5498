import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

export function StepHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2 py-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </View>
  );
}
