import { FIGURE_WIDTH, getDistance, type Point, type SvgElement } from '@tawny/domain/figures';

import {
  type Box,
  drawBlock,
  getCentroid,
  type Label,
  measureNote,
  sumValues,
} from '../primitives';

const GRID_STEP = 3;
const ITEM_GAP = 5;
const CLEARANCE = 2;
const WRAP_WIDTHS = [130, 96, 80, 64, 40];

function isInsideEllipse({ x, y, width, height }: Box, point: Point): boolean {
  return ((point.x - x) / width) ** 2 + ((point.y - y) / height) ** 2 <= 0.25;
}

/**
 * Draws `labels` as a column inside exactly those `ellipses` whose entry in `membership` is true.
 * Returns undefined if the column fits nowhere in that region.
 */
export function fitRegion(
  labels: Label[],
  ellipses: Box[],
  membership: boolean[],
): SvgElement[] | undefined {
  const isInRegion = (point: Point): boolean =>
    ellipses.every((ellipse, index) => isInsideEllipse(ellipse, point) === membership[index]);
  const bottom = Math.max(...ellipses.map(({ y, height }) => y + height / 2));
  const gridPoints: Point[] = [];
  for (let y = 0; y < bottom; y += GRID_STEP) {
    for (let x = 1; x < FIGURE_WIDTH; x += GRID_STEP) {
      if (isInRegion({ x, y })) gridPoints.push({ x, y });
    }
  }

  for (const maxWidth of WRAP_WIDTHS) {
    const blocks = labels.map((label) => measureNote(label, maxWidth));
    const heights = blocks.map(({ height }) => height + ITEM_GAP);
    const rows = blocks.map((block, index) => ({
      block,
      offsetY:
        sumValues(heights.slice(0, index)) + (block.height + ITEM_GAP - sumValues(heights)) / 2,
    }));
    const outline = rows.flatMap(({ block, offsetY }) =>
      [-1, 0, 1].flatMap((signX) =>
        [-1, 0, 1].map((signY) => ({
          x: signX * (block.width / 2 + CLEARANCE),
          y: offsetY + (signY * block.height) / 2,
        })),
      ),
    );
    const candidates = gridPoints.filter(({ x, y }) =>
      outline.every((offset) => isInRegion({ x: x + offset.x, y: y + offset.y })),
    );
    const centroid = getCentroid(candidates);
    const [position] = candidates.sort(
      (first, second) => getDistance(first, centroid) - getDistance(second, centroid),
    );
    if (position) {
      return rows.flatMap(({ block, offsetY }) =>
        drawBlock(block, { x: position.x, y: position.y + offsetY, fill: block.label.hue }),
      );
    }
  }
  return undefined;
}
