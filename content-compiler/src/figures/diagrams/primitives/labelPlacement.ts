import { FIGURE_WIDTH, type Point } from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';

import { type Box, MARGIN, type Size } from './geometry';

/** In order of preference: beside, above or below, then diagonal. */
const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
] as const;

/** Returns the eight positions of a label whose nearest edge is `distance` px from `point`. */
export function listAdjacentBoxes(point: Point, { width, height }: Size, distance: number): Box[] {
  return DIRECTIONS.map(([signX, signY]) => {
    const gap = distance / Math.hypot(signX, signY);
    return {
      x: point.x + signX * (width / 2 + gap),
      y: point.y + signY * (height / 2 + gap),
      width,
      height,
    };
  });
}

export function clampCenterX(x: number, width: number): number {
  return clampValue(x, MARGIN + width / 2, FIGURE_WIDTH - MARGIN - width / 2);
}

interface Interval {
  center: number;
  length: number;
}

/**
 * Moves ascending intervals apart so that they do not overlap and lie within `min` to `max`.
 * Overlapping neighbours form a cluster that is centred on their preferred positions.
 */
export function spreadIntervals<Item extends Interval>(
  items: Item[],
  min: number,
  max: number,
): Item[] {
  const clusters: { start: number; length: number; members: Item[] }[] = [];
  for (const item of items) {
    let cluster = { start: item.center - item.length / 2, length: item.length, members: [item] };
    for (;;) {
      cluster.start = clampValue(cluster.start, min, max - cluster.length);
      const previous = clusters.at(-1);
      if (!previous || previous.start + previous.length <= cluster.start) break;
      clusters.pop();
      const members = [...previous.members, ...cluster.members];
      const overlap = previous.start + previous.length - cluster.start;
      const start = previous.start - (overlap * cluster.members.length) / members.length;
      cluster = { start, length: previous.length + cluster.length, members };
    }
    clusters.push(cluster);
  }
  return clusters.flatMap(({ start, members }) => {
    let end = start;
    return members.map((member) => {
      end += member.length;
      return { ...member, center: end - member.length / 2 };
    });
  });
}
