import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import logo from '../../../assets/logo.png';

export function Wordmark(): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Image aria-hidden source={logo} accessibilityLabel="" style={{ width: 36, height: 36 }} />
      <Text variant="section">Whichdoor</Text>
    </View>
  );
}
