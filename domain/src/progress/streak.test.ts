import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildProgress, buildStreakDates, PROPERTY_OPTIONS } from '../testing';
import { EMPTY_PROGRESS } from './progressSchema';
import { recordActivity } from './recordActivity';
import { getStreak } from './streak';

const NOW = new Date(2026, 0, 10, 12);

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('getStreak', () => {
  it.each([
    ['no activity', [], 0, undefined],
    ['activity until yesterday', ['2026-01-08', '2026-01-09'], 2, '2026-01-09'],
    ['a lapsed streak', ['2026-01-08', '2026-01-07'], 0, '2026-01-08'],
    ['a date after tomorrow', ['2026-01-02', '2026-01-12'], 0, '2026-01-02'],
  ])('derives the streak for %s', (_, activeDates, streakDays, lastActiveDate) => {
    const streak = getStreak(buildProgress({ activeDates }), NOW);

    expect(streak).toEqual({ streakDays, lastActiveDate, isActiveToday: false });
  });
});

describe('recordActivity', () => {
  it.each([
    ['Europe/Berlin', 3, '2026-03-29', '2026-03-30T00:10+02:00', 4, '2026-03-30'],
    ['America/New_York', 3, '2026-01-10', '2026-01-11T22:30-05:00', 4, '2026-01-11'],
    ['Pacific/Honolulu', 5, '2026-06-10', '2026-06-09T23:00-10:00', 5, '2026-06-10'],
  ])(
    'in %s, turns a streak of %d on %s with activity at %s into %d',
    (timeZone, previousDays, previousDate, time, streakDays, lastActiveDate) => {
      vi.stubEnv('TZ', timeZone);
      const progress = buildProgress({ activeDates: buildStreakDates(previousDays, previousDate) });
      const now = new Date(time);

      const streak = getStreak(recordActivity(progress, now), now);

      expect(streak).toEqual({ streakDays, lastActiveDate, isActiveToday: true });
    },
  );

  it('writes nothing for a second activity on one day', () => {
    const progress = recordActivity(EMPTY_PROGRESS, NOW);

    expect(recordActivity(progress, new Date(2026, 0, 10, 23, 59))).toBe(progress);
  });

  it.each(['Europe/Berlin', 'America/Nuuk', 'America/Santiago', 'Australia/Lord_Howe'])(
    'counts consecutive days at any hour across a clock change in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      fc.assert(
        fc.property(fc.array(fc.nat(22), { minLength: 12, maxLength: 12 }), (hours) => {
          const times = hours.map((hour, index) => new Date(2026, 2, 27 + index, hour, 30));
          const progress = times.reduce(recordActivity, EMPTY_PROGRESS);
          expect(getStreak(progress, new Date(2026, 3, 7, 23, 30)).streakDays).toBe(12);
        }),
        { ...PROPERTY_OPTIONS, numRuns: 30 },
      );
    },
  );
});
