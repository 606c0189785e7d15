import { describe, expect, it } from 'vitest';

import { getWorldOfTheDay } from './worldOfTheDay';
import { buildWorld } from '../testing';

const WORLDS = Array.from({ length: 24 }, (_, index) => buildWorld({ id: `world-${index}` }));

describe('getWorldOfTheDay', () => {
  it('keeps one world for a whole local day', () => {
    expect(getWorldOfTheDay(WORLDS, new Date(2027, 2, 10, 23, 59))).toBe(
      getWorldOfTheDay(WORLDS, new Date(2027, 2, 10, 0, 0)),
    );
  });

  it('shows each of 24 worlds once in 24 days', () => {
    const worlds = WORLDS.map((_, dayOffset) =>
      getWorldOfTheDay(WORLDS, new Date(2027, 2, 20 + dayOffset)),
    );

    expect(new Set(worlds)).toEqual(new Set(WORLDS));
  });

  it('returns undefined without worlds', () => {
    expect(getWorldOfTheDay([], new Date(2027, 2, 10))).toBeUndefined();
  });
});
