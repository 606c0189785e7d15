import { addLocalDays, formatLocalDate, getPreviousLocalDate } from './localDate';
import type { Progress } from './progressSchema';

export interface Streak {
  /** 0 once a whole calendar day has passed without activity. */
  streakDays: number;
  lastActiveDate: string | undefined;
  isActiveToday: boolean;
}

function countDaysEndingOn(progress: Progress, lastDate: string): number {
  let dayCount = 0;
  for (let date = lastDate; date in progress.activeDate; date = getPreviousLocalDate(date)) {
    dayCount += 1;
  }
  return dayCount;
}

/** Tomorrow can be active after westward travel. Later dates come from an incorrect clock. */
function listActiveDates(progress: Progress, now: Date): string[] {
  const tomorrow = addLocalDays(formatLocalDate(now), 1);
  return Object.keys(progress.activeDate).filter((date) => date <= tomorrow);
}

/** Reads only the dates of the current streak. The history is scanned only when it has lapsed. */
export function getStreak(progress: Progress, now: Date): Streak {
  const today = formatLocalDate(now);
  const recentDate = [addLocalDays(today, 1), today, addLocalDays(today, -1)].find(
    (date) => date in progress.activeDate,
  );
  return {
    streakDays: recentDate ? countDaysEndingOn(progress, recentDate) : 0,
    lastActiveDate: recentDate ?? listActiveDates(progress, now).sort().at(-1),
    isActiveToday: today in progress.activeDate,
  };
}

export function getLongestStreakDays(progress: Progress, now: Date): number {
  let longestDayCount = 0;
  let dayCount = 0;
  for (const date of listActiveDates(progress, now).sort()) {
    dayCount = getPreviousLocalDate(date) in progress.activeDate ? dayCount + 1 : 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
  }
  return longestDayCount;
}
