import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action, children }: TabHeaderProps): ReactNode {
  return (
    <View className="gap-2.5 px-gutter pb-2.5 pt-3">
      <View className="-mb-1 min-h-12 flex-row items-center">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
