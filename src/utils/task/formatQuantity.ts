const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const MIN_PLAIN_EXPONENT = -4;
const MAX_PLAIN_EXPONENT = 9;
const UNSPACED_UNITS = ['', '%', '°'];

function formatNumber(value: number, locale: string): string {
  const formatter = new Intl.NumberFormat(locale, { maximumSignificantDigits: 10 });
  const [mantissa, exponent = '0'] = value.toExponential().replace('+', '').split('e');
  if (Number(exponent) >= MIN_PLAIN_EXPONENT && Number(exponent) <= MAX_PLAIN_EXPONENT) {
    return formatter.format(value);
  }
  const superscript = exponent
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return `${formatter.format(Number(mantissa))} × 10${superscript}`;
}

export function formatQuantity(value: number, unit: string, locale: string): string {
  const separator = UNSPACED_UNITS.includes(unit) ? '' : ' ';
  return formatNumber(value, locale).replace('-', '−') + separator + unit;
}
