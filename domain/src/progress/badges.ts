import { getCourseProgress } from './courseProgress';
import { isLessonPassed } from './lessonScore';
import type { Progress } from './progressSchema';
import { getLongestStreakDays } from './streak';
import type { Course } from '../content';
import { putRecord } from '../records';

export const BADGE_IDS = ['first-course', 'streak-7', 'streak-30', 'streak-100'] as const;

export type BadgeId = (typeof BADGE_IDS)[number];

const STREAK_BADGE_DAY_COUNTS = [7, 30, 100] as const;

/** The earned badges that this app version knows, in the order of `BADGE_IDS`. */
export function listBadges(progress: Progress): BadgeId[] {
  return BADGE_IDS.filter((badgeId) => badgeId in progress.badge);
}

function addBadge(progress: Progress, badgeId: BadgeId, now: Date): Progress {
  if (badgeId in progress.badge) return progress;
  return { ...progress, badge: putRecord(progress.badge, badgeId, {}, now) };
}

export function awardStreakBadges(progress: Progress, streakDays: number, now: Date): Progress {
  return STREAK_BADGE_DAY_COUNTS.filter((dayCount) => streakDays >= dayCount).reduce(
    (awarded, dayCount) => addBadge(awarded, `streak-${dayCount}`, now),
    progress,
  );
}

/** A complete course counts only if the learner passed a lesson of it, beyond any placement. */
export function awardCourseBadge(progress: Progress, courses: Course[], now: Date): Progress {
  const isEarned = courses.some(
    (course) =>
      getCourseProgress(progress, course).isComplete &&
      course.lessonIds.some((lessonId) => isLessonPassed(progress, lessonId)),
  );
  return isEarned ? addBadge(progress, 'first-course', now) : progress;
}

/**
 * Evaluates the whole history, because a merge can complete a course or join two past streaks.
 * Returns `progress` itself when there is no new badge.
 */
export function awardBadges(progress: Progress, courses: Course[], now: Date): Progress {
  const streakDays = getLongestStreakDays(progress, now);
  return awardCourseBadge(awardStreakBadges(progress, streakDays, now), courses, now);
}
