import { countYearsBetween } from '@tawny/domain/timeMachine';

export function describeAge(year: number, currentYear: number): string {
  const yearCount = countYearsBetween(year, currentYear);
  return ['This year', 'Last year'][yearCount] ?? `${yearCount} years ago`;
}
