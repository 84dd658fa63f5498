import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/theme/palette';
import type { ColorName } from '@/theme/tokens';

// `maxScale` limits the system font scale; larger variants get a lower limit.
const VARIANTS = {
  figure: { classes: 'font-extrabold text-[36px] leading-[42px] tracking-[-0.8px]', maxScale: 1.2 },
  hero: { classes: 'font-extrabold text-[32px] leading-[38px] tracking-[-0.8px]', maxScale: 1.3 },
  title: { classes: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.7px]', maxScale: 1.3 },
  name: { classes: 'font-extrabold text-[24px] leading-[29px] tracking-[-0.5px]', maxScale: 1.4 },
  section: {
    classes: 'font-extrabold text-[20px] leading-[26px] tracking-[-0.4px]',
    maxScale: 1.5,
  },
  strong: { classes: 'font-bold text-[16px] leading-[21px] tracking-[-0.2px]', maxScale: 2 },
  body: { classes: 'font-regular text-[16px] leading-[23px]', maxScale: 2 },
  label: { classes: 'font-semibold text-[14px] leading-[19px]', maxScale: 2 },
  detail: { classes: 'font-regular text-[14px] leading-[20px]', maxScale: 2 },
  caption: { classes: 'font-semibold text-[12px] leading-[16px]', maxScale: 2 },
  tab: { classes: 'font-semibold text-[11px] leading-[14px] tracking-[-0.2px]', maxScale: 1.1 },
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const { classes, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      className={clsx(classes, className)}
      style={[{ color: usePalette()[color] }, style]}
      maxFontSizeMultiplier={maxScale}
      {...props}
    />
  );
}
