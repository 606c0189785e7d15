import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** The calendar date of `date` in the device's time zone, as yyyy-MM-dd. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Counts from noon, which no daylight saving transition moves to another date. */
export function addLocalDays(localDate: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(`${localDate}T12:00`), dayCount));
}

/** Equals `addLocalDays(localDate, -1)`, but a walk over a long streak parses one date a month. */
export function getPreviousLocalDate(localDate: string): string {
  const dayOfMonth = Number(localDate.slice(-2));
  return dayOfMonth > 1
    ? localDate.slice(0, -2) + String(dayOfMonth - 1).padStart(2, '0')
    : addLocalDays(localDate, -1);
}
