import type { ExceededLimit, FindExceededLimit } from '../runLimits';

/** The global function that instrumented code calls in every loop and function. */
export const GUARD_NAME = '__checkLimits';

/** Reading the clock on every call makes a tight loop about 60 times slower. */
const CALLS_PER_LIMIT_CHECK = 32;

/** Thrown through the learner's code to unwind it. It is not shown as an error. */
export class RunInterruption extends Error {}

/** Once a limit is exceeded every call throws, so a `catch` in a loop cannot resume the program. */
export function installGuard(
  findExceededLimit: FindExceededLimit,
  onExceeded: (limit: ExceededLimit) => void,
): void {
  let exceededLimit: ExceededLimit | undefined;
  let remainingCallCount = 0;

  function checkLimits(): void {
    if (!exceededLimit) {
      remainingCallCount -= 1;
      if (remainingCallCount > 0) return;
      remainingCallCount = CALLS_PER_LIMIT_CHECK;
      exceededLimit = findExceededLimit();
      if (!exceededLimit) return;
      onExceeded(exceededLimit);
    }
    throw new RunInterruption(`run exceeded the limit "${exceededLimit}"`);
  }

  Object.defineProperty(self, GUARD_NAME, { value: checkLimits });
}
