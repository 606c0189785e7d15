import { evaluateExpression, type Scope } from '@tawny/domain/expressions';

import type { Plot } from './plotSchema';
import { catchExpressionError } from '../lint/catchExpressionError';

function lintExpression(expression: string | undefined, scope: Scope): string[] {
  return catchExpressionError(() => {
    evaluateExpression(expression ?? '0', scope);
    return [];
  });
}

/** Reports syntax errors and undefined variables before the expressions are converted to px. */
export function lintPlotExpressions({ series, points, guides }: Plot, scope: Scope): string[] {
  const positions = [...series.flatMap((entry) => entry.points ?? []), ...points, ...guides];
  const constants = [
    ...series.flatMap(({ from, to }) => [from, to]),
    ...positions.flatMap(({ x, y }) => [x, y]),
  ];
  return [
    ...series.flatMap(({ x, y, fill }) =>
      [x, y, fill].flatMap((expression) =>
        lintExpression(expression, { ...scope, [x ? 't' : 'x']: 1 }),
      ),
    ),
    ...constants.flatMap((expression) => lintExpression(expression, scope)),
  ];
}
