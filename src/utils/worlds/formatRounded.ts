const FORMAT = new Intl.NumberFormat('en-GB', { maximumSignificantDigits: 3 });

/** Three significant digits with thousands separators, such as "12,700". */
export function formatRounded(value: number): string {
  return FORMAT.format(value);
}
