import { createText, DEFAULT_FONT_SIZE, FIGURE_WIDTH, LINE_HEIGHT_EM } from '@tawny/domain/figures';

import { createScale } from './axis';
import {
  type BarChart,
  type Category,
  drawSegment,
  getValueExtent,
  measureBarTexts,
} from './barChart';
import { createHeading, createLines, TITLE_HEIGHT } from './frame';
import { LABEL_STYLE } from './labelPlacement';
import { type FigureLayout, measureLines, wrapText } from '../toolkit';

const MARGIN = 2;
const MAX_SIDE_LABEL_WIDTH = 104;
const LINE_HEIGHT = DEFAULT_FONT_SIZE * LINE_HEIGHT_EM;
const TEXT_GAP = 6;
const ROW_GAP = 10;
const SINGLE_BAR_HEIGHT = 22;
const GROUPED_BAR_HEIGHT = 16;

/** Short labels go left of the bars; long ones go above, so that the bars keep the full width. */
export function layOutRows(chart: BarChart, categories: Category[]): FigureLayout {
  const labelWidth = measureLines(categories.map(({ label }) => label));
  const hasSideLabels = labelWidth <= MAX_SIDE_LABEL_WIDTH;
  const allBars = categories.flatMap(({ bars }) => bars);
  const negativeTextWidth = measureBarTexts(allBars.filter(({ end }) => end < 0));
  const positiveTextWidth = measureBarTexts(allBars.filter(({ end }) => end >= 0));
  const extent = getValueExtent(categories);
  const { toPixel } = createScale(
    extent,
    MARGIN +
      (hasSideLabels ? labelWidth + ROW_GAP : 0) +
      (negativeTextWidth && negativeTextWidth + TEXT_GAP),
    FIGURE_WIDTH - MARGIN - (positiveTextWidth && positiveTextWidth + TEXT_GAP),
  );

  const elements = createHeading(chart.title);
  let top = chart.title ? TITLE_HEIGHT + TEXT_GAP : 2 * MARGIN;
  for (const { label, bars } of categories) {
    const barHeight = bars.length > 1 ? GROUPED_BAR_HEIGHT : SINGLE_BAR_HEIGHT;
    const groupHeight = bars.length * barHeight;
    if (hasSideLabels) {
      elements.push(
        createText(label, { x: MARGIN + labelWidth, y: top + groupHeight / 2, anchor: 'end' }),
      );
    } else {
      const lines = wrapText(label, FIGURE_WIDTH - 2 * MARGIN);
      elements.push(
        createText(lines, {
          x: MARGIN,
          y: top + (lines.length * LINE_HEIGHT) / 2,
          anchor: 'start',
        }),
      );
      top += lines.length * LINE_HEIGHT + MARGIN;
    }
    if (extent.min < 0) {
      const zeroLine = [top - MARGIN, top + groupHeight + MARGIN].map((y) => ({
        x: toPixel(0),
        y,
      }));
      elements.push(...createLines([zeroLine], 'grey-mid'));
    }
    for (const { segments, end, text } of bars) {
      for (const segment of segments) {
        elements.push(
          ...drawSegment(segment, {
            left: toPixel(segment.start),
            right: toPixel(segment.end),
            top,
            bottom: top + barHeight,
          }),
        );
      }
      if (text) {
        const x = toPixel(end) + (end < 0 ? -TEXT_GAP : TEXT_GAP);
        elements.push(
          createText(text, {
            ...LABEL_STYLE,
            x,
            y: top + barHeight / 2,
            anchor: end < 0 ? 'end' : 'start',
          }),
        );
      }
      top += barHeight;
    }
    top += ROW_GAP;
  }
  return { height: top - ROW_GAP + 2 * MARGIN, elements };
}
