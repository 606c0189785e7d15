import {
  createArrow,
  createElement,
  createText,
  FIGURE_WIDTH,
  formatPolyline,
  LINE_HEIGHT_EM,
  type Point,
  type SvgElement,
} from '@tawny/domain/figures';

import {
  type Axis,
  createScale,
  fitHorizontalTicks,
  getTickMargin,
  listTicks,
  measureTick,
  type Scale,
  TICK_STYLE,
} from './axis';

export interface Rectangle {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Frame {
  area: Rectangle;
  xScale: Scale;
  yScale: Scale;
  height: number;
  /** The grid, the axes, their tick labels and their titles. */
  elements: SvgElement[];
}

interface FrameOptions {
  height: number;
  /** Derives the height so that one unit has the same length on both axes. */
  hasEqualScales?: boolean;
}

export const TITLE_STYLE = { ...TICK_STYLE, font: 'bold' } as const;
export const TITLE_HEIGHT = 20;
export const TICK_LINE_HEIGHT = TICK_STYLE.size * LINE_HEIGHT_EM;

const TOP_MARGIN = 12;
const TICK_GAP = 7;
const MIN_X_TICK_SPACING = 34;
const Y_TICK_SPACING = 38;

export function createLines(lines: Point[][], stroke: string, strokeWidth = 1): SvgElement[] {
  const attributes = {
    d: lines.map(formatPolyline).join(''),
    fill: 'none',
    stroke,
    'stroke-width': strokeWidth,
  };
  return lines.length > 0 ? [createElement('path', attributes)] : [];
}

export function createHeading(title: string | undefined): SvgElement[] {
  return title ? [createText(title, { ...TITLE_STYLE, x: 2, y: 9, anchor: 'start' })] : [];
}

export function createFrame(xAxis: Axis, yAxis: Axis, options: FrameOptions): Frame {
  const yTicks = listTicks(yAxis, Math.max(2, (options.height - 50) / Y_TICK_SPACING));
  const yLabelWidth = Math.max(0, ...yTicks.map(measureTick)) + TICK_GAP + 2;
  const xTicks = fitHorizontalTicks(
    xAxis,
    FIGURE_WIDTH - yLabelWidth - 20,
    xAxis.step ? 0 : MIN_X_TICK_SPACING,
  );
  const lineCount = Math.max(0, ...xTicks.map(({ label }) => label.split('\n').length));
  const footerHeight = TICK_GAP + lineCount * TICK_LINE_HEIGHT + (xAxis.title ? TITLE_HEIGHT : 0);

  const tickMargin = getTickMargin(xTicks.filter(({ value }) => isNearLimit(value, xAxis)));
  const left = Math.ceil(Math.max(yLabelWidth, tickMargin));
  const right = Math.floor(FIGURE_WIDTH - tickMargin);
  const top = TOP_MARGIN + (yAxis.title ? TITLE_HEIGHT : 0);
  const bottom = options.hasEqualScales
    ? top + ((right - left) * (yAxis.max - yAxis.min)) / (xAxis.max - xAxis.min)
    : options.height - footerHeight;
  const xScale = createScale(xAxis, left, right);
  const yScale = createScale(yAxis, bottom, top);
  const height = bottom + footerHeight;

  const getRow = (value: number): Point[] =>
    [left, right].map((x) => ({ x, y: yScale.toPixel(value) }));
  const getColumn = (value: number): Point[] =>
    [top, bottom].map((y) => ({ x: xScale.toPixel(value), y }));
  const origin = { x: spansZero(xAxis) ? 0 : xAxis.min, y: spansZero(yAxis) ? 0 : yAxis.min };

  function createSchematicAxes(): SvgElement[] {
    const x = xScale.toPixel(origin.x);
    const y = yScale.toPixel(origin.y);
    const style = { color: 'muted', strokeWidth: 1.25 };
    return [
      createArrow({ x: left, y }, { x: right + 8, y }, style),
      createArrow({ x, y: bottom }, { x, y: top - 10 }, style),
    ];
  }

  function createGrid(): SvgElement[] {
    const columnTicks = spansZero(xAxis) || options.hasEqualScales ? xTicks : [];
    const gridLines = [
      ...yTicks.map(({ value }) => getRow(value)),
      ...columnTicks.map(({ value }) => getColumn(value)),
    ];
    const axisLines = [getRow(origin.y), ...(spansZero(xAxis) ? [getColumn(0)] : [])];
    return [...createLines(gridLines, 'line'), ...createLines(axisLines, 'grey-mid', 1.25)];
  }

  const isSchematic = yAxis.ticks?.every(({ label }) => label !== undefined);
  const elements = [
    ...(isSchematic ? createSchematicAxes() : createGrid()),
    ...yTicks.map(({ value, label }) =>
      createText(label, {
        ...TICK_STYLE,
        x: left - TICK_GAP,
        y: yScale.toPixel(value),
        anchor: 'end',
      }),
    ),
    ...xTicks
      .filter(({ label }) => label)
      .map(({ value, label }) => {
        const y = bottom + TICK_GAP + (label.split('\n').length * TICK_LINE_HEIGHT) / 2;
        return createText(label, { ...TICK_STYLE, x: xScale.toPixel(value), y });
      }),
    ...createHeading(yAxis.title),
    ...(xAxis.title
      ? [createText(xAxis.title, { ...TITLE_STYLE, x: (left + right) / 2, y: height - 9 })]
      : []),
  ];
  return { area: { left, right, top, bottom }, xScale, yScale, height, elements };
}

function spansZero({ min, max }: Axis): boolean {
  return min < 0 && max >= 0;
}

/** Only a tick this close to an end of the axis can have a label that extends past that end. */
function isNearLimit(value: number, axis: Axis): boolean {
  return Math.abs(createScale(axis, -1, 1).toPixel(value)) > 0.9;
}
