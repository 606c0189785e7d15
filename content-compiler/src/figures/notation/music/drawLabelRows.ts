import { MIN_FONT_SIZE } from '@tawny/domain/figures';

import {
  clampCenterX,
  drawBlock,
  drawPolyline,
  getMaxSize,
  type Label,
  measureBlock,
} from '../../diagrams/primitives';
import type { FigureLayout } from '../../toolkit';

const MAX_LABEL_WIDTH = 90;
const LABEL_GAP = 4;
const ROW_GAP = 3;

export interface AnchoredLabel {
  label: Label;
  x: number;
}

/**
 * Draws labels from y = 0 downwards (`direction` 1) or upwards (-1), each centred on its `x`.
 * A label that would overlap its neighbour moves to a further row and gains a leader line.
 */
export function drawLabelRows(anchoredLabels: AnchoredLabel[], direction: 1 | -1): FigureLayout {
  const labels = anchoredLabels
    .filter(({ label }) => label.title)
    .sort((first, second) => first.x - second.x);
  const rowEnds: number[] = [];
  const cells = labels.map(({ label, x }, index) => {
    const pitch = Math.min(
      x - (labels[index - 1]?.x ?? -Infinity),
      (labels[index + 1]?.x ?? Infinity) - x,
    );
    const block = measureBlock(label, {
      maxWidth: Math.min(MAX_LABEL_WIDTH, pitch - LABEL_GAP),
      size: MIN_FONT_SIZE,
    });
    const centerX = clampCenterX(x, block.width);
    const freeIndex = rowEnds.findIndex((end) => end + LABEL_GAP <= centerX - block.width / 2);
    const rowIndex = freeIndex < 0 ? rowEnds.length : freeIndex;
    rowEnds[rowIndex] = centerX + block.width / 2;
    return { block, x, centerX, rowIndex };
  });

  const rowHeight = getMaxSize(cells.map(({ block }) => block)).height + ROW_GAP;
  const leaders = cells
    .filter(({ rowIndex }) => rowIndex > 0)
    .map(({ x, rowIndex }) =>
      drawPolyline(
        [
          { x, y: 0 },
          { x, y: direction * rowIndex * rowHeight },
        ],
        'grey-mid',
      ),
    );
  const texts = cells.flatMap(({ block, centerX, rowIndex }) => {
    const y = direction * (rowIndex * rowHeight + ROW_GAP + block.height / 2);
    return drawBlock(block, {
      x: centerX,
      y,
      fill: block.label.hue ?? 'muted',
      hasHalo: leaders.length > 0,
    });
  });
  return { height: rowEnds.length * rowHeight, elements: [...leaders, ...texts] };
}
