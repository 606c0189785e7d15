import { describe, expect, it } from 'vitest';

import { parseYearRange } from './parseYearRange';

describe('parseYearRange', () => {
  it.each([
    ['105 CE', 105, 106],
    ['about 2600 BCE', -2601, -2600],
    ['c. 10,000 BC', -10_001, -10_000],
    ['1960s', 1960, 1970],
    ['1914–18', 1914, 1919],
    ['1200–900 BCE', -1201, -900],
    ['late 5th century BCE', -501, -400],
    ['66 million years ago', -65_998_050, -65_997_950],
  ])('parses %s', (label, earliest, latest) => {
    expect(parseYearRange(label)).toEqual({ earliest, latest });
  });

  it('orders two days of one year', () => {
    expect(parseYearRange('28 June 1914').latest).toBeLessThan(
      parseYearRange('4 August 1914').earliest,
    );
  });

  it('returns undefined for a label that is not a date', () => {
    expect(parseYearRange('Bronze Age')).toBeUndefined();
  });
});
