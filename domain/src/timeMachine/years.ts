/** Years before the common era are negative. There is no year 0. */
export const MIN_YEAR = -3000;

export type YearProblem = 'malformed' | 'ambiguous' | 'zero' | 'tooEarly' | 'future';
type ParsedYear =
  { year: number; problem?: undefined } | { year?: undefined; problem: YearProblem };

const YEAR_PATTERN = /^(bce?|ad|ce)?([+-]?)(\d{1,2}[,.]\d{3}|\d+)(bce?|ad|ce)?$/;

/** Parses "44 BC", "-44", "A.D. 1066", "2,500 bce" and similar spellings. */
export function parseYear(text: string, maxYear: number): ParsedYear {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/([a-z])\./g, '$1');
  const [, prefix, sign, digits, suffix] = YEAR_PATTERN.exec(normalizedText) ?? [];
  if (digits === undefined) return { problem: 'malformed' };
  if ([prefix, sign, suffix].filter(Boolean).length > 1) return { problem: 'ambiguous' };

  const isBeforeCommonEra = sign === '-' || (prefix ?? suffix)?.startsWith('b');
  const year = Number(digits.replace(/\D/, '')) * (isBeforeCommonEra ? -1 : 1);
  if (year === 0) return { problem: 'zero' };
  if (year < MIN_YEAR) return { problem: 'tooEarly' };
  return year > maxYear ? { problem: 'future' } : { year };
}

export function formatYear(year: number): string {
  if (year < 0) {
    return `${-year} BCE`;
  }
  return year < 1000 ? `${year} CE` : String(year);
}

/** Astronomical numbering has no gap: 1 BCE is 0 and 2 BCE is -1. */
export function convertToAstronomicalYear(year: number): number {
  return year < 0 ? year + 1 : year;
}

export function convertFromAstronomicalYear(astronomicalYear: number): number {
  return astronomicalYear <= 0 ? astronomicalYear - 1 : astronomicalYear;
}

export function countYearsBetween(firstYear: number, secondYear: number): number {
  return Math.abs(convertToAstronomicalYear(firstYear) - convertToAstronomicalYear(secondYear));
}
