import type { TimeEvent } from './timeMachinePacks';
import { countYearsBetween } from './years';

/** Returns the closest earlier and later years that have an event. `events` ascend by year. */
export function findAdjacentYears(
  events: readonly TimeEvent[],
  year: number,
): { earlierYear?: number; laterYear?: number } {
  return {
    earlierYear: events.findLast((event) => event.year < year)?.year,
    laterYear: events.find((event) => event.year > year)?.year,
  };
}

/** Returns the events of `year` or, if it has none, those of the adjacent years, nearest first. */
export function findEvents(events: readonly TimeEvent[], year: number): TimeEvent[] {
  const exactEvents = events.filter((event) => event.year === year);
  if (exactEvents.length > 0) {
    return exactEvents;
  }
  const { earlierYear, laterYear } = findAdjacentYears(events, year);
  return events
    .filter((event) => event.year === earlierYear || event.year === laterYear)
    .sort(
      (left, right) => countYearsBetween(left.year, year) - countYearsBetween(right.year, year),
    );
}
