import { attachUnit, formatExact } from '@tawny/domain/expressions';
import { createElement, createText, getShade, type SvgElement } from '@tawny/domain/figures';
import { z } from 'zod';

import { chartHeightSchema } from './chartSchemas';
import type { Rectangle } from './frame';
import { LABEL_STYLE } from './labelPlacement';
import {
  booleanSchema,
  colorSchema,
  getSeriesHue,
  measureText,
  numberSchema,
  textSchema,
} from '../toolkit';

export const barChartSchema = z
  .strictObject({
    title: textSchema.optional(),
    xTitle: textSchema.optional(),
    unit: z.string().default(''),
    bars: z
      .array(z.tuple([textSchema, numberSchema], numberSchema, 'expected [label, value…]'))
      .min(1)
      .max(40),
    series: z.array(textSchema).max(6).default([]),
    colors: z.array(colorSchema).default([]),
    highlight: z.preprocess((labels) => [labels].flat(), z.array(textSchema)).default([]),
    stacked: booleanSchema.default(false),
    horizontal: booleanSchema.optional(),
    height: chartHeightSchema,
  })
  .superRefine(({ bars, series, highlight }, context) => {
    const valueCount = Math.max(series.length, 1);
    bars.forEach(([, ...values], index) => {
      if (values.length !== valueCount) {
        const message = `expected one value for each name in series (${valueCount}), received ${values.length}`;
        context.addIssue({ code: 'custom', path: ['bars', index], message });
      }
    });
    for (const name of highlight.filter(
      (candidate) => !bars.some(([label]) => label === candidate),
    )) {
      context.addIssue({
        code: 'custom',
        path: ['highlight'],
        message: `expected the label of a bar, received "${name}"`,
      });
    }
  });

export type BarChart = z.infer<typeof barChartSchema>;

interface Segment {
  start: number;
  end: number;
  fill: string;
  /** Drawn inside the segment if it fits. */
  text: string;
}

/** One bar, or one stack of segments. */
interface Bar {
  segments: Segment[];
  /** The value at the end of the bar where `text` goes. */
  end: number;
  text: string;
}

export interface Category {
  label: string;
  bars: Bar[];
}

export function getSeriesFill({ colors }: BarChart, seriesIndex: number): string {
  return getShade(colors[seriesIndex] ?? getSeriesHue(seriesIndex), 'mid');
}

export function createCategories(chart: BarChart): Category[] {
  const formatValue = (value: number): string => attachUnit(formatExact(value), chart.unit);

  return chart.bars.map(([label, ...values], categoryIndex) => {
    function getFill(seriesIndex: number): string {
      if (values.length > 1) {
        return getSeriesFill(chart, seriesIndex);
      }
      return chart.highlight.includes(label)
        ? 'orange-mid'
        : getSeriesFill(chart, categoryIndex % (chart.colors.length || 1));
    }

    if (!chart.stacked) {
      const bars = values.map((end, index) => ({
        segments: [{ start: 0, end, fill: getFill(index), text: '' }],
        end,
        text: formatValue(end),
      }));
      return { label, bars };
    }
    const totals = { positive: 0, negative: 0 };
    const segments = values.map((value, index) => {
      const side = value < 0 ? 'negative' : 'positive';
      totals[side] += value;
      return {
        start: totals[side] - value,
        end: totals[side],
        fill: getFill(index),
        text: formatValue(value),
      };
    });
    const totalText = formatValue(totals.positive + totals.negative);
    // The total of shares is evident.
    const text = totalText === '100%' ? '' : totalText;
    return { label, bars: [{ segments, end: totals.positive || totals.negative, text }] };
  });
}

/** Returns the lowest and the highest value that a bar reaches, including zero. */
export function getValueExtent(categories: Category[]): { min: number; max: number } {
  const ends = categories.flatMap(({ bars }) =>
    bars.flatMap(({ segments }) => segments.map(({ end }) => end)),
  );
  const min = Math.min(0, ...ends);
  const max = Math.max(0, ...ends);
  return { min, max: max === min ? 1 : max };
}

export function measureBarTexts(bars: Bar[]): number {
  return Math.max(0, ...bars.map(({ text }) => measureText(text, LABEL_STYLE)));
}

/** Separates adjacent segments by 1 px, and keeps a segment of any non-zero length visible. */
function subtractGap(length: number): number {
  return Math.max(length - 1, Math.sign(length));
}

export function drawSegment(
  { fill, text }: Segment,
  { left, right, top, bottom }: Rectangle,
): SvgElement[] {
  const width = subtractGap(Math.abs(right - left));
  const height = subtractGap(Math.abs(bottom - top));
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const rectangle = createElement('rect', {
    x: center.x - width / 2,
    y: center.y - height / 2,
    width,
    height,
    rx: Math.min(4, width / 3, height / 3),
    fill,
  });
  const hasRoom =
    text && measureText(text, LABEL_STYLE) + 4 < width && LABEL_STYLE.size + 3 < height;
  return hasRoom
    ? [rectangle, createText(text, { ...LABEL_STYLE, ...center, fill: 'black' })]
    : [rectangle];
}
