import { normalizeText } from '../text';

/** Groups of three, or the Indian grouping 1,00,000, after separators are replaced with spaces. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}( \d{3})+|[1-9]\d?( \d{2})+ \d{3})$/;
const FRACTIONAL_PATTERN = /^(\d{3} )*\d*$/;

/** Reads the separators from formatted text, because Hermes on iOS has no `formatToParts`. */
export function getSeparators(locale: string): { group: string; decimal: string } {
  const sample = normalizeText(new Intl.NumberFormat(locale).format(1234567.5));
  const separators = sample.match(/\D/g) ?? [];
  return { group: separators.at(-2) ?? '', decimal: separators.at(-1) ?? '.' };
}

function parseWithSeparator(text: string, decimalSeparator: string): number | undefined {
  const [integerText = '', fractionalPart = '', ...extraParts] = text.split(decimalSeparator);
  const integerPart = integerText.replace(/\D/g, ' ');
  const isWellFormed =
    extraParts.length === 0 &&
    new Set(integerText.match(/\D/g)).size <= 1 &&
    INTEGER_PATTERN.test(integerPart) &&
    FRACTIONAL_PATTERN.test(fractionalPart);
  return isWellFormed ? Number(`${integerPart}.${fractionalPart}`.replace(/ /g, '')) : undefined;
}

/**
 * Parses unsigned digits with separators. `locale` decides only when the text has two readings, as
 * `42,000` does. Returns undefined when it has none, or when `locale` cannot decide.
 */
export function parseDecimal(text: string, locale: string): number | undefined {
  const pointValue = parseWithSeparator(text, '.');
  const commaValue = parseWithSeparator(text, ',');
  if (pointValue === undefined || commaValue === undefined || pointValue === commaValue) {
    return pointValue ?? commaValue;
  }

  const { group, decimal } = getSeparators(locale);
  const typedSeparator = text.includes('.') ? '.' : ',';
  if (typedSeparator !== group && typedSeparator !== decimal) return undefined;
  return decimal === '.' ? pointValue : commaValue;
}
