import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../storage/settingsStore';
import { PALETTES } from '../theme';
import type { ColorScheme, Palette } from '../theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

/** A screen that is always dark, such as the light trail, provides "dark" to its subtree. */
export const ThemeContext = createContext<Settings['theme']>('system');

export function useTheme(): Theme {
  const preference = use(ThemeContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return { scheme, colors: PALETTES[scheme] };
}
