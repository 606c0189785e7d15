import { createArrowShaft, FIGURE_WIDTH, getShade, type SvgElement } from '@tawny/domain/figures';

import type { FigureLayout } from '../../toolkit';
import { CONTENT_WIDTH, drawBlock, drawBox, MARGIN, measureNote } from '../primitives';
import { FILL_OPACITY } from './drawBaseMap';
import type { LegendEntry, MapFeatures, Route } from './mapSource';

const SWATCH_SIZE = { width: 16, height: 12 };
const SWATCH_GAP = 6;
const ENTRY_GAP = 14;
const ROW_GAP = 6;

function drawSwatch(entry: LegendEntry | Route, left: number, y: number): SvgElement {
  if ('style' in entry) {
    return createArrowShaft(`M${left + 1} ${y}h${SWATCH_SIZE.width - 2}`, {
      ...entry.style,
      color: entry.hue,
    });
  }
  const box = { x: left + SWATCH_SIZE.width / 2, y, ...SWATCH_SIZE };
  return drawBox(box, { rx: 3, fill: getShade(entry.hue, 'mid'), 'fill-opacity': FILL_OPACITY });
}

/** Lists each distinct title below `top`. The returned height includes `top`. */
export function drawLegend(
  { highlights, areas, seaAreas, routes }: MapFeatures,
  top: number,
): FigureLayout {
  const titledEntries = [...highlights, ...areas, ...seaAreas, ...routes].filter(
    ({ title }) => title,
  );
  const elements: SvgElement[] = [];
  let bottom = top;
  let rowTop = top + ROW_GAP;
  let left = MARGIN;
  for (const entry of new Map(titledEntries.map((item) => [item.title, item])).values()) {
    const block = measureNote(entry, CONTENT_WIDTH - SWATCH_SIZE.width - SWATCH_GAP);
    const width = SWATCH_SIZE.width + SWATCH_GAP + block.width;
    if (left + width > FIGURE_WIDTH) {
      left = MARGIN;
      rowTop = bottom + ROW_GAP;
    }
    const y = rowTop + block.height / 2;
    elements.push(
      drawSwatch(entry, left, y),
      ...drawBlock(block, { x: left + width - block.width, y, anchor: 'start' }),
    );
    left += width + ENTRY_GAP;
    bottom = Math.max(bottom, rowTop + block.height);
  }
  return { height: bottom, elements };
}
