import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from '../context/ServicesContext';

/** The time for rendering. It updates on the local hour, so also at midnight, and in the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useForegroundEffect(() => setNow(clock.getNow()));
  useEffect(() => {
    const delayMs = addHours(startOfHour(now), 1).getTime() - now.getTime();
    const timer = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);

  return now;
}
