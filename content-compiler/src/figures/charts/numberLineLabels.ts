import { createText, FIGURE_WIDTH, type Point, type SvgElement } from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';

import { createLines, type Rectangle, TICK_LINE_HEIGHT } from './frame';
import { countOverlaps, createRectangle, LABEL_STYLE } from './labelPlacement';
import { measureLines, wrapText } from '../toolkit';

interface Callout extends Point {
  label?: string;
  color: string;
}

const MAX_LABEL_WIDTH = 110;
const LABEL_PADDING = 3;
const LEVEL_HEIGHT = 9;
const LEVEL_COUNT = 24;
const HORIZONTAL_SHIFTS = [0, -0.42, 0.42];
const COSTS = { overlap: 1000, coveredLeader: 12, shift: 1.2 };

/** Raises each label above its point until it is clear. `top` is the least y that they reach. */
export function stackLabels(
  callouts: Callout[],
  obstacles: Rectangle[],
): { elements: SvgElement[]; top: number } {
  const labeledCallouts = callouts.filter(({ label }) => label);
  const boxes = [...obstacles];
  const leaders: SvgElement[] = [];
  const texts: SvgElement[] = [];
  // Until its label is placed, a leader may need the whole column above its point.
  const columns = labeledCallouts.map(({ x, y }) => ({
    left: x,
    right: x,
    top: -Infinity,
    bottom: y,
  }));

  labeledCallouts.forEach(({ x, y, label = '', color }, index) => {
    const lines = wrapText(label, MAX_LABEL_WIDTH, LABEL_STYLE);
    const width = measureLines(lines, LABEL_STYLE) + 2 * LABEL_PADDING;
    const height = lines.length * TICK_LINE_HEIGHT;
    const candidates = Array.from({ length: LEVEL_COUNT }, (_, level) =>
      HORIZONTAL_SHIFTS.map((shift) => {
        const center = {
          x: clampValue(x + shift * width, width / 2, FIGURE_WIDTH - width / 2),
          y: y - level * LEVEL_HEIGHT - height / 2,
        };
        const box = createRectangle(center, width, height);
        const cost =
          level +
          (shift === 0 ? 0 : COSTS.shift) +
          COSTS.overlap * countOverlaps(box, boxes) +
          COSTS.coveredLeader * countOverlaps(box, columns.toSpliced(index, 1));
        return { center, box, cost };
      }),
    ).flat();
    const { center, box } = candidates.reduce((best, next) =>
      next.cost < best.cost ? next : best,
    );
    boxes.push(box);
    columns[index] = { left: x, right: x, top: box.bottom, bottom: y };
    if (y - box.bottom > 1) {
      leaders.push(
        ...createLines(
          [
            [
              { x, y },
              { x, y: box.bottom },
            ],
          ],
          color,
        ),
      );
    }
    texts.push(createText(lines, { ...LABEL_STYLE, ...center, fill: color, hasHalo: true }));
  });
  return { elements: [...leaders, ...texts], top: Math.min(0, ...boxes.map(({ top }) => top)) };
}
