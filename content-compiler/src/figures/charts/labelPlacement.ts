import { interpolateText, type Scope } from '@tawny/domain/expressions';
import {
  createElement,
  FIGURE_WIDTH,
  formatCoordinate,
  getDistance,
  LINE_HEIGHT_EM,
  MIN_FONT_SIZE,
  movePoint,
  type Point,
  type SvgElement,
} from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';

import { formatVisibility } from './annotationMarks';
import type { Rectangle } from './frame';
import { evaluatePoint, type PointExpression } from './seriesMarks';
import { measureLines, wrapText } from '../toolkit';

/** What a label must avoid in one state of the sliders. */
export interface Snapshot {
  scope: Scope;
  /** Closely spaced points along each line; the series come first, in order. */
  lines: Point[][];
  dots: Rectangle[];
  labels: Rectangle[];
}

export interface LabelRequest {
  text: string;
  color: string;
  /** The positions that the label may sit beside, best first. */
  anchors: PointExpression[];
  /** The index in `Snapshot.lines` of the line that the label names. */
  lineIndex?: number;
  /** Prefers the position on top of the anchor. */
  isCentered?: boolean;
}

interface Placement {
  element: SvgElement;
  /** True if the label touches no line, dot or other label. */
  isClear: boolean;
}

export const LABEL_STYLE = { size: MIN_FONT_SIZE, font: 'bold' } as const;

const MAX_LABEL_WIDTH = 130;
const ANCHOR_GAPS = [8, 15, 22];
const POINT_SPACING = 3;
const AMBIGUITY_MARGIN = 8;
const COSTS = { label: 5000, dot: 600, line: 100, nearbyLine: 4, anchorRank: 1.5 };

/** In order of preference. */
const DIRECTIONS: Point[] = [
  { x: 1, y: -1 },
  { x: 0, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
  { x: -1, y: 1 },
];

const POSITIONS = ANCHOR_GAPS.flatMap((gap) =>
  DIRECTIONS.map((direction) => ({ direction, gap: direction.x && direction.y ? gap / 2 : gap })),
);
const CENTER_POSITION = { direction: { x: 0, y: 0 }, gap: 0 };

export function createRectangle({ x, y }: Point, width: number, height: number): Rectangle {
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

export function containsPoint(box: Rectangle, { x, y }: Point, margin: number): boolean {
  return (
    x > box.left - margin &&
    x < box.right + margin &&
    y > box.top - margin &&
    y < box.bottom + margin
  );
}

export function countOverlaps(box: Rectangle, others: Rectangle[]): number {
  return others.filter(
    (other) =>
      box.left < other.right &&
      other.left < box.right &&
      box.top < other.bottom &&
      other.top < box.bottom,
  ).length;
}

/** Returns evenly spaced points on the part of `polyline` that is inside `area`. */
export function resamplePolyline(polyline: Point[], area: Rectangle): Point[] {
  return polyline.flatMap((start, index) => {
    const end = polyline[index + 1] ?? start;
    const length = clampValue(Math.ceil(getDistance(start, end) / POINT_SPACING), 1, 2000);
    return Array.from({ length }, (_, step) => movePoint(start, end, step * POINT_SPACING)).filter(
      (point) => containsPoint(area, point, 0.5),
    );
  });
}

function calculateCost(
  box: Rectangle,
  { lines, dots, labels }: Snapshot,
  ownLineIndex?: number,
): number {
  let cost = COSTS.label * countOverlaps(box, labels) + COSTS.dot * countOverlaps(box, dots);
  lines.forEach((points, lineIndex) => {
    const nearbyPoints = points.filter((point) => containsPoint(box, point, AMBIGUITY_MARGIN));
    const coveredCount = nearbyPoints.filter((point) => containsPoint(box, point, 1)).length;
    cost += coveredCount > 0 ? COSTS.line + 4 * coveredCount : 0;
    if (ownLineIndex !== undefined && lineIndex !== ownLineIndex) {
      cost += COSTS.nearbyLine * nearbyPoints.length;
    }
  });
  return cost;
}

/**
 * Chooses the one anchor and direction with the least overlap over all `snapshots`, so that a
 * label does not jump while a slider moves. Adds the label's box to each snapshot.
 */
export function positionLabel(
  request: LabelRequest,
  snapshots: Snapshot[],
  area: Rectangle,
): Placement {
  const wrappedTexts = snapshots.map(({ scope }) =>
    wrapText(interpolateText(request.text, scope), MAX_LABEL_WIDTH, LABEL_STYLE),
  );
  const width = measureLines(wrappedTexts.flat(), LABEL_STYLE) + 4;
  const height =
    Math.max(...wrappedTexts.map((lines) => lines.length)) * LABEL_STYLE.size * LINE_HEIGHT_EM;
  const xRange = [area.left + width / 2 + 1, FIGURE_WIDTH - width / 2 - 6] as const;
  const yRange = [area.top + height / 2 - 12, area.bottom - height / 2 - 1] as const;
  const positions = request.isCentered ? [CENTER_POSITION, ...POSITIONS] : POSITIONS;

  const candidates = request.anchors.flatMap((anchor, anchorRank) =>
    positions.map(({ direction, gap }, positionRank) => {
      const offset = { x: direction.x * (width / 2 + gap), y: direction.y * (height / 2 + gap) };
      const boxes = snapshots.map((snapshot) => {
        const { x, y } = evaluatePoint(anchor, snapshot.scope);
        const center = {
          x: clampValue(x + offset.x, ...xRange),
          y: clampValue(y + offset.y, ...yRange),
        };
        return { snapshot, box: createRectangle(center, width, height) };
      });
      const overlapCost = boxes.reduce(
        (sum, { box, snapshot }) => sum + calculateCost(box, snapshot, request.lineIndex),
        0,
      );
      return {
        anchor,
        offset,
        boxes,
        overlapCost,
        cost: overlapCost + anchorRank * COSTS.anchorRank + positionRank,
      };
    }),
  );
  const { anchor, offset, boxes, overlapCost } = candidates.reduce((best, next) =>
    next.cost < best.cost ? next : best,
  );
  boxes.forEach(({ snapshot, box }) => snapshot.labels.push(box));

  const attributes = {
    if: `{${formatVisibility(anchor, area)}}`,
    x: `{clamp(${anchor.x}+${[offset.x, ...xRange].map(formatCoordinate).join()})}`,
    y: `{clamp(${anchor.y}+${[offset.y, ...yRange].map(formatCoordinate).join()})}`,
    width: MAX_LABEL_WIDTH,
    size: LABEL_STYLE.size,
    color: request.color,
    bold: 'true',
    halo: 'true',
  };
  return {
    element: createElement('text', attributes, [request.text]),
    isClear: overlapCost < COSTS.line,
  };
}
