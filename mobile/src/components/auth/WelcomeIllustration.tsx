import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/theme/palette';

import darkPlan from '../../../assets/welcome-dark.webp';
import lightPlan from '../../../assets/welcome-light.webp';

export function WelcomeIllustration(): ReactNode {
  const { page } = usePalette();
  const plan = useColorScheme() === 'dark' ? darkPlan : lightPlan;

  return (
    <View aria-hidden className="min-h-36 flex-1">
      <Image
        source={plan}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height="101%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={page} stopOpacity={0.6} />
            <Stop offset="0.18" stopColor={page} stopOpacity={0} />
            <Stop offset="0.62" stopColor={page} stopOpacity={0} />
            <Stop offset="0.98" stopColor={page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}
