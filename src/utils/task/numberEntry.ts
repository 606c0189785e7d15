const MINUS_SIGN = '−';
const POWER_OF_TEN = '×10^';
/** A hyphen, any Unicode dash or a minus sign. */
const LEADING_MINUS_PATTERN = /^\s*[-\u2010-\u2015\u2212\uFE63\uFF0D]/;
/** The text through "^", or through the "e" of "3e8" but not of a unit as in "3eV". */
const EXPONENT_PREFIX_PATTERN = /^.*(\^|\de(?![a-z]))/i;

/** As on a calculator, the sign key applies to the exponent once there is one. */
export function toggleSign(text: string): string {
  const prefix = EXPONENT_PREFIX_PATTERN.exec(text)?.[0] ?? '';
  const operand = text.slice(prefix.length);
  return LEADING_MINUS_PATTERN.test(operand)
    ? prefix + operand.replace(LEADING_MINUS_PATTERN, '')
    : prefix + operand.replace(/^\s*\+?/, MINUS_SIGN);
}

export function appendPowerOfTen(text: string): string {
  if (EXPONENT_PREFIX_PATTERN.test(text)) {
    return text;
  }
  const mantissa = /\d/.test(text) ? text.trim() : `${text.trim()}1`;
  return mantissa + POWER_OF_TEN;
}
