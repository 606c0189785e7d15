import { describe, expect, it } from 'vitest';

import { buildCourse, buildProgress, buildStreakDates } from '../testing';
import { awardBadges, listBadges } from './badges';

const NOW = new Date(2026, 0, 10, 12);
const COURSE = buildCourse();

describe('awardBadges', () => {
  it.each([
    [6, []],
    [7, ['streak-7']],
    [99, ['streak-7', 'streak-30']],
    [100, ['streak-7', 'streak-30', 'streak-100']],
  ])('awards a past streak of %d days %j', (streakDays, expected) => {
    const activeDates = [...buildStreakDates(streakDays, '2025-06-01'), '2026-01-10'];

    const progress = awardBadges(buildProgress({ activeDates }), [COURSE], NOW);

    expect(listBadges(progress)).toEqual(expected);
  });

  it('ignores a streak in the future', () => {
    const progress = buildProgress({ activeDates: buildStreakDates(7, '2027-01-01') });

    expect(listBadges(awardBadges(progress, [COURSE], NOW))).toEqual([]);
  });

  it('awards a complete course', () => {
    const progress = buildProgress({ doneLessonIds: COURSE.lessonIds });

    expect(listBadges(awardBadges(progress, [COURSE], NOW))).toEqual(['first-course']);
  });

  it('awards nothing for placement alone', () => {
    const progress = buildProgress({ skippedLessonIds: COURSE.lessonIds });

    expect(listBadges(awardBadges(progress, [COURSE], NOW))).toEqual([]);
  });

  it('does not rewrite an earned badge', () => {
    const progress = buildProgress({ doneLessonIds: COURSE.lessonIds, badges: ['first-course'] });

    expect(awardBadges(progress, [COURSE], NOW)).toBe(progress);
  });
});
