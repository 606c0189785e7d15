import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { PackSource } from '@tawny/domain/hub';
import { formatLocalDate } from '@tawny/domain/progress';

import { usePackSource } from '../content/usePackSource';
import { useNow } from '../useNow';

/** Runs `readData` again when the local date or the content changes. `name` identifies `readData`. */
export function useScheduleQuery<Data>(
  name: string,
  readData: (source: PackSource, today: string) => Promise<Data>,
): UseQueryResult<Data> {
  const source = usePackSource();
  const today = formatLocalDate(useNow());
  return useQuery({
    queryKey: ['schedule', name, source.manifest.contentVersion, today],
    queryFn: () => readData(source, today),
    placeholderData: keepPreviousData,
  });
}
