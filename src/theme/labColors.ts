/** Red, green and blue from 0 to 1, as shaders take them. */
export type Rgb = readonly [number, number, number];

export const EXPERIMENT_COLORS = {
  white: [1, 1, 1],
  ink: [0.03, 0.04, 0.09],
  wood: [0.72, 0.45, 0.24],
  darkWood: [0.38, 0.22, 0.13],
  gold: [1, 0.8, 0.28],
  orange: [0.98, 0.5, 0.14],
  green: [0.4, 0.85, 0.38],
  blue: [0.4, 0.76, 1],
  steel: [0.5, 0.55, 0.68],
} as const satisfies Record<string, Rgb>;

export const CLUE_NOTE_COLOR = '#FBEBCB';

export const PUZZLE_COLORS = {
  ink: '#10131F',
  cell: 'rgba(255, 255, 255, 0.14)',
  conflict: '#B91C1C',
  regions: ['#FDBA74', '#93C5FD', '#86EFAC', '#F9A8D4', '#FDE68A', '#B9A5FB', '#4FD1C5', '#E2E8F0'],
} as const;

export const ELEMENT_COLORS = {
  solid: '#A5B4D4',
  liquid: '#38BDF8',
  gas: '#FB923C',
  unknown: '#2A3044',
} as const;
