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
