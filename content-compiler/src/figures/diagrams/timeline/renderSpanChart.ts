import { getShade, type SvgElement } from '@tawny/domain/figures';
import { scaleLinear } from 'd3-scale';

import type { FigureLayout } from '../../toolkit';
import {
  CENTER_X,
  clampCenterX,
  CONTENT_WIDTH,
  drawBlock,
  drawBox,
  MARGIN,
  measureBlock,
  measureNote,
} from '../primitives';
import { getTimeDomain, type TimelineEntry } from './timelineEntry';

const BAR_HEIGHT = 12;
const MIN_BAR_WIDTH = 4;
const LABEL_GAP = 4;
const DATE_GAP = 12;
const ROW_GAP = 12;

/** Draws one horizontal bar for each span, all on the same scale. */
export function renderSpanChart(spans: TimelineEntry[]): FigureLayout {
  const right = MARGIN + CONTENT_WIDTH;
  const getX = scaleLinear(getTimeDomain(spans), [MARGIN, right]);
  const elements: SvgElement[] = [];
  let top = MARGIN;
  for (const { date, label, hue, start, end } of spans) {
    const dateBlock = measureNote({ title: date }, CONTENT_WIDTH / 2);
    const block = measureBlock(label, { maxWidth: CONTENT_WIDTH - dateBlock.width - DATE_GAP });
    const textHeight = Math.max(block.height, dateBlock.height);
    const textY = top + textHeight / 2;
    const track = {
      x: CENTER_X,
      y: top + textHeight + LABEL_GAP + BAR_HEIGHT / 2,
      width: CONTENT_WIDTH,
      height: BAR_HEIGHT,
    };
    const width = Math.max(MIN_BAR_WIDTH, getX(end) - getX(start));
    const x = clampCenterX(getX((start + end) / 2), width);
    elements.push(
      ...drawBlock(block, { x: MARGIN, y: textY, anchor: 'start' }),
      ...drawBlock(dateBlock, { x: right, y: textY, anchor: 'end', fill: 'muted' }),
      drawBox(track, { rx: 4, fill: 'surface' }),
      drawBox({ ...track, x, width }, { rx: 4, fill: getShade(hue, 'mid') }),
    );
    top += textHeight + LABEL_GAP + BAR_HEIGHT + ROW_GAP;
  }
  return { height: top - ROW_GAP + MARGIN, elements };
}
