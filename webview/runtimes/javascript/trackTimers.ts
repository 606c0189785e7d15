const POLL_INTERVAL_MS = 4;

type TimerCallback = (...values: unknown[]) => void;
type StartTimer = (callback: TimerCallback, delayMs?: number, ...values: unknown[]) => number;

/**
 * Replaces the global timer functions, and returns a function that waits until no timer is pending.
 * As in Node.js, a program has not ended before then.
 */
export function trackTimers(onError: (error: unknown) => void): () => Promise<void> {
  const { setTimeout, setInterval, clearTimeout }: Window = self;
  const pendingIds = new Set<number>();

  function wrapTimer(startNativeTimer: StartTimer, isRepeating: boolean): StartTimer {
    return (callback, delayMs, ...values) => {
      if (typeof callback !== 'function') {
        throw new TypeError('A timer needs a function, as in setTimeout(() => greet(), 1000).');
      }
      const timerId = startNativeTimer(() => {
        if (!isRepeating) pendingIds.delete(timerId);
        try {
          callback(...values);
        } catch (error) {
          onError(error);
        }
      }, delayMs);
      pendingIds.add(timerId);
      return timerId;
    };
  }

  function clearTimer(timerId: number): void {
    pendingIds.delete(timerId);
    clearTimeout(timerId);
  }

  Object.assign(self, {
    setTimeout: wrapTimer(setTimeout, false),
    setInterval: wrapTimer(setInterval, true),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  });

  return async () => {
    do {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    } while (pendingIds.size > 0);
  };
}
