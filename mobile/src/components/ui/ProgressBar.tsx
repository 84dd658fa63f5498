import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/palette';
import type { ColorName } from '@/theme/tokens';

interface ProgressBarProps {
  fraction: number;
  color?: ColorName;
}

/** Hidden from screen readers: the parent must also render `fraction` as text. */
export function ProgressBar({ fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-border">
      <View
        className="h-2 rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor: usePalette()[color] }}
      />
    </View>
  );
}
