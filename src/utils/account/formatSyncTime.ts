import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const RECENT_DAY_NAMES = ['today', 'yesterday'];

/** For example "today at 19:05" or "on 3 March at 7:05 PM". `locale` chooses the clock format. */
export function formatSyncTime(syncedAt: Date, now: Date, locale: string): string {
  const day =
    RECENT_DAY_NAMES[differenceInCalendarDays(now, syncedAt)] ??
    `on ${syncedAt.toLocaleDateString('en-GB', { day: 'numeric', month: 'long' })}`;
  return `${day} at ${syncedAt.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })}`;
}
