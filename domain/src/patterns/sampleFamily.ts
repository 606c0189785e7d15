import type { FormulaFamily } from './formulaArtPack';
import { evaluateExpression, evaluateNumber, ExpressionError } from '../expressions';
import type { Point, SliderValues } from '../figures';

const MAX_POINT_COUNT = 4000;

/** Coordinates can be non-finite. Throws `ExpressionError` if the point count is out of range. */
export function sampleFamily(
  { count, step, x, y }: FormulaFamily['points'],
  values: SliderValues,
): Point[] {
  const pointCount = Math.round(evaluateNumber(count, values));
  if (pointCount < 2 || pointCount > MAX_POINT_COUNT) {
    throw new ExpressionError(
      count,
      `expected 2 to ${MAX_POINT_COUNT} points, received ${pointCount}`,
    );
  }
  const stepSize = evaluateNumber(step, values);
  const scope = { ...values, t: 0, x: 0, y: 0 };
  return Array.from({ length: pointCount }, (_, index) => {
    scope.t = index * stepSize;
    const point = {
      x: Number(evaluateExpression(x, scope)),
      y: Number(evaluateExpression(y, scope)),
    };
    Object.assign(scope, point);
    return point;
  });
}
