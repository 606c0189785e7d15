import { z } from 'zod';

import { acceptList, axisSchema, chartHeightSchema } from './chartSchemas';
import { expressionSchema, modelSchema, templateSchema } from '../interactive/modelSchema';
import { booleanSchema, colorSchema, getSeriesHue, textSchema } from '../toolkit';

export const MAX_POINT_COUNT = 300;

const seriesSchema = z
  .strictObject({
    x: expressionSchema.optional(),
    y: expressionSchema.optional(),
    from: expressionSchema.optional(),
    to: expressionSchema.optional(),
    points: z
      .array(acceptList(['x', 'y'], z.strictObject({ x: expressionSchema, y: expressionSchema })))
      .min(1)
      .max(MAX_POINT_COUNT)
      .optional(),
    label: textSchema.optional(),
    color: colorSchema.optional(),
    fill: expressionSchema.transform((fill) => (fill === 'false' ? undefined : fill)).optional(),
    dashed: booleanSchema.optional(),
    line: booleanSchema.default(true),
    dots: booleanSchema.optional(),
    smooth: booleanSchema.optional(),
    arrow: booleanSchema.optional(),
  })
  .refine(({ y, points }) => !y !== !points, 'expected either y or points')
  .refine(
    ({ points, dots, smooth, arrow }) => points || !(dots || smooth || arrow),
    'expected points in a series with dots, smooth or arrow',
  );

const pointSchema = z.strictObject({
  x: expressionSchema,
  y: expressionSchema,
  label: templateSchema.optional(),
  color: colorSchema.default('ink'),
  guides: booleanSchema.optional(),
  open: booleanSchema.optional(),
  dot: booleanSchema.default(true),
});

const guideSchema = z
  .strictObject({
    x: expressionSchema.optional(),
    y: expressionSchema.optional(),
    label: templateSchema.optional(),
    color: colorSchema.default('muted'),
  })
  .refine(({ x, y }) => !x !== !y, 'expected either x or y');

export const plotSchema = modelSchema.extend({
  x: axisSchema,
  y: axisSchema,
  height: chartHeightSchema,
  equal: booleanSchema.optional(),
  series: z
    .array(
      z.preprocess((series) => (typeof series === 'string' ? { y: series } : series), seriesSchema),
    )
    .max(12)
    .transform((list) =>
      list.map((series, index) => ({ ...series, color: series.color ?? getSeriesHue(index) })),
    )
    .default([]),
  points: z
    .array(acceptList(['x', 'y', 'label', 'color'], pointSchema))
    .max(40)
    .default([]),
  guides: z.array(guideSchema).max(12).default([]),
});

export type Plot = z.infer<typeof plotSchema>;
export type Series = Plot['series'][number];
export type PlotPoint = z.infer<typeof pointSchema>;
export type Guide = z.infer<typeof guideSchema>;
