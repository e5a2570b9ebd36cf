import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palettes';

export const appearances = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof appearances)[number];

export interface Theme {
  dark: boolean;
  colors: Palette;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: { dark: false, colors: lightPalette },
  dark: { dark: true, colors: darkPalette },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and gives the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(lightPalette));
  const dark = StyleSheet.create(describe(darkPalette));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
