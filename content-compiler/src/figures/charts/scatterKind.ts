import type { Point } from '@tawny/domain/figures';
import { z } from 'zod';

import { acceptList, axisSchema, chartHeightSchema } from './chartSchemas';
import { MAX_POINT_COUNT, type Series } from './plotSchema';
import { renderPlot } from './renderPlot';
import type { PointExpression } from './seriesMarks';
import { SourceError } from '../../sources/SourceError';
import {
  booleanSchema,
  colorSchema,
  defineFigureKind,
  getSeriesHue,
  numberSchema,
  textSchema,
} from '../toolkit';

const pointsSchema = z
  .array(
    acceptList(
      ['x', 'y', 'label'],
      z.strictObject({ x: numberSchema, y: numberSchema, label: textSchema.optional() }),
    ),
  )
  .min(1)
  .max(MAX_POINT_COUNT);

const groupSchema = z.strictObject({
  label: textSchema.optional(),
  color: colorSchema.optional(),
  points: pointsSchema,
});

const scatterSchema = z
  .strictObject({
    x: axisSchema,
    y: axisSchema,
    height: chartHeightSchema,
    points: pointsSchema.optional(),
    series: z.array(groupSchema).min(1).max(6).optional(),
    trend: booleanSchema.optional(),
  })
  .refine(({ points, series }) => !points !== !series, 'expected either points or series');

function toPointExpression({ x, y }: Point): PointExpression {
  return { x: String(x), y: String(y) };
}

/** Fits a least-squares line in the plotted coordinates, which are logarithms on a log axis. */
function createTrendSeries(
  dataPoints: Point[],
  { x: xAxis, y: yAxis }: z.infer<typeof scatterSchema>,
): Series {
  const points = dataPoints.map(({ x, y }) => ({
    x: xAxis.log ? Math.log(x) : x,
    y: yAxis.log ? Math.log(y) : y,
  }));
  const calculateMean = (getValue: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const meanX = calculateMean(({ x }) => x);
  const meanY = calculateMean(({ y }) => y);
  const slope =
    calculateMean(({ x, y }) => (x - meanX) * (y - meanY)) /
    calculateMean(({ x }) => (x - meanX) ** 2);
  if (!Number.isFinite(slope)) {
    throw new SourceError('trend: expected points with at least two distinct x values');
  }
  const fit = `${meanY}+${slope}*(${xAxis.log ? 'ln(x)' : 'x'}-${meanX})`;
  return { y: yAxis.log ? `exp(${fit})` : fit, color: 'muted', line: true, dashed: true };
}

export const scatterKind = defineFigureKind(scatterSchema, (scatter) => {
  const sources = scatter.series ?? [{ points: scatter.points ?? [] }];
  const groups = sources.map((group, index) => ({
    ...group,
    color: group.color ?? getSeriesHue(index),
  }));
  const series = groups.map((group) => ({
    ...group,
    points: group.points.map(toPointExpression),
    line: false,
    dots: true,
  }));
  const trend = scatter.trend
    ? [
        createTrendSeries(
          groups.flatMap(({ points }) => points),
          scatter,
        ),
      ]
    : [];
  const labeledPoints = groups.flatMap(({ points, color }) =>
    points
      .filter(({ label }) => label)
      .map((point) => ({ ...toPointExpression(point), label: point.label, color, dot: true })),
  );
  return renderPlot({
    ...scatter,
    series: [...series, ...trend],
    points: labeledPoints,
    guides: [],
    sliders: {},
    let: {},
    readouts: {},
  });
});
