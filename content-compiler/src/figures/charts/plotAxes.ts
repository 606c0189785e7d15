import { evaluateExpression, evaluateNumber, type Scope } from '@tawny/domain/expressions';

import { type Axis, createScale, resolveAxis } from './axis';
import type { Plot, Series } from './plotSchema';
import { SourceError } from '../../sources/SourceError';

type AxisName = 'x' | 'y';

const SAMPLE_COUNT = 61;
const DEFAULT_X_RANGE = { min: 0, max: 10 };
const DEFAULT_T_RANGE = { min: 0, max: 1 };
const RANGE_TOLERANCE = 1.004;

function sampleExpression(
  expression: string,
  series: Series,
  scope: Scope,
  xAxis?: Axis,
): number[] {
  const range = series.x ? DEFAULT_T_RANGE : (xAxis ?? DEFAULT_X_RANGE);
  const from = series.from ? evaluateNumber(series.from, scope) : range.min;
  const to = series.to ? evaluateNumber(series.to, scope) : range.max;
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const fraction = index / (SAMPLE_COUNT - 1);
    const parameter =
      xAxis?.log && !series.x ? from * (to / from) ** fraction : from + (to - from) * fraction;
    return Number(evaluateExpression(expression, { ...scope, [series.x ? 't' : 'x']: parameter }));
  });
}

function listValues(plot: Plot, name: AxisName, scope: Scope, xAxis?: Axis): number[] {
  const positions = [
    ...plot.points,
    ...plot.guides,
    ...plot.series.flatMap((series) => series.points ?? []),
  ];
  return [
    ...positions.flatMap(({ [name]: expression }) =>
      expression ? Number(evaluateExpression(expression, scope)) : [],
    ),
    ...plot.series.flatMap((series) =>
      series.points ? [] : sampleExpression(series[name] ?? 'x', series, scope, xAxis),
    ),
  ];
}

/** A slider may move a point out of range, but a point that is never in range is a mistake. */
function lintRange(plot: Plot, name: AxisName, axis: Axis, scopes: Scope[]): string[] {
  const { toPixel: normalizeValue } = createScale(axis, -1, 1);
  return [...plot.points, ...plot.guides]
    .flatMap((position) => position[name] ?? [])
    .filter((expression) =>
      scopes.every(
        (scope) =>
          Math.abs(normalizeValue(Number(evaluateExpression(expression, scope)))) > RANGE_TOLERANCE,
      ),
    )
    .map(
      (expression) => `${name} "${expression}" is outside the axis from ${axis.min} to ${axis.max}`,
    );
}

/** A limit that the author omits covers the data in every one of `scopes`. */
export function resolvePlotAxes(plot: Plot, scopes: Scope[]): Record<AxisName, Axis> {
  function resolvePlotAxis(name: AxisName, xAxis?: Axis): Axis {
    const source = plot[name];
    const hasLimits = source.min !== undefined && source.max !== undefined;
    return resolveAxis(
      name,
      source,
      hasLimits ? [] : scopes.flatMap((scope) => listValues(plot, name, scope, xAxis)),
    );
  }

  const x = resolvePlotAxis('x');
  const y = resolvePlotAxis('y', x);
  const problems = [...lintRange(plot, 'x', x, scopes), ...lintRange(plot, 'y', y, scopes)];
  if (problems.length > 0) {
    throw new SourceError(problems);
  }
  return { x, y };
}
