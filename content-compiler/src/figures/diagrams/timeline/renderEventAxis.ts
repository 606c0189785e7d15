import { FIGURE_WIDTH, getShade, MIN_FONT_SIZE, type SvgElement } from '@tawny/domain/figures';
import { scaleLinear } from 'd3-scale';
import { curveBumpX } from 'd3-shape';

import type { FigureLayout } from '../../toolkit';
import {
  drawBlock,
  drawBox,
  drawDot,
  drawEdge,
  drawPolyline,
  getMaxSize,
  type LabelBlock,
  MARGIN,
  measureBlock,
  spreadIntervals,
  sumValues,
  translateElements,
} from '../primitives';
import { getTimeDomain, type TimelineEntry } from './timelineEntry';

const SIDE_COLUMN_WIDTH = 100;
const LANE_WIDTH = 11;
const LEADER_WIDTH = 26;
const COLUMN_GAP = 10;
const ROW_GAP = 10;
const DOT_RADIUS = 5;
const AXIS_INSET = 14;
/** Spare height lets most labels stay level with their dates. */
const HEIGHT_FACTOR = 1.3;

interface SpanRow extends TimelineEntry {
  block: LabelBlock;
  laneIndex: number;
  length: number;
}

/** Spans that overlap in time take different lanes. */
function measureSpans(spans: TimelineEntry[]): SpanRow[] {
  const laneEnds: number[] = [];
  return spans
    .toSorted((first, second) => first.start - second.start)
    .map((span) => {
      const freeIndex = laneEnds.findIndex((end) => end <= span.start);
      const laneIndex = freeIndex < 0 ? laneEnds.length : freeIndex;
      laneEnds[laneIndex] = span.end;
      const detail = [span.label.detail, span.date].filter(Boolean).join('\n');
      const block = measureBlock(
        { ...span.label, detail },
        { maxWidth: SIDE_COLUMN_WIDTH, size: MIN_FONT_SIZE },
      );
      return { ...span, block, laneIndex, length: block.height + ROW_GAP };
    })
    .sort((first, second) => first.start + first.end - second.start - second.end);
}

function drawSpanBar(span: SpanRow, axisX: number, top: number, bottom: number): SvgElement {
  const x = axisX - LANE_WIDTH * (span.laneIndex + 1);
  const bar = {
    x,
    y: (top + bottom) / 2,
    width: LANE_WIDTH - 3,
    height: Math.max(3, bottom - top - 1),
  };
  return drawBox(bar, { rx: 3, fill: getShade(span.hue, 'mid') });
}

/** Draws a vertical axis with spans on its left and events on its right. */
export function renderEventAxis(
  events: TimelineEntry[],
  spans: TimelineEntry[],
  isToScale: boolean,
): FigureLayout {
  const spanRows = measureSpans(spans);
  const laneCount = Math.max(0, ...spanRows.map(({ laneIndex }) => laneIndex + 1));
  const spanLabelX = MARGIN + getMaxSize(spanRows.map(({ block }) => block)).width;
  const axisX = spanLabelX + laneCount * LANE_WIDTH + COLUMN_GAP;
  const dateX = axisX + (isToScale ? LEADER_WIDTH : COLUMN_GAP) + DOT_RADIUS;

  // Spans take the width of the date column, so each date moves above its label.
  const isStacked = spans.length > 0;
  const dateOptions = { maxWidth: isStacked ? FIGURE_WIDTH - MARGIN - dateX : SIDE_COLUMN_WIDTH };
  const datedEvents = events.map((event) => ({
    ...event,
    dateBlock: measureBlock({ title: event.date }, dateOptions),
  }));
  const dateWidth = getMaxSize(datedEvents.map(({ dateBlock }) => dateBlock)).width;
  const labelX = isStacked ? dateX : dateX + dateWidth + COLUMN_GAP;
  const eventRows = datedEvents.map((event) => {
    const block = measureBlock(event.label, {
      maxWidth: FIGURE_WIDTH - MARGIN - labelX,
      font: 'regular',
    });
    const heights = [block.height, event.dateBlock.height];
    return {
      ...event,
      block,
      length: (isStacked ? sumValues(heights) : Math.max(...heights)) + ROW_GAP,
    };
  });

  const height =
    HEIGHT_FACTOR *
    Math.max(...[eventRows, spanRows].map((rows) => sumValues(rows.map(({ length }) => length))));
  const getY = scaleLinear(getTimeDomain([...events, ...spans]), [AXIS_INSET, height - AXIS_INSET]);
  const positionRows = <Row extends TimelineEntry & { length: number }>(
    rows: Row[],
  ): (Row & { center: number })[] =>
    spreadIntervals(
      rows.map((row) => ({ ...row, center: getY((row.start + row.end) / 2) })),
      0,
      height,
    );

  const elements = [
    drawPolyline(
      [
        { x: axisX, y: MARGIN },
        { x: axisX, y: height - MARGIN },
      ],
      'line',
      3,
    ),
  ];
  for (const span of positionRows(spanRows)) {
    elements.push(
      drawSpanBar(span, axisX, getY(span.start), getY(span.end)),
      ...drawBlock(span.block, { x: spanLabelX, y: span.center, anchor: 'end', fill: span.hue }),
    );
  }
  for (const { block, dateBlock, center, hue, start } of positionRows(eventRows)) {
    const dot = { x: axisX, y: isToScale ? getY(start) : center };
    const leaderStyle = { hasHead: false, color: getShade(hue, 'mid'), strokeWidth: 1 };
    if (isToScale)
      elements.push(
        ...drawEdge([dot, { x: axisX + LEADER_WIDTH, y: center }], curveBumpX, leaderStyle),
      );
    const dateY = isStacked ? center - block.height / 2 : center;
    const labelY = isStacked ? center + dateBlock.height / 2 : center;
    elements.push(
      drawDot(dot, DOT_RADIUS, hue),
      ...drawBlock(dateBlock, { x: dateX, y: dateY, anchor: 'start', fill: hue }),
      ...drawBlock(block, { x: labelX, y: labelY, anchor: 'start' }),
    );
  }
  const right = Math.max(
    dateX + dateWidth,
    labelX + getMaxSize(eventRows.map(({ block }) => block)).width,
  );
  return {
    height,
    elements: [translateElements(elements, { x: (FIGURE_WIDTH - MARGIN - right) / 2, y: 0 })],
  };
}
