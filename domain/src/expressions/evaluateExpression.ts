import type { Expression, Values } from 'expr-eval-fork';

import { parser } from './parser';
import { memoizeByText } from '../memoization';

export type ExpressionValue = number | string | boolean | ExpressionValue[];
export type Scope = Record<string, ExpressionValue>;

const MAX_EXPRESSION_LENGTH = 4000;

/** In the library `||` concatenates, which would make every `a || b` condition true. */
const OPERATOR_ALIASES: Record<string, string> = {
  '&&': ' and ',
  '||': ' or ',
  '**': '^',
  '−': '-',
  '×': '*',
};
const STRING_OR_ALIAS_PATTERN = /"[^"]*"|'[^']*'|&&|\|\||\*\*|[−×]/g;

export class ExpressionError extends Error {
  constructor(source: string, reason: string) {
    super(`expression "${source}": ${reason}`);
    this.name = 'ExpressionError';
  }
}

const parseExpression = memoizeByText((source): Expression => {
  if (source.length > MAX_EXPRESSION_LENGTH) {
    throw new RangeError(`expected at most ${MAX_EXPRESSION_LENGTH} characters`);
  }
  return parser.parse(
    source.replace(STRING_OR_ALIAS_PATTERN, (match) => OPERATOR_ALIASES[match] ?? match),
  );
});

/** Throws `ExpressionError` for a syntax error or an undefined variable. The result may be NaN. */
export function evaluateExpression(source: string, scope: Scope): ExpressionValue {
  try {
    // The library's `Values` type omits the booleans and arrays that it accepts.
    return parseExpression(source).evaluate(scope as Values);
  } catch (error) {
    throw new ExpressionError(source, error instanceof Error ? error.message : String(error));
  }
}

/** Throws `ExpressionError` unless the result is a finite number. */
export function evaluateNumber(source: string, scope: Scope): number {
  const value = evaluateExpression(source, scope);
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    throw new ExpressionError(source, `expected a finite number, received ${value}`);
  }
  return value;
}
