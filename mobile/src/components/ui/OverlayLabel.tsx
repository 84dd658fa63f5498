import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DarkPaletteProvider } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface OverlayLabelProps {
  label: string;
  icon?: IconName;
}

/** A label with an opaque dark background, legible over any image. */
export function OverlayLabel({ label, icon }: OverlayLabelProps): ReactNode {
  return (
    <DarkPaletteProvider>
      <View className="max-w-full shrink flex-row items-center gap-1.5 rounded-full bg-dark-fill px-3 py-1.5">
        {icon && <Icon name={icon} size={15} />}
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
          {label}
        </Text>
      </View>
    </DarkPaletteProvider>
  );
}
