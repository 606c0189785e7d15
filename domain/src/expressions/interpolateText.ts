import { evaluateExpression, ExpressionError, type Scope } from './evaluateExpression';
import { formatNumber } from './formatNumber';
import { memoizeByText } from '../memoization';

/** Literal text, or a placeholder. */
type TemplatePart = string | { source: string };
type FormatValue = (value: number) => string;

/** Matches an escaped brace, a placeholder, text without braces, or an unpaired brace. */
const PART_PATTERN = /(\{\{|\}\})|\{([^{}]*)\}|[^{}]+|[{}]/g;

const parseTemplate = memoizeByText((template): TemplatePart[] =>
  Array.from(template.matchAll(PART_PATTERN), ([text, escapedBrace, source]) =>
    source === undefined ? (escapedBrace?.charAt(0) ?? text) : { source },
  ),
);

function evaluatePlaceholder(source: string, scope: Scope, formatValue: FormatValue): string {
  const value = evaluateExpression(source, scope);
  if (typeof value === 'string' || typeof value === 'boolean') {
    return String(value);
  }
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    throw new ExpressionError(source, `expected text or a finite number, received ${value}`);
  }
  return formatValue(value);
}

/** Replaces each `{expression}` in `template` with its value. `{{` and `}}` are literal braces. */
export function interpolateText(
  template: string,
  scope: Scope,
  formatValue: FormatValue = formatNumber,
): string {
  let text = '';
  for (const part of parseTemplate(template)) {
    text += typeof part === 'string' ? part : evaluatePlaceholder(part.source, scope, formatValue);
  }
  return text;
}
