import { evaluateExpression, ExpressionError, type Scope } from './evaluateExpression';
import { formatNumber } from './formatNumber';

const PLACEHOLDER_PATTERN = /\{\{|\}\}|\{([^{}]*)\}/g;

/** Replaces each `{expression}` in `template` with its value. `{{` and `}}` are literal braces. */
export function interpolateText(
  template: string,
  scope: Scope,
  formatValue: (value: number) => string = formatNumber,
): string {
  return template.replace(PLACEHOLDER_PATTERN, (match, source?: string) => {
    if (source === undefined) {
      return match.charAt(0);
    }
    const value = evaluateExpression(source, scope);
    if (typeof value === 'string' || typeof value === 'boolean') {
      return String(value);
    }
    if (typeof value !== 'number' || !Number.isFinite(value)) {
      throw new ExpressionError(source, `expected text or a finite number, received ${value}`);
    }
    return formatValue(value);
  });
}
