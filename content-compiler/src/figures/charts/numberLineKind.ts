import {
  createArrow,
  createArrowhead,
  createArrowShaft,
  createElement,
  createText,
  FIGURE_WIDTH,
  formatCoordinate,
  getShade,
  movePoint,
  type SvgElement,
} from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';
import { z } from 'zod';

import { createScale, fitHorizontalTicks, getTickMargin, resolveAxis, TICK_STYLE } from './axis';
import { acceptList, axisMapSchema, constantSchema } from './chartSchemas';
import { createLines, type Rectangle, TITLE_HEIGHT, TITLE_STYLE } from './frame';
import { stackLabels } from './numberLineLabels';
import { SourceError } from '../../sources/SourceError';
import { booleanSchema, colorSchema, defineFigureKind, getSeriesHue, textSchema } from '../toolkit';

const MAX_MARK_COUNT = 20;
const MIN_MARGIN = 22;
const AXIS_INSET = 3;
const TICK_HALF_LENGTH = 5;
const TICK_LABEL_Y = 18;
const LABEL_BOTTOM_Y = -10;
const JUMP_BASE_Y = -8;
const RANGE_HEIGHT = 10;

const markSchema = z.strictObject({ label: textSchema.optional(), color: colorSchema.optional() });
const pointSchema = markSchema.extend({ at: constantSchema, open: booleanSchema.optional() });
const intervalSchema = markSchema.extend({ from: constantSchema, to: constantSchema });
const INTERVAL_KEYS = ['from', 'to', 'label', 'color'];

const numberLineSchema = axisMapSchema.extend({
  points: z
    .array(acceptList(['at', 'label', 'color'], pointSchema))
    .max(MAX_MARK_COUNT)
    .default([]),
  ranges: z
    .array(acceptList(INTERVAL_KEYS, intervalSchema.partial()))
    .max(MAX_MARK_COUNT)
    .default([]),
  jumps: z.array(acceptList(INTERVAL_KEYS, intervalSchema)).max(MAX_MARK_COUNT).default([]),
});

/** In px, with the line at y = 0. */
interface Interval {
  start: number;
  end: number;
  label?: string;
  color: string;
}

function getJumpBounds({ start, end }: Interval): Rectangle {
  const top = JUMP_BASE_Y - clampValue(Math.abs(end - start) / 4, 12, 40);
  return { left: Math.min(start, end), right: Math.max(start, end), top, bottom: JUMP_BASE_Y };
}

function drawJump(jump: Interval): SvgElement[] {
  const control = { x: (jump.start + jump.end) / 2, y: 2 * getJumpBounds(jump).top - JUMP_BASE_Y };
  const tip = { x: jump.end, y: JUMP_BASE_Y };
  const shaftEnd = movePoint(tip, control, 6);
  const curve = [control.x, control.y, shaftEnd.x, shaftEnd.y].map(formatCoordinate).join(' ');
  return [
    createArrowShaft(`M${formatCoordinate(jump.start)} ${JUMP_BASE_Y}Q${curve}`, jump),
    createArrowhead(control, tip, jump),
  ];
}

function drawRange({ start, end, color }: Interval): SvgElement {
  return createElement('rect', {
    x: Math.min(start, end),
    y: -RANGE_HEIGHT / 2,
    width: Math.abs(end - start),
    height: RANGE_HEIGHT,
    rx: 3,
    fill: getShade(color, 'mid'),
    'fill-opacity': 0.6,
  });
}

export const numberLineKind = defineFigureKind(numberLineSchema, (source) => {
  const values = [
    ...source.points.map(({ at }) => at),
    ...[...source.ranges, ...source.jumps].flatMap(({ from, to }) => [from, to]),
  ].filter((value) => value !== undefined);
  const axis = resolveAxis('numberline', source, values);
  const outliers = values.filter((value) => value < axis.min || value > axis.max);
  if (outliers.length > 0) {
    throw new SourceError(
      `expected values from ${axis.min} to ${axis.max}, received ${outliers.join(', ')}`,
    );
  }
  const ticks = fitHorizontalTicks(axis, FIGURE_WIDTH - 2 * MIN_MARGIN);
  const margin = Math.max(MIN_MARGIN, getTickMargin(ticks));
  const { toPixel } = createScale(axis, margin, FIGURE_WIDTH - margin);

  const points = source.points.map(({ at, color = 'blue', ...point }) => ({
    ...point,
    color,
    x: toPixel(at),
  }));
  const jumps = source.jumps.map(({ from, to, label, color = 'orange' }) => ({
    start: toPixel(from),
    end: toPixel(to),
    label,
    color,
  }));
  const ranges = source.ranges.map(({ from, to, label, color }, index) => ({
    start: from === undefined ? 0 : toPixel(from),
    end: to === undefined ? FIGURE_WIDTH : toPixel(to),
    label,
    color: color ?? getSeriesHue(index),
  }));
  const labels = stackLabels(
    [
      ...jumps.map((jump) => ({
        ...jump,
        x: (jump.start + jump.end) / 2,
        y: getJumpBounds(jump).top - 3,
      })),
      ...points.map((point) => ({ ...point, y: LABEL_BOTTOM_Y })),
      ...ranges.map((range) => ({ ...range, x: (range.start + range.end) / 2, y: LABEL_BOTTOM_Y })),
    ],
    jumps.map(getJumpBounds),
  );

  const tickLines = ticks.map(({ value }) =>
    [-TICK_HALF_LENGTH, TICK_HALF_LENGTH].map((y) => ({ x: toPixel(value), y })),
  );
  const lastTextY = TICK_LABEL_Y + (axis.title ? TITLE_HEIGHT : 0);
  const children = [
    ...ranges.map(drawRange),
    createArrow(
      { x: AXIS_INSET, y: 0 },
      { x: FIGURE_WIDTH - AXIS_INSET, y: 0 },
      { color: 'muted', strokeWidth: 1.5, isDoubleHeaded: true },
    ),
    ...createLines(tickLines, 'muted', 1.25),
    ...ticks
      .filter(({ label }) => label)
      .map(({ value, label }) =>
        createText(label, { ...TICK_STYLE, x: toPixel(value), y: TICK_LABEL_Y }),
      ),
    ...(axis.title
      ? [createText(axis.title, { ...TITLE_STYLE, x: FIGURE_WIDTH / 2, y: lastTextY })]
      : []),
    ...jumps.flatMap(drawJump),
    ...points.map(({ x, color, open }) =>
      createElement('circle', {
        cx: x,
        cy: 0,
        r: 4.5,
        fill: open ? 'card' : color,
        stroke: color,
        'stroke-width': 2,
      }),
    ),
    ...labels.elements,
  ];
  const lineY = Math.ceil(4 - Math.min(labels.top, LABEL_BOTTOM_Y));
  return {
    height: lineY + lastTextY + 11,
    elements: [createElement('g', { transform: `translate(0 ${lineY})` }, children)],
  };
});
