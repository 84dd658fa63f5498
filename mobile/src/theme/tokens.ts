const light = {
  accent: '#D2400A',
  'on-accent': '#FFFFFF',
  'accent-text': '#B93808',
  'accent-tint': '#FFF1EA',
  foreground: '#17181C',
  muted: '#5C6370',
  page: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F4F5F7',
  /** Background of a control, distinct from both `page` and `card`. */
  fill: '#F4F5F7',
  border: '#E6E8EB',
  success: '#157A47',
  'success-tint': '#E6F6ED',
  warning: '#9A6200',
  'warning-tint': '#FFF5DE',
  danger: '#C62F35',
  'danger-tint': '#FDEDED',
  star: '#C98200',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  accent: '#FF7A45',
  'on-accent': '#1B0E07',
  'accent-text': '#FF8F61',
  'accent-tint': '#38221A',
  foreground: '#F3F4F6',
  muted: '#A4AAB4',
  page: '#141519',
  card: '#1F2127',
  panel: '#1F2127',
  fill: '#2E3138',
  border: '#2E3138',
  success: '#4CC98A',
  'success-tint': '#163126',
  warning: '#F2B63C',
  'warning-tint': '#3A2E12',
  danger: '#FF7378',
  'danger-tint': '#3B1D20',
  star: '#F2B63C',
};

export const PALETTES = { light, dark };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'muted', background: 'fill' },
  accent: { foreground: 'accent-text', background: 'accent-tint' },
  success: { foreground: 'success', background: 'success-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
};

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const RADII = { control: 12, card: 16 };
export const GUTTER = 20;
export const CONTENT_MAX_WIDTH = 600;

export const SHADOWS = {
  card: { boxShadow: '0 4px 14px rgba(20, 21, 25, 0.05)' },
  floating: { boxShadow: '0 6px 20px rgba(20, 21, 25, 0.16)' },
};
