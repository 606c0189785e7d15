import { describe, expect, it } from 'vitest';

import { parseDate, parseDateRange } from './parseDate';

describe('parseDate', () => {
  it.each([
    ['1789', 1789],
    ['1960s', 1960],
    ['AD 79', 79],
    ['c. 3,000 BCE', -3000],
    ['5th century BC', -450],
    ['July 1789', 1789.5],
    ['12,000 years ago', -9975],
    ['66 Ma', -65_997_975],
    ['Month 6', 0.5],
  ])('reads %s as year %d', (source, expected) => {
    expect(parseDate(source)).toBeCloseTo(expected);
  });

  it('returns undefined for an unknown format', () => {
    expect(parseDate('Dawn')).toBeUndefined();
  });
});

describe('parseDateRange', () => {
  it.each([
    ['500 to 300 BCE', -500, -300],
    ['27 BCE to 476 CE', -27, 476],
    ['1914–1918', 1914, 1918],
  ])('reads both ends of %s', (source, start, end) => {
    expect(parseDateRange(source)).toEqual({ start, end });
  });
});
