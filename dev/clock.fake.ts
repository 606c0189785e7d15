import type { Clock } from '../src/services/AppServices';

interface FakeClock extends Clock {
  setNow(now: Date): void;
}

export function createFakeClock(initialNow: Date): FakeClock {
  let currentNow = initialNow;
  return {
    getNow: () => currentNow,
    setNow: (now) => {
      currentNow = now;
    },
  };
}
