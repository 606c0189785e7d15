import { createText } from '@tawny/domain/figures';

import { TICK_STYLE } from './axis';
import {
  type BarChart,
  type Category,
  drawSegment,
  getValueExtent,
  measureBarTexts,
} from './barChart';
import { createFrame } from './frame';
import { LABEL_STYLE } from './labelPlacement';
import { type FigureLayout, measureLines, wrapText } from '../toolkit';

/** A lower bound on the width of the plot area, which is not known until the labels are wrapped. */
const ESTIMATED_AREA_WIDTH = 260;
const LABEL_GAP = 4;
const MAX_LINE_COUNT = 2;
const MAX_BAR_WIDTH = 52;
const BAND_FILL_RATIO = 0.76;
const VALUE_OFFSET = 10;

/** The fraction of the value range that is added past the longest bar, for its value. */
const HEADROOM_RATIO = 0.14;

function getBandWidth(categories: Category[]): number {
  return ESTIMATED_AREA_WIDTH / categories.length;
}

export function canFitColumns(categories: Category[]): boolean {
  const bandWidth = getBandWidth(categories);
  return categories.every(({ label, bars }) => {
    const lines = wrapText(label, bandWidth - LABEL_GAP, TICK_STYLE);
    const valueWidth = bars.length > 1 ? (bandWidth * BAND_FILL_RATIO) / bars.length : bandWidth;
    return (
      lines.length <= MAX_LINE_COUNT &&
      measureLines(lines, TICK_STYLE) <= bandWidth - LABEL_GAP &&
      measureBarTexts(bars) + 1 <= valueWidth
    );
  });
}

export function layOutColumns(chart: BarChart, categories: Category[]): FigureLayout {
  const labelLines = categories.map(({ label }) =>
    wrapText(label, getBandWidth(categories) - LABEL_GAP, TICK_STYLE),
  );
  const labelStride = Math.ceil(
    (measureLines(labelLines.flat(), TICK_STYLE) + LABEL_GAP) / getBandWidth(categories),
  );
  const ticks = labelLines
    .map((lines, index) => ({ value: index + 0.5, label: lines.join('\n') }))
    .filter((_, index) => index % labelStride === 0);
  const { min, max } = getValueExtent(categories);
  const valueWidth = measureBarTexts(categories.flatMap(({ bars }) => bars));
  const headroom = valueWidth > 0 ? (max - min) * HEADROOM_RATIO : 0;
  const { xScale, yScale, height, elements } = createFrame(
    { min: 0, max: categories.length, ticks, title: chart.xTitle },
    {
      min: min < 0 ? min - headroom : 0,
      max: max + headroom,
      title: chart.title,
      unit: chart.unit,
    },
    { height: chart.height },
  );

  const bandWidth = xScale.toPixel(1) - xScale.toPixel(0);
  const barCount = categories[0]?.bars.length ?? 1;
  const barWidth = Math.min(MAX_BAR_WIDTH, (bandWidth * BAND_FILL_RATIO) / barCount);
  const hasValues = valueWidth + 1 <= (barCount > 1 ? barWidth : bandWidth);

  const marks = categories.flatMap(({ bars }, categoryIndex) =>
    bars.flatMap(({ segments, end, text }, barIndex) => {
      const left = xScale.toPixel(categoryIndex + 0.5) + (barIndex - barCount / 2) * barWidth;
      const textPosition = {
        x: left + barWidth / 2,
        y: yScale.toPixel(end) + (end < 0 ? VALUE_OFFSET : -VALUE_OFFSET),
      };
      return [
        ...segments.flatMap((segment) =>
          drawSegment(segment, {
            left,
            right: left + barWidth,
            top: yScale.toPixel(segment.end),
            bottom: yScale.toPixel(segment.start),
          }),
        ),
        ...(hasValues && text
          ? [createText(text, { ...LABEL_STYLE, ...textPosition, hasHalo: true })]
          : []),
      ];
    }),
  );
  return { height, elements: [...elements, ...marks] };
}
