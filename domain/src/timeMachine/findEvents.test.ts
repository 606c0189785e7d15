import { describe, expect, it } from 'vitest';

import { findEvents } from './findEvents';

const EVENTS = [-44, 9, 79, 79, 105].map((year) => ({ year }));
const findYears = (year) => findEvents(EVENTS, year).map((event) => event.year);

describe('findEvents', () => {
  it('returns only the events of a year that has some', () => {
    expect(findYears(79)).toEqual([79, 79]);
  });

  it('returns the events of both adjacent years, nearest first, for a year without any', () => {
    expect(findYears(70)).toEqual([79, 79, 9]);
  });

  it('returns the last events for a year after them', () => {
    expect(findYears(2027)).toEqual([105]);
  });
});
