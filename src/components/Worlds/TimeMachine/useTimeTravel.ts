import type { TimeEra } from '@tawny/domain/timeMachine';
import { getYear } from 'date-fns/getYear';
import { useMemo } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { useNow } from '../../../hooks/useNow';
import { createTimeScale } from '../../../utils/timeMachine/timeScale';
import type { TimeScale } from '../../../utils/timeMachine/timeScale';

const INITIAL_YEAR = 1969;
const TRAVEL_TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };

export interface TimeTravel {
  scale: TimeScale;
  /** The scrubber's position on `scale`. */
  offset: SharedValue<number>;
  readYear: () => number;
  travelToYear: (year: number) => void;
}

export function useTimeTravel(eras: TimeEra[]): TimeTravel {
  const currentYear = getYear(useNow());
  const scale = useMemo(() => createTimeScale(eras, currentYear), [eras, currentYear]);
  const offset = useSharedValue(scale.getOffset(INITIAL_YEAR));
  return {
    scale,
    offset,
    readYear: () => scale.getYear(offset.get()),
    travelToYear: (year) => offset.set(withTiming(scale.getOffset(year), TRAVEL_TIMING)),
  };
}
