import { formatYear, MIN_YEAR, type TimeEvent } from '@tawny/domain/timeMachine';

import { CONTINENTS, LAST_EVENT_YEAR } from './eventSource';

const MIN_EVENT_COUNT = 1200;

/** Each period of `yearCount` years from `firstYear` to `lastYear` needs `minCount` events. */
const PERIOD_RULES = [
  { firstYear: MIN_YEAR, lastYear: -1, yearCount: 100, minCount: 3 },
  { firstYear: 1, lastYear: 1000, yearCount: 100, minCount: 3 },
  { firstYear: 1000, lastYear: 1799, yearCount: 10, minCount: 1 },
  { firstYear: 1800, lastYear: LAST_EVENT_YEAR, yearCount: 1, minCount: 1 },
];

/** Returns a message for each period, continent and subject that has too few events. */
export function lintCoverage(events: TimeEvent[], subjectIds: string[]): string[] {
  const messages: string[] = [];
  function requireCount(
    minCount: number,
    scope: string,
    isMatch: (event: TimeEvent) => boolean,
  ): void {
    const count = events.filter(isMatch).length;
    if (count < minCount) {
      messages.push(`expected ${minCount} or more events in ${scope}, received ${count}`);
    }
  }

  requireCount(MIN_EVENT_COUNT, 'total', () => true);
  for (const { firstYear, lastYear, yearCount, minCount } of PERIOD_RULES) {
    for (let start = firstYear; start <= lastYear; start += yearCount) {
      const end = start + yearCount - 1;
      const scope =
        start === end ? formatYear(start) : `${formatYear(start)} to ${formatYear(end)}`;
      requireCount(minCount, scope, ({ year }) => year >= start && year <= end);
    }
  }
  CONTINENTS.forEach((continent) =>
    requireCount(1, continent, ({ region }) => region === continent),
  );
  subjectIds.forEach((id) => requireCount(1, id, ({ subjectId }) => subjectId === id));
  return messages;
}
