import { evaluateNumber, type Scope } from '@tawny/domain/expressions';
import {
  createElement,
  getShade,
  type Point,
  sampleCurve,
  type SvgAttributes,
  type SvgElement,
} from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';
import { curveMonotoneX, line } from 'd3-shape';

import type { Axis } from './axis';
import type { Frame } from './frame';
import type { Series } from './plotSchema';

/** A point whose coordinates are expressions. */
export interface PointExpression {
  x: string;
  y: string;
}

export interface SeriesMarks {
  fills: SvgElement[];
  strokes: SvgElement[];
  /** Returns the polylines that the series occupies, in px. */
  tracePolylines(scope: Scope): Point[][];
}

const FILL_OPACITY = 0.18;

/** A curve is clamped this far outside the plot area, where the clip path hides it. */
const CLAMP_MARGIN = 12;

export function toPixelPoint(
  { x, y }: PointExpression,
  { xScale, yScale }: Frame,
): PointExpression {
  return { x: xScale.toPixelExpression(x), y: yScale.toPixelExpression(y) };
}

export function evaluatePoint({ x, y }: PointExpression, scope: Scope): Point {
  return { x: evaluateNumber(x, scope), y: evaluateNumber(y, scope) };
}

export function formatPathTemplate(points: PointExpression[]): string {
  return `M${points.map(({ x, y }) => `{${x}} {${y}}`).join('L')}`;
}

function getStrokeStyle({ color, dashed }: Series): SvgAttributes {
  return dashed ? { stroke: color, dashed: 'true' } : { stroke: color, 'stroke-width': 3 };
}

function getFillStyle({ color }: Series): SvgAttributes {
  return { fill: getShade(color, 'mid'), 'fill-opacity': FILL_OPACITY };
}

/** Returns the px expression of the second edge of a fill. */
function getFillEdge(fill: string, { yScale, area }: Frame): string {
  return fill === 'true'
    ? clampValue(yScale.toPixel(0), area.top, area.bottom).toFixed(2)
    : yScale.toPixelExpression(fill);
}

/** A function of x on a logarithmic axis is sampled by exponent, so that samples are evenly spaced. */
function createCurveAttributes(series: Series, xAxis: Axis, frame: Frame): Record<string, string> {
  const { x, y = '', fill } = series;
  const edge = fill && (!x || fill !== 'true') ? { y2: getFillEdge(fill, frame) } : undefined;
  const coordinates = { ...toPixelPoint({ x: x ?? 'x', y }, frame), ...edge };
  const limits = {
    'min-y': (frame.area.top - CLAMP_MARGIN).toFixed(0),
    'max-y': (frame.area.bottom + CLAMP_MARGIN).toFixed(0),
  };
  if (x) {
    return { ...coordinates, ...limits, from: series.from ?? '0', to: series.to ?? '1' };
  }
  const { from = String(xAxis.min), to = String(xAxis.max) } = series;
  const sampling = { as: 'x', ...limits };
  if (!xAxis.log) {
    return { ...coordinates, ...sampling, from, to };
  }
  const entries = Object.entries(coordinates).map(([name, source]) => [
    name,
    source.replace(/\bx\b/g, '(10^x)'),
  ]);
  return {
    ...Object.fromEntries(entries),
    ...sampling,
    from: `log10(${from})`,
    to: `log10(${to})`,
  };
}

function createCurveMarks(series: Series, xAxis: Axis, frame: Frame): SeriesMarks {
  const { y2, ...attributes } = createCurveAttributes(series, xAxis, frame);
  return {
    fills: series.fill
      ? [createElement('curve', { ...attributes, y2, ...getFillStyle(series) })]
      : [],
    strokes: series.line
      ? [createElement('curve', { ...attributes, ...getStrokeStyle(series) })]
      : [],
    tracePolylines: (scope) => sampleCurve(attributes, scope),
  };
}

function formatSmoothPath(points: Point[]): string {
  const formatPath = line<Point>(
    ({ x }) => x,
    ({ y }) => y,
  );
  return formatPath.curve(curveMonotoneX).digits(1)(points) ?? '';
}

export function createSeriesMarks(
  series: Series,
  xAxis: Axis,
  frame: Frame,
  constantScope: Scope,
): SeriesMarks {
  if (!series.points) {
    return createCurveMarks(series, xAxis, frame);
  }
  const points = series.points.map((point) => toPixelPoint(point, frame));
  const evaluatePoints = (scope: Scope): Point[] =>
    points.map((point) => evaluatePoint(point, scope));
  const pathData = series.smooth
    ? formatSmoothPath(evaluatePoints(constantScope))
    : formatPathTemplate(points);
  const outline =
    series.fill && `${pathData}V{${getFillEdge(series.fill, frame)}}H{${points[0]?.x}}Z`;
  const strokeName = series.arrow ? 'arrow' : 'path';
  return {
    fills: outline ? [createElement('path', { d: outline, ...getFillStyle(series) })] : [],
    strokes: series.line
      ? [createElement(strokeName, { d: pathData, ...getStrokeStyle(series) })]
      : [],
    tracePolylines: (scope) => (series.line ? [evaluatePoints(scope)] : []),
  };
}
