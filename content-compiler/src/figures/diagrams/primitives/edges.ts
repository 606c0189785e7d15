import {
  type ArrowStyle,
  createArrowhead,
  createArrowShaft,
  getArrowheadLength,
  getDistance,
  movePoint,
  type Point,
  type SvgElement,
} from '@tawny/domain/figures';
import { type CurveFactory, line } from 'd3-shape';

import { drawBox } from './geometry';
import { drawBlock, type LabelBlock } from './labelBlock';

const CONNECTOR_PATTERN = /\s*(<?(?:--?|\.\.)>|(?<=\s)(?:--|\.\.)(?=\s))\s*/;
const DEFAULT_EDGE_STYLE = { color: 'muted', strokeWidth: 1.5 };

export interface EdgeStyle extends ArrowStyle {
  hasHead: boolean;
}

/** Splits `A -> B ..> C` into its operands and the style of each connector between them. */
export function parseChain(source: string): { operands: string[]; connectors: EdgeStyle[] } {
  const parts = source.split(CONNECTOR_PATTERN);
  return {
    operands: parts.filter((_, index) => index % 2 === 0),
    connectors: parts
      .filter((_, index) => index % 2 === 1)
      .map((connector) => ({
        hasHead: connector.endsWith('>'),
        isDoubleHeaded: connector.startsWith('<'),
        isDashed: connector.includes('..'),
      })),
  };
}

/** Replaces the first `length` px of the polyline with one point, where an arrowhead begins. */
function trimStart(points: Point[], length: number): Point[] {
  const [tip] = points;
  const nextIndex = points.findIndex((point) => tip && getDistance(tip, point) > length);
  const next = points[nextIndex];
  return tip && next ? [movePoint(tip, next, length), ...points.slice(nextIndex)] : points;
}

export function drawEdge(points: Point[], curve: CurveFactory, edgeStyle: EdgeStyle): SvgElement[] {
  const style = { ...DEFAULT_EDGE_STYLE, ...edgeStyle };
  const heads: SvgElement[] = [];
  let shaftPoints = points;
  for (const hasHead of [style.isDoubleHeaded, style.hasHead]) {
    if (hasHead) {
      const [tip] = shaftPoints;
      shaftPoints = trimStart(shaftPoints, getArrowheadLength(style.strokeWidth));
      const [base] = shaftPoints;
      if (base && tip) heads.push(createArrowhead(base, tip, style));
    }
    shaftPoints = shaftPoints.toReversed();
  }
  const formatPath = line<Point>(
    ({ x }) => x,
    ({ y }) => y,
  )
    .curve(curve)
    .digits(1);
  return [createArrowShaft(formatPath(shaftPoints) ?? '', style), ...heads];
}

/** The opaque background interrupts the edge below the label. */
export function drawEdgeLabel(block: LabelBlock, { x, y }: Point): SvgElement[] {
  if (block.width === 0) return [];
  const background = { x, y, width: block.width + 4, height: block.height + 2 };
  return [
    drawBox(background, { rx: 4, fill: 'card' }),
    ...drawBlock(block, { x, y, fill: block.label.hue ?? 'muted' }),
  ];
}
