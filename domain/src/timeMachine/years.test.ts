import { describe, expect, it } from 'vitest';

import { countYearsBetween, formatYear, parseYear } from './years';

const MAX_YEAR = 2027;

describe('parseYear', () => {
  it.each(['44 BC', '-44', '−44', '44bce', ' 44 B.C. ', 'BC 44', '- 44'])(
    'parses "%s" as 44 BCE',
    (text) => {
      expect(parseYear(text, MAX_YEAR)).toEqual({ year: -44 });
    },
  );

  it.each([
    '1066',
    '1066 AD',
    'A.D. 1066',
    '1066 ce',
    '1,066',
    '1.066',
    '1 066',
    '+1066',
    '１０６６',
  ])('parses "%s" as 1066', (text) => {
    expect(parseYear(text, MAX_YEAR)).toEqual({ year: 1066 });
  });

  it.each([-3000, -1, 1, 999, MAX_YEAR])('parses the formatted year %d', (year) => {
    expect(parseYear(formatYear(year), MAX_YEAR)).toEqual({ year });
  });

  it.each([
    ['', 'malformed'],
    ['soon', 'malformed'],
    ['19.5', 'malformed'],
    ['1e3', 'malformed'],
    ['1914-18', 'malformed'],
    ['-44 BC', 'ambiguous'],
    ['AD 44 BC', 'ambiguous'],
    ['0', 'zero'],
    ['0 BC', 'zero'],
    ['3001 BC', 'tooEarly'],
    ['2028', 'future'],
  ])('rejects "%s" as %s', (text, problem) => {
    expect(parseYear(text, MAX_YEAR)).toEqual({ problem });
  });
});

describe('countYearsBetween', () => {
  it('counts one year from 1 BCE to 1 CE', () => {
    expect(countYearsBetween(-1, 1)).toBe(1);
  });
});
