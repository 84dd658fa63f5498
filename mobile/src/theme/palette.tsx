import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './tokens';

const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function SystemPaletteProvider({ children }: PropsWithChildren): ReactNode {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Forces the dark palette, for controls that overlay a map. */
export function DarkPaletteProvider({ children }: PropsWithChildren): ReactNode {
  return <PaletteContext value={PALETTES.dark}>{children}</PaletteContext>;
}
