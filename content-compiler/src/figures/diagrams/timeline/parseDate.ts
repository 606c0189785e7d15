const PRESENT_YEAR = 2025;
const DAYS_PER_YEAR = 365.25;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const YEARS_PER_UNIT: [RegExp, number][] = [
  [/^(s|secs?|seconds?)$/, 1 / (DAYS_PER_YEAR * 86_400)],
  [/^(mins?|minutes?)$/, 1 / (DAYS_PER_YEAR * 1440)],
  [/^(h|hours?)$/, 1 / (DAYS_PER_YEAR * 24)],
  [/^days?$/, 1 / DAYS_PER_YEAR],
  [/^weeks?$/, 7 / DAYS_PER_YEAR],
  [/^months?$/, 1 / 12],
  [/^(years?|age)$/, 1],
  [/^(thousand years|ka|kya)$/, 1e3],
  [/^(million years|ma|mya)$/, 1e6],
  [/^(billion years|ga|bya)$/, 1e9],
];

function parseCalendarDate(text: string): number | undefined {
  const sign = /(\b|\d)bce?\b/.test(text) ? -1 : 1;
  const date = text.replace(/^(ad|ce) ?| ?(bce?|ce|ad)$/, '');
  const century = /^(\d+)(?:st|nd|rd|th) century$/.exec(date);
  if (century) return sign * (Number(century[1]) * 100 - 50);
  if (/^(\d+(\.\d+)?|\d{2,3}0s)$/.test(date)) return sign * parseFloat(date);

  const [, day = '1', month = '', year] =
    /^(?:(\d{1,2}) )?([a-z]{3})[a-z]* (\d+)$/.exec(date) ?? [];
  const monthIndex = MONTHS.indexOf(month);
  return monthIndex < 0
    ? undefined
    : sign * Number(year) + (monthIndex + (Number(day) - 1) / 31) / 12;
}

function parseDuration(text: string): number | undefined {
  const duration = text.replace(/ ago$/, '').replace(/^([a-z]+) ([\d.]+)$/, '$2 $1');
  const [, count, unit = ''] = /^(\d+(?:\.\d+)?) ?([a-z ]+)$/.exec(duration) ?? [];
  const yearsPerUnit = YEARS_PER_UNIT.find(([pattern]) => pattern.test(unit))?.[1];
  if (yearsPerUnit === undefined) return undefined;
  const years = Number(count) * yearsPerUnit;
  return /(ago|[kmg]a|[kmb]ya)$/.test(text) ? PRESENT_YEAR - years : years;
}

/** Returns the position of a date or duration in years, or undefined for an unknown format. */
export function parseDate(source: string): number | undefined {
  const text = source
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/^(c\.|c |ca\.|circa|about|by|~|≈) ?/, '')
    .replace(/(?<=\d)[, ](?=\d{3}\b)/g, '');
  if (['today', 'now', 'present'].includes(text)) return PRESENT_YEAR;
  return parseCalendarDate(text) ?? parseDuration(text);
}

/** Parses one date or `start to end`. A bare start takes the end's unit: `500 to 300 BCE`. */
export function parseDateRange(source: string): { start: number; end: number } | undefined {
  const [startText = '', endText = startText] = source.split(/\s+to\s+|\s*[–—-]\s*/);
  const isBareStart = /^(c\. ?)?[\d,. ]+$/.test(startText);
  const sharedUnit = isBareStart ? (/\d( ?[a-z][a-z ]*)$/i.exec(endText)?.[1] ?? '') : '';
  const sharedMonth =
    isBareStart && startText.length <= 2 ? /^\d+( [a-z]+ \d.*)$/i.exec(endText)?.[1] : undefined;
  const start = parseDate(startText + (sharedMonth ?? sharedUnit));
  const end = parseDate(endText);
  return start === undefined || end === undefined ? undefined : { start, end };
}
