import { awardStreakBadges } from './badges';
import { formatLocalDate } from './localDate';
import type { Progress } from './progressSchema';
import { getStreakDays } from './streak';
import { putRecord } from '../records';

function addActiveDate(progress: Progress, now: Date): Progress {
  const today = formatLocalDate(now);
  if (today in progress.activeDate) return progress;
  return { ...progress, activeDate: putRecord(progress.activeDate, today, {}, now) };
}

/**
 * Counts a finished lesson, training set or quiz for the streak and its badges. Returns `progress`
 * itself when nothing changes.
 */
export function recordActivity(progress: Progress, now: Date): Progress {
  const activeProgress = addActiveDate(progress, now);
  return awardStreakBadges(activeProgress, getStreakDays(activeProgress, now), now);
}
