import { createContext, useContext } from 'react';
import { darkPalette, type Palette } from './palettes';

interface Appearance {
  palette: Palette;
  isDark: boolean;
  /** Multiplies the size of script text, on top of the system's text size. */
  scriptTextScale: number;
}

export const AppearanceContext = createContext<Appearance>({
  palette: darkPalette,
  isDark: true,
  scriptTextScale: 1,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function usePalette(): Palette {
  return useAppearance().palette;
}
