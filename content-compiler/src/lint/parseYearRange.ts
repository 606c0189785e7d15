export interface YearRange {
  earliest: number;
  latest: number;
}

/** The "present" of "years ago" is taken to lie in this range. */
const PRESENT: YearRange = { earliest: 1950, latest: 2050 };
const MULTIPLIERS: Record<string, number> = { thousand: 1e3, million: 1e6, billion: 1e9 };
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DAY_IN_YEARS = 1 / (12 * 31);

const QUALIFIER_PATTERN =
  /^((about|around|roughly|circa|ca?\.|from|by|early|mid|late|the|~)[ -]?)+/;
const AGE_PATTERN = /^([\d.]+)(?: (thousand|million|billion))? years ago$/;
const CENTURY_PATTERN = /^(\d+)(?:st|nd|rd|th) century$/;
const YEAR_PATTERN = /^(\d+)(s)?(?: ?[–-] ?(\d+))?$/;
const MONTH_PATTERN = /^(?:(\d{1,2}) )?([a-z]{3})[a-z]* (\d{3,4})$/;

function parseMonth(text: string): YearRange | undefined {
  const [, day, month = '', year] = MONTH_PATTERN.exec(text) ?? [];
  const monthIndex = MONTH_PREFIXES.indexOf(month);
  if (monthIndex < 0) {
    return undefined;
  }
  const monthStart = Number(year) + monthIndex / 12;
  return {
    earliest: monthStart + (Number(day ?? 1) - 1) * DAY_IN_YEARS,
    latest: monthStart + Number(day ?? 31) * DAY_IN_YEARS,
  };
}

function parseYears(text: string): YearRange | undefined {
  const [, century] = CENTURY_PATTERN.exec(text) ?? [];
  if (century) {
    return { earliest: (Number(century) - 1) * 100, latest: Number(century) * 100 + 1 };
  }
  const [, start, plural, end] = YEAR_PATTERN.exec(text) ?? [];
  if (!start) {
    return undefined;
  }
  if (plural) {
    return { earliest: Number(start), latest: Number(start) + (start.endsWith('00') ? 100 : 10) };
  }
  // The end of a range may omit its century, as in 1914–18.
  const years = [start, end?.length === 2 ? start.slice(0, -2) + end : (end ?? start)].map(Number);
  return { earliest: Math.min(...years), latest: Math.max(...years) + 1 };
}

/** Returns the half-open range of years that `dateLabel` can mean. Years BCE are negative. */
export function parseYearRange(dateLabel: string): YearRange | undefined {
  const text = dateLabel
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d)[, ](?=\d{3}\b)/g, '')
    .replace(QUALIFIER_PATTERN, '');

  const [, amount, multiplier = ''] = AGE_PATTERN.exec(text) ?? [];
  if (amount) {
    const age = Number(amount) * (MULTIPLIERS[multiplier] ?? 1);
    return { earliest: PRESENT.earliest - age, latest: PRESENT.latest - age };
  }
  if (/ bce?$/.test(text)) {
    const range = parseYears(text.replace(/ bce?$/, ''));
    return range && { earliest: -range.latest, latest: -range.earliest };
  }
  const date = text.replace(/^ad | (ce|ad)$/, '');
  return parseYears(date) ?? parseMonth(date);
}
