import { removeFloatError } from '../math';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MIN_PLAIN_MAGNITUDE = 1e-4;
const MAX_PLAIN_MAGNITUDE = 1e12;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Four-digit numbers have no thousands separator, so that years read as years. */
function punctuateDecimal(decimal: string): string {
  return decimal
    .replace(/^-?\d{5,}/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', Number(decimal) === 0 ? '' : '−');
}

export function formatFixed(value: number, decimalCount: number): string {
  return punctuateDecimal(value.toFixed(decimalCount));
}

export function formatScientific(value: number): string {
  const [mantissa, exponent] = value.toExponential(SIGNIFICANT_DIGIT_COUNT - 1).split('e');
  const superscript = String(Number(exponent))
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return `${punctuateDecimal(String(Number(mantissa)))} × 10${superscript}`;
}

/** Rounds only floating-point error, unless the magnitude of `value` needs scientific notation. */
export function formatExact(value: number): string {
  const magnitude = Math.abs(value);
  const isPlain =
    value === 0 || (magnitude >= MIN_PLAIN_MAGNITUDE && magnitude < MAX_PLAIN_MAGNITUDE);
  return isPlain ? punctuateDecimal(String(removeFloatError(value))) : formatScientific(value);
}

/** Rounds to three significant digits, but never rounds away integer digits. */
export function formatNumber(value: number): string {
  return formatExact(
    Number(Math.abs(value) >= 100 ? value.toFixed(0) : value.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
}

/** A currency sign goes before the digits; "°", "%" and "×" follow them without a space. */
export function attachUnit(numberText: string, unit: string): string {
  if (/^[$£€¥₹]$/.test(unit)) {
    return numberText.replace(/^−?/, (sign) => sign + unit);
  }
  return /^[°%×]?$/.test(unit) ? numberText + unit : `${numberText} ${unit}`;
}
