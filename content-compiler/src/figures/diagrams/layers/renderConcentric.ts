import { createElement, FIGURE_WIDTH } from '@tawny/domain/figures';

import { type FigureLayout, getSeriesHue } from '../../toolkit';
import {
  drawBlock,
  drawDot,
  drawPolyline,
  getHuePaint,
  type Label,
  MARGIN,
  measureBlock,
  spreadIntervals,
  sumValues,
} from '../primitives';

const OUTER_RADIUS = 86;
const LABEL_X = MARGIN + 2 * OUTER_RADIUS + 18;
const ROW_GAP = 8;
/** The largest angle from the x axis at which a leader line starts. */
const MAX_LEADER_ANGLE_RADIANS = Math.PI / 3;

/** `labels` run from the outermost ring to the core. */
export function renderConcentric(labels: Label[]): FigureLayout {
  const blocks = labels.map((label) =>
    measureBlock(label, { maxWidth: FIGURE_WIDTH - MARGIN - LABEL_X }),
  );
  const height = Math.max(
    2 * (OUTER_RADIUS + MARGIN),
    sumValues(blocks.map((block) => block.height + ROW_GAP)),
  );
  const origin = { x: MARGIN + OUTER_RADIUS, y: height / 2 };
  const ringWidth = OUTER_RADIUS / (labels.length + 0.4);
  const rows = spreadIntervals(
    blocks.map((block, index) => ({
      block,
      center: (height * (index + 0.5)) / labels.length,
      length: block.height + ROW_GAP,
    })),
    0,
    height,
  );

  const rings = rows.map(({ block, center }, index) => {
    const hue = block.label.hue ?? getSeriesHue(index);
    const radius = OUTER_RADIUS - index * ringWidth;
    const isCore = index === labels.length - 1;
    const dotDistance = isCore ? 0 : radius - ringWidth / 2;
    const angle = MAX_LEADER_ANGLE_RADIANS * (1 - center / origin.y);
    const dot = {
      x: origin.x + dotDistance * Math.cos(angle),
      y: origin.y - dotDistance * Math.sin(angle),
    };
    return {
      circle: createElement('circle', {
        cx: origin.x,
        cy: origin.y,
        r: radius,
        ...getHuePaint(hue),
        'stroke-width': 1.5,
      }),
      callout: [
        drawPolyline([dot, { x: LABEL_X - 16, y: center }, { x: LABEL_X - 5, y: center }], hue),
        drawDot(dot, 3.5, hue),
        ...drawBlock(block, { x: LABEL_X, y: center, anchor: 'start', fill: hue }),
      ],
    };
  });
  return {
    height,
    elements: [...rings.map(({ circle }) => circle), ...rings.flatMap(({ callout }) => callout)],
  };
}
