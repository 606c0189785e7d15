import type { UseQueryResult } from '@tanstack/react-query';
import { readDailyMoment } from '@tawny/domain/hub';
import type { DailyMoment } from '@tawny/domain/hub';

import { useScheduleQuery } from './useScheduleQuery';

/** The data is null before the first scheduled date. */
export function useDailyMoment(): UseQueryResult<DailyMoment | null> {
  return useScheduleQuery(
    'dailyMoment',
    async (source, today) => (await readDailyMoment(source, today)) ?? null,
  );
}
