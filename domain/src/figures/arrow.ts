import {
  createElement,
  DEFAULT_STROKE_WIDTH,
  formatPolyline,
  type Point,
  type SvgElement,
} from './svgElement';

const DASH_PATTERN = '4 5';

export interface ArrowStyle {
  color?: string;
  strokeWidth?: number;
  isDashed?: boolean;
  isDoubleHeaded?: boolean;
}

const HEAD_HALF_WIDTH_RATIO = 0.48;

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function movePoint(from: Point, towards: Point, distance: number): Point {
  const ratio = distance / (getDistance(from, towards) || 1);
  return { x: from.x + (towards.x - from.x) * ratio, y: from.y + (towards.y - from.y) * ratio };
}

export function getArrowheadLength(strokeWidth: number): number {
  return 4.5 + 2 * strokeWidth;
}

/** Returns a triangle with its apex at `tip`. It shrinks so as not to extend past `from`. */
export function createArrowhead(from: Point, tip: Point, style: ArrowStyle = {}): SvgElement {
  const length = Math.min(
    getArrowheadLength(style.strokeWidth ?? DEFAULT_STROKE_WIDTH),
    getDistance(from, tip),
  );
  const base = movePoint(tip, from, length);
  const offsetX = (tip.y - base.y) * HEAD_HALF_WIDTH_RATIO;
  const offsetY = (base.x - tip.x) * HEAD_HALF_WIDTH_RATIO;
  const corners = [
    tip,
    { x: base.x + offsetX, y: base.y + offsetY },
    { x: base.x - offsetX, y: base.y - offsetY },
  ];
  return createElement('path', { d: `${formatPolyline(corners)}Z`, fill: style.color ?? 'ink' });
}

export function createArrowShaft(pathData: string, style: ArrowStyle = {}): SvgElement {
  return createElement('path', {
    d: pathData,
    fill: 'none',
    stroke: style.color ?? 'ink',
    'stroke-width': style.strokeWidth ?? DEFAULT_STROKE_WIDTH,
    'stroke-dasharray': style.isDashed ? DASH_PATTERN : undefined,
  });
}

/** The shaft ends inside the head, so that its round cap does not blunt the apex. */
export function createArrow(from: Point, to: Point, style: ArrowStyle = {}): SvgElement {
  const inset = Math.min(
    getArrowheadLength(style.strokeWidth ?? DEFAULT_STROKE_WIDTH) - 1,
    getDistance(from, to),
  );
  const start = style.isDoubleHeaded ? movePoint(from, to, inset) : from;
  return createElement('g', {}, [
    createArrowShaft(formatPolyline([start, movePoint(to, from, inset)]), style),
    createArrowhead(from, to, style),
    ...(style.isDoubleHeaded ? [createArrowhead(to, from, style)] : []),
  ]);
}
