import { formatPhone } from '@whichdoor/core/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Tag, Text } from '@/components/ui';
import { useProfile } from '@/hooks/useAccount';

export function AccountCard(): ReactNode {
  const { user, hasPro } = useProfile();
  const isEmail = user.authSubject.includes('@');

  return (
    <View className="flex-row items-center gap-3.5 rounded-card bg-panel p-3.5">
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accent">
        <Icon name="person" size={26} color="on-accent" />
      </View>
      <View className="flex-1 gap-1.5">
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {isEmail ? user.authSubject : formatPhone(user.authSubject)}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {hasPro === true && <Tag tone="success" icon="checkmark-circle" label="Whichdoor Pro" />}
          {hasPro === false && <Tag tone="warning" label="Pro isn't active" />}
          {user.role === 'moderator' && (
            <Tag tone="accent" icon="shield-checkmark" label="Moderator" />
          )}
        </View>
      </View>
    </View>
  );
}
