import {
  createElement,
  FIGURE_WIDTH,
  formatCoordinate,
  formatPolyline,
  type Point,
  type SvgAttributes,
  type SvgElement,
} from '@tawny/domain/figures';

/** Keeps strokes inside the view box. */
export const MARGIN = 2;
export const CONTENT_WIDTH = FIGURE_WIDTH - 2 * MARGIN;
export const CENTER_X = FIGURE_WIDTH / 2;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre. */
export interface Box extends Point, Size {}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function getCentroid(points: Point[]): Point {
  return {
    x: sumValues(points.map(({ x }) => x)) / points.length,
    y: sumValues(points.map(({ y }) => y)) / points.length,
  };
}

export function getBounds(points: Point[]): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - top;
  return { x: left + width / 2, y: top + height / 2, width, height };
}

export function getMaxSize(sizes: Size[]): Size {
  return {
    width: Math.max(0, ...sizes.map(({ width }) => width)),
    height: Math.max(0, ...sizes.map(({ height }) => height)),
  };
}

export function hasOverlap(first: Box, second: Box, gap = 0): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap
  );
}

export function containsPoint(box: Box, point: Point, gap = 0): boolean {
  return hasOverlap(box, { x: point.x, y: point.y, width: 0, height: 0 }, gap);
}

export function drawBox({ x, y, width, height }: Box, attributes: SvgAttributes): SvgElement {
  return createElement('rect', {
    x: x - width / 2,
    y: y - height / 2,
    width,
    height,
    ...attributes,
  });
}

export function drawDot({ x, y }: Point, radius: number, fill: string): SvgElement {
  return createElement('circle', {
    cx: x,
    cy: y,
    r: radius,
    fill,
    stroke: 'card',
    'stroke-width': 1.5,
  });
}

export function drawPolyline(points: Point[], stroke: string, strokeWidth = 1): SvgElement {
  return createElement('path', {
    d: formatPolyline(points),
    fill: 'none',
    stroke,
    'stroke-width': strokeWidth,
  });
}

export function translateElements(elements: SvgElement[], { x, y }: Point): SvgElement {
  const transform = `translate(${formatCoordinate(x)} ${formatCoordinate(y)})`;
  return createElement('g', { transform }, elements);
}
