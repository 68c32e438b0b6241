import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Light or dark, as the system is. */
export function SystemTheme({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
