import type { ColorScheme } from './colors';

/** A moment's picture and the text over it are the same in both schemes. */
export const MOMENT_COLORS = {
  background: '#0D1230',
  /** Darkens the rings, tails and glows that reach behind the text. */
  scrim: ['rgba(13, 18, 48, 0.94)', 'rgba(13, 18, 48, 0.72)', 'rgba(13, 18, 48, 0)'],
  text: '#FFFFFF',
  textSecondary: '#D5D9EC',
  accent: '#FDBA74',
} as const;

export const LIKE_COLORS: Record<ColorScheme, string> = { light: '#D6164A', dark: '#FB7185' };

export const WIDGET_COLORS = {
  light: { background: '#FFF3E8', brand: '#C2410C', text: '#0F172A' },
  dark: { background: '#35200F', brand: '#FB923C', text: '#E5E7EB' },
} as const;
