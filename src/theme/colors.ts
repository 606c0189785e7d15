import type { Tint } from '@tawny/domain/content';

export type ColorScheme = 'light' | 'dark';
type Gradient = readonly [string, string, ...string[]];

/** Colours that are the same in both schemes. */
export const BRAND = {
  /** For fills and glows only: white on this colour has a contrast of 2.8:1. */
  fill: '#F97316',
  onGradient: '#FFFFFF',
  buttonGradient: ['#EA580C', '#C2410C'],
  heroGradient: ['#C2410C', '#C2410C', '#EA580C', '#FB923C'],
  heroCircle: 'rgba(255, 255, 255, 0.12)',
  progressGradient: ['#FB923C', '#F97316'],
  scrim: 'rgba(15, 10, 6, 0.55)',
} as const;

export interface Palette {
  background: string;
  card: string;
  /** Inputs, chat bubbles and other fills that sit on a card. */
  surface: string;
  border: string;
  /** Progress tracks and the outlines of controls. */
  track: string;
  text: string;
  textSecondary: string;
  brand: string;
  brandSoft: string;
  correct: string;
  correctBorder: string;
  correctSoft: string;
  incorrect: string;
  incorrectBorder: string;
  incorrectSoft: string;
  danger: string;
  headerGradient: Gradient;
  tints: Record<Tint, string>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F8FAFC',
    card: '#FFFFFF',
    surface: '#F1F3F7',
    border: '#E5E7EB',
    track: '#E2E5EA',
    text: '#0F172A',
    textSecondary: '#5B6678',
    brand: '#C2410C',
    brandSoft: '#FFF3E8',
    correct: '#166534',
    correctBorder: '#4ADE80',
    correctSoft: '#F0FDF4',
    incorrect: '#92400E',
    incorrectBorder: '#FBBF24',
    incorrectSoft: '#FFFBEB',
    danger: '#B91C1C',
    headerGradient: ['#FFF0E6', '#F0F9FF'],
    tints: {
      red: '#FEE2E2',
      orange: '#FFEDD5',
      amber: '#FEF3C7',
      lime: '#ECFCCB',
      green: '#DCFCE7',
      teal: '#CCFBF1',
      cyan: '#CFFAFE',
      blue: '#DBEAFE',
      indigo: '#E0E7FF',
      purple: '#EDE9FE',
      pink: '#FCE7F3',
      slate: '#E2E8F0',
    },
  },
  dark: {
    background: '#121212',
    card: '#1F1F1F',
    surface: '#2A2A2A',
    border: '#2D2D2D',
    track: '#3A3A3A',
    text: '#E5E7EB',
    textSecondary: '#9CA3AF',
    brand: '#FB923C',
    brandSoft: '#35200F',
    correct: '#86EFAC',
    correctBorder: '#16A34A',
    correctSoft: '#12261A',
    incorrect: '#FCD34D',
    incorrectBorder: '#B7860B',
    incorrectSoft: '#2B2210',
    danger: '#FCA5A5',
    headerGradient: ['#2A1810', '#0F1A24'],
    tints: {
      red: '#442426',
      orange: '#452B18',
      amber: '#42351A',
      lime: '#303C1C',
      green: '#1E3B2A',
      teal: '#1A3C39',
      cyan: '#193A44',
      blue: '#21324F',
      indigo: '#2B2E54',
      purple: '#372B52',
      pink: '#46253A',
      slate: '#323A46',
    },
  },
};
