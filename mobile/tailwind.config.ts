import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import {
  CONTENT_MAX_WIDTH,
  FONTS,
  GUTTER,
  PALETTES,
  RADII,
  type Palette,
} from './src/theme/tokens';

type Entry = [name: string, value: string];

function mapPalette(palette: Palette, toEntry: (entry: Entry) => Entry): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(toEntry));
}

function toCssVariables(palette: Palette): Record<string, string> {
  return mapPalette(palette, ([name, color]) => [`--${name}`, color]);
}

const colorSchemePlugin = plugin(({ addBase }) => {
  addBase({
    ':root': toCssVariables(PALETTES.light),
    '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(PALETTES.dark) },
  });
});

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is a separate font family, so `font-bold` sets `fontFamily`.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...mapPalette(PALETTES.light, ([name]) => [name, `var(--${name})`]),
      dark: PALETTES.dark,
      light: PALETTES.light,
      black: '#000000',
      transparent: 'transparent',
    },
    fontFamily: FONTS,
    extend: {
      borderRadius: { control: `${RADII.control}px`, card: `${RADII.card}px` },
      spacing: { gutter: `${GUTTER}px` },
      maxWidth: { content: `${CONTENT_MAX_WIDTH}px` },
    },
  },
  plugins: [colorSchemePlugin],
} satisfies Config;
