import { createArrow, createElement, formatPolyline, type SvgElement } from '@tawny/domain/figures';

import { SourceError } from '../../../sources/SourceError';
import { type FigureLayout, getSeriesHue } from '../../toolkit';
import {
  CENTER_X,
  CONTENT_WIDTH,
  drawBlock,
  drawNode,
  getHuePaint,
  type Label,
  MARGIN,
  measureBlock,
  measureNote,
} from '../primitives';

const BAND_GAP = 4;
const PADDING = 9;
const ARROW_GUTTER = 18;
const PYRAMID_TOP_WIDTHS = [0, 30, 60, 90, 120, 150, 180];
const PYRAMID_BAND_HEIGHTS = [40, 48, 56];

interface StackCaptions {
  top?: string;
  bottom?: string;
  arrow?: 'up' | 'down';
}

export function renderStack(labels: Label[], { top, bottom, arrow }: StackCaptions): FigureLayout {
  const gutter = arrow ? ARROW_GUTTER : 0;
  const width = CONTENT_WIDTH - gutter;
  const elements: SvgElement[] = [];
  let y = MARGIN;
  const addCaption = (title?: string): void => {
    if (!title) return;
    const block = measureNote({ title }, CONTENT_WIDTH);
    elements.push(
      ...drawBlock(block, { x: MARGIN, y: y + block.height / 2, anchor: 'start', fill: 'muted' }),
    );
    y += block.height + BAND_GAP;
  };

  addCaption(top);
  const upperEnd = { x: MARGIN + ARROW_GUTTER / 3, y };
  labels.forEach((label, index) => {
    const block = measureBlock(label, { maxWidth: width - 2 * PADDING });
    const height = block.height + 2 * PADDING;
    elements.push(
      ...drawNode(
        block,
        { x: CENTER_X + gutter / 2, y: y + height / 2, width, height },
        getSeriesHue(index),
      ),
    );
    y += height + BAND_GAP;
  });
  const lowerEnd = { x: upperEnd.x, y: y - BAND_GAP };
  addCaption(bottom);
  if (arrow) {
    const [from, to] = arrow === 'up' ? [lowerEnd, upperEnd] : [upperEnd, lowerEnd];
    elements.push(createArrow(from, to, { color: 'muted' }));
  }
  return { height: y - BAND_GAP + MARGIN, elements };
}

/** Returns undefined if a label does not fit inside its band. */
function layOutPyramid(
  labels: Label[],
  topWidth: number,
  bandHeight: number,
): FigureLayout | undefined {
  // A narrow first band is taller, so that its label sits where the band is wide enough.
  const apexHeight = Math.max(0, 36 - topWidth / 2);
  const totalHeight = apexHeight + labels.length * (bandHeight + BAND_GAP) - BAND_GAP;
  const getWidth = (y: number): number =>
    topWidth + ((CONTENT_WIDTH - topWidth) * (y - MARGIN)) / totalHeight;
  const elements: SvgElement[] = [];

  for (const [index, label] of labels.entries()) {
    const bottom = MARGIN + apexHeight + index * (bandHeight + BAND_GAP) + bandHeight;
    const top = index === 0 ? MARGIN : bottom - bandHeight;
    const y = bottom - bandHeight / 2;
    const block = [y, y - bandHeight / 4, y - bandHeight / 2]
      .map((level) => measureBlock(label, { maxWidth: getWidth(level) - PADDING }))
      .find(
        ({ width, height }) =>
          height <= bandHeight - PADDING && width <= getWidth(y - height / 2) - PADDING,
      );
    if (!block) return undefined;
    const corners = [
      { x: CENTER_X - getWidth(top) / 2, y: top },
      { x: CENTER_X + getWidth(top) / 2, y: top },
      { x: CENTER_X + getWidth(bottom) / 2, y: bottom },
      { x: CENTER_X - getWidth(bottom) / 2, y: bottom },
    ];
    elements.push(
      createElement('path', {
        d: `${formatPolyline(corners)}Z`,
        ...getHuePaint(label.hue ?? getSeriesHue(index)),
      }),
      ...drawBlock(block, { x: CENTER_X, y }),
    );
  }
  return { height: totalHeight + 2 * MARGIN, elements };
}

/** Draws the most pointed pyramid that holds the labels. */
export function renderPyramid(labels: Label[]): FigureLayout {
  for (const topWidth of PYRAMID_TOP_WIDTHS) {
    for (const bandHeight of PYRAMID_BAND_HEIGHTS) {
      const layout = layOutPyramid(labels, topWidth, bandHeight);
      if (layout) return layout;
    }
  }
  throw new SourceError(
    'pyramid labels do not fit in 3 lines each: shorten them or use "shape: stack"',
  );
}
