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

/** The last date of the current streak. Undefined once it has lapsed. */
function findStreakEndDate(progress: Progress, now: Date): string | undefined {
  const today = formatLocalDate(now);
  return [addLocalDays(today, 1), today, addLocalDays(today, -1)].find(
    (date) => date in progress.activeDate,
  );
}

/** Reads only the dates of the current streak. */
export function getStreakDays(progress: Progress, now: Date): number {
  const endDate = findStreakEndDate(progress, now);
  return endDate ? countDaysEndingOn(progress, endDate) : 0;
}

export function isActiveOnDate(progress: Progress, date: Date): boolean {
  return formatLocalDate(date) in progress.activeDate;
}

/** Scans the whole history when the streak has lapsed. */
export function getStreak(progress: Progress, now: Date): Streak {
  return {
    streakDays: getStreakDays(progress, now),
    lastActiveDate:
      findStreakEndDate(progress, now) ?? listActiveDates(progress, now).sort().at(-1),
    isActiveToday: isActiveOnDate(progress, now),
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
