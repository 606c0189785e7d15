import { describe, expect, it } from 'vitest';

import { getPreviousLocalDate } from './localDate';

describe('getPreviousLocalDate', () => {
  it.each([
    ['2026-01-31', '2026-01-30'],
    ['2026-01-10', '2026-01-09'],
    ['2026-01-02', '2026-01-01'],
    ['2026-01-01', '2025-12-31'],
    ['2026-03-01', '2026-02-28'],
    ['2028-03-01', '2028-02-29'],
  ])('maps %s to %s', (localDate, expectedDate) => {
    expect(getPreviousLocalDate(localDate)).toBe(expectedDate);
  });
});
