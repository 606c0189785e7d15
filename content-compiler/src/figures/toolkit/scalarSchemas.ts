import { FIGURE_PALETTES, type Hue } from '@tawny/domain/figures';
import { z } from 'zod';

const NUMBER_PATTERN = /^[-+−]?((\d+|[1-9]\d{0,2}([, _]\d{3})+)(\.\d*)?|\.\d+)(e[-+]?\d{1,2})?$/i;
const HEX_COLOR_PATTERN = /^#([\da-f]{3}|[\da-f]{6})$/i;

/** In the order in which series take them: neighbours differ for colour-blind readers too. */
const SERIES_HUES: Hue[] = [
  'blue',
  'orange',
  'teal',
  'purple',
  'green',
  'pink',
  'yellow',
  'red',
  'brown',
  'grey',
];

export function getSeriesHue(index: number): Hue {
  return SERIES_HUES[index % SERIES_HUES.length] ?? 'blue';
}

export function isColor(value: string): boolean {
  return FIGURE_PALETTES.light.has(value) || HEX_COLOR_PATTERN.test(value);
}

export const textSchema = z.string().trim().min(1, 'expected non-empty text');

export const numberSchema = z
  .string('expected a number')
  .trim()
  .regex(NUMBER_PATTERN, { error: ({ input }) => `expected a number, received "${input}"` })
  .transform((text) => Number(text.replace('−', '-').replace(/[, _]/g, '')));

export const booleanSchema = z.stringbool({ error: 'expected true or false' });

export const colorSchema = z.string().refine(isColor, {
  error: ({ input }) => `expected a palette token such as "blue" or #RRGGBB, received "${input}"`,
});
