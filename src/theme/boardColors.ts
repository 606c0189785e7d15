import type { ColorScheme } from './colors';

const LIGHT_BOARD = {
  grass: '#BFE3A4',
  path: '#FDF1D6',
  water: '#8FD0F2',
  ripple: '#E3F5FE',
  trunk: '#8A5A33',
  crown: '#3F9D5A',
  crownShade: '#2C7F49',
  sign: '#7A4A24',
  signText: '#FFFFFF',
};

/** The code adventure's forest, by day and by night. */
export const BOARD_COLORS: Record<ColorScheme, typeof LIGHT_BOARD> = {
  light: LIGHT_BOARD,
  dark: {
    ...LIGHT_BOARD,
    grass: '#16291F',
    path: '#57503F',
    water: '#1F4E73',
    ripple: '#5C9CCB',
    trunk: '#6B4729',
    crown: '#2F7A4B',
    crownShade: '#225E3B',
    sign: '#2B1B0E',
  },
};
