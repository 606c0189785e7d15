import { createElement, type SvgAttributes, type SvgElement } from '@tawny/domain/figures';

import type { Frame, Rectangle } from './frame';
import type { Guide, PlotPoint } from './plotSchema';
import { formatPathTemplate, type PointExpression, toPixelPoint } from './seriesMarks';

export const DOT_RADIUS = 5.5;

/** Returns an expression that is true while `point` is inside `area`. */
export function formatVisibility(
  { x, y }: PointExpression,
  { left, right, top, bottom }: Rectangle,
): string {
  const formatRange = (value: string, start: number, end: number): string =>
    `abs(${value}-${(start + end) / 2})<${(end - start) / 2 + 1}`;
  return `${formatRange(x, left, right)} and ${formatRange(y, top, bottom)}`;
}

/** The position is outside the condition, so that the lint sees a non-finite one. */
export function createDot(
  point: PointExpression,
  area: Rectangle,
  style: SvgAttributes,
): SvgElement {
  const circle = createElement('circle', {
    if: `{${formatVisibility(point, area)}}`,
    stroke: 'card',
    'stroke-width': 1.5,
    r: DOT_RADIUS,
    ...style,
  });
  return createElement('g', { transform: `translate({${point.x}} {${point.y}})` }, [circle]);
}

export function createPointDot(point: PlotPoint, frame: Frame): SvgElement {
  const style = point.open
    ? { fill: 'card', stroke: point.color, 'stroke-width': 2, r: DOT_RADIUS - 1 }
    : { fill: point.color };
  return createDot(toPixelPoint(point, frame), frame.area, style);
}

export function createDashedLine(points: PointExpression[], color: string): SvgElement {
  return createElement('path', {
    d: formatPathTemplate(points),
    stroke: color,
    'stroke-width': 1.25,
    dashed: 'true',
  });
}

/** Returns the polyline from the y axis through `point` to the x axis. */
export function listProjectionPoints(point: PlotPoint, frame: Frame): PointExpression[] {
  const { x, y } = toPixelPoint(point, frame);
  return [
    { x: String(frame.area.left), y },
    { x, y },
    { x, y: String(frame.area.bottom) },
  ];
}

/** Returns points on `guide` at `fractions` of its length, from its top or right end. */
export function listGuidePoints(
  { x, y }: Guide,
  { area, xScale, yScale }: Frame,
  fractions: number[],
): PointExpression[] {
  return fractions.map((fraction) => ({
    x: x
      ? xScale.toPixelExpression(x)
      : (area.right - fraction * (area.right - area.left)).toFixed(1),
    y: y
      ? yScale.toPixelExpression(y)
      : (area.top + fraction * (area.bottom - area.top)).toFixed(1),
  }));
}
