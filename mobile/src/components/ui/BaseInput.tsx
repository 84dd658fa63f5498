import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme/palette';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no border. The parent renders the focus state. */
export function BaseInput({ className, style, ...props }: BaseInputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      className={clsx('web:outline-none', className)}
      style={[{ color: palette.foreground }, style]}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={1.6}
      {...props}
    />
  );
}
