import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '../theme';
import type { ColorScheme, Palette } from '../theme';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

/** A screen that is always dark, such as the light trail, provides "dark" to its subtree. */
export const ThemeContext = createContext<ColorScheme>('light');

export function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme(): Theme {
  const scheme = use(ThemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
