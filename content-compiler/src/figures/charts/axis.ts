import { attachUnit, formatExact, formatScientific } from '@tawny/domain/expressions';
import { MIN_FONT_SIZE } from '@tawny/domain/figures';
import { scaleLinear, scaleLog } from 'd3-scale';

import type { AxisSource } from './chartSchemas';
import { SourceError } from '../../sources/SourceError';
import { measureLines } from '../toolkit';

export interface Axis extends AxisSource {
  min: number;
  max: number;
}

interface Tick {
  value: number;
  label: string;
}

export interface Scale {
  toPixel(value: number): number;
  /** Wraps an expression in data units so that it evaluates to px. */
  toPixelExpression(expression: string): string;
}

export const TICK_STYLE = { size: MIN_FONT_SIZE, fill: 'muted' };

const MAX_STEP_COUNT = 100;
const MAX_AUTOMATIC_TICK_COUNT = 10;
const MIN_TICK_LABEL_GAP = 9;
const COMPACT_SUFFIXES = [
  [1e9, 'bn'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

/** Rounds the extent of `values` outwards for each limit that `source` omits. */
export function resolveAxis(name: string, source: AxisSource, values: number[]): Axis {
  const usableValues = values.filter(
    (value) => Number.isFinite(value) && (!source.log || value > 0),
  );
  const lowest = usableValues.reduce((left, right) => Math.min(left, right), Infinity);
  const highest = usableValues.reduce((left, right) => Math.max(left, right), -Infinity);
  const startsAtZero = !source.log && lowest > 0 && (lowest < highest / 3 || lowest >= highest);
  const extent = [source.min ?? (startsAtZero ? 0 : lowest), source.max ?? highest];
  const scale = source.log
    ? scaleLog().domain(extent).nice()
    : scaleLinear().domain(extent).nice(6);
  const [roundedMin = NaN, roundedMax = NaN] = scale.domain();
  const { min = roundedMin, max = roundedMax } = source;
  if (!(Number.isFinite(max - min) && max > min) || (source.log && min <= 0)) {
    throw new SourceError(
      `${name}: expected ${source.log ? '0 < ' : ''}min < max, received min ${source.min} and max ${source.max}`,
    );
  }
  if (source.step && (max - min) / source.step > MAX_STEP_COUNT) {
    throw new SourceError(`${name}: step ${source.step} gives more than ${MAX_STEP_COUNT} ticks`);
  }
  return { ...source, min, max };
}

export function createScale(axis: Axis, startPixel: number, endPixel: number): Scale {
  const transformValue = axis.log ? Math.log10 : Number;
  const slope = (endPixel - startPixel) / (transformValue(axis.max) - transformValue(axis.min));
  const intercept = startPixel - slope * transformValue(axis.min);
  return {
    toPixel: (value) => intercept + slope * transformValue(value),
    toPixelExpression: (expression) =>
      `${Number(intercept.toFixed(2))}+${Number(slope.toPrecision(9))}*${axis.log ? 'log10' : ''}(${expression})`,
  };
}

function listTickValues({ min, max, log, step }: Axis, count: number): number[] {
  if (step) {
    const firstIndex = Math.ceil(min / step - 1e-9);
    const length = Math.floor(max / step + 1e-9) - firstIndex + 1;
    return Array.from({ length }, (_, index) => (firstIndex + index) * step);
  }
  if (!log) {
    return scaleLinear().domain([min, max]).ticks(count);
  }
  const decadeCount = Math.log10(max / min);
  if (decadeCount < 2) {
    return scaleLog()
      .domain([min, max])
      .ticks()
      .filter((value) => /^[125]e/.test(value.toExponential()));
  }
  const exponents = scaleLinear()
    .domain([min, max].map(Math.log10))
    .ticks(Math.min(count, decadeCount));
  return exponents.map((exponent) => Number(`1e${exponent}`));
}

function formatTickValue(value: number, { min, max, log }: Axis): string {
  const magnitude = Math.max(-min, max);
  if (log && (max > 1e6 || min < 1e-3) && value !== 1) {
    return formatScientific(value).replace(/^1 × /, '');
  }
  const compactSuffix = COMPACT_SUFFIXES.find(([divisor]) => Math.abs(value) >= divisor);
  return compactSuffix && magnitude >= 1e4 && magnitude < 1e12
    ? formatExact(value / compactSuffix[0]) + compactSuffix[1]
    : formatExact(value);
}

/** `count` is approximate, and applies only if the axis has neither `ticks` nor `step`. */
export function listTicks(axis: Axis, count: number): Tick[] {
  const ticks =
    axis.ticks ?? listTickValues(axis, count).map((value) => ({ value, label: undefined }));
  return ticks
    .filter(({ value }) => !axis.ticks || (value >= axis.min && value <= axis.max))
    .map(({ value, label }) => ({
      value,
      label: label ?? attachUnit(formatTickValue(value, axis), axis.unit ?? ''),
    }));
}

export function measureTick({ label }: Tick): number {
  return measureLines(label.split('\n'), TICK_STYLE);
}

/** Returns as many ticks as fit in `width`. With a `step`, every tick stays and some lose their label. */
export function fitHorizontalTicks(axis: Axis, width: number, minSpacing = 0): Tick[] {
  const { toPixel } = createScale(axis, 0, width);
  for (let count = MAX_AUTOMATIC_TICK_COUNT; ; count -= 1) {
    const ticks = listTicks(axis, count);
    const [first, second] = ticks;
    if (axis.ticks || !first || !second || count === 1) {
      return ticks;
    }
    const requiredSpacing = Math.max(
      minSpacing,
      Math.max(...ticks.map(measureTick)) + MIN_TICK_LABEL_GAP,
    );
    const minStride = requiredSpacing / (toPixel(second.value) - toPixel(first.value));
    if (minStride <= 1) {
      return ticks;
    }
    const { step } = axis;
    if (step) {
      const stride = [2, 5, 10, 20].find((candidate) => candidate >= minStride) ?? 50;
      return ticks.map((tick) =>
        Math.round(tick.value / step) % stride === 0 ? tick : { ...tick, label: '' },
      );
    }
  }
}

/** Returns the margin that keeps the first and the last tick label inside the view box. */
export function getTickMargin(ticks: Tick[]): number {
  return (
    Math.max(
      8,
      ...[...ticks.slice(0, 1), ...ticks.slice(-1)].map((tick) => measureTick(tick) / 2),
    ) + 2
  );
}
