import { addLocalDays, type BadgeId, type Progress, TOTALS_KEY } from '../progress';

interface ProgressOptions {
  /** Lessons passed with a full score. Later entries have a later `updatedAt`. */
  doneLessonIds?: string[];
  /** Lessons that placement marked as done. */
  skippedLessonIds?: string[];
  /** Local dates, as yyyy-MM-dd. */
  activeDates?: string[];
  badges?: BadgeId[];
  xp?: number;
  feathers?: number;
}

export function buildProgress({
  doneLessonIds = [],
  skippedLessonIds = [],
  activeDates = [],
  badges = [],
  xp = 0,
  feathers = 0,
}: ProgressOptions = {}): Progress {
  return {
    lesson: Object.fromEntries(
      [...skippedLessonIds, ...doneLessonIds].map((lessonId, index) => [
        lessonId,
        {
          state: 'done',
          bestScore: doneLessonIds.includes(lessonId) ? 1 : 0,
          updatedAt: index + 1,
        },
      ]),
    ),
    exercise: {},
    activeDate: Object.fromEntries(activeDates.map((date) => [date, { updatedAt: 1 }])),
    badge: Object.fromEntries(badges.map((badgeId) => [badgeId, { updatedAt: 1 }])),
    stats: xp > 0 || feathers > 0 ? { [TOTALS_KEY]: { xp, feathers, updatedAt: 1 } } : {},
  };
}

/** The `streakDays` consecutive local dates that end on `lastActiveDate`. */
export function buildStreakDates(streakDays: number, lastActiveDate: string): string[] {
  return Array.from({ length: streakDays }, (_, index) => addLocalDays(lastActiveDate, -index));
}
