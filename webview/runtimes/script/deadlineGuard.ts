import type { ExceededLimit, FindExceededLimit } from '../runLimits';

/** The global function that instrumented code calls in every loop and function. */
export const GUARD_NAME = '__checkLimits';

/** Reading the clock on every call makes a tight loop about 60 times slower. */
const MAX_CALLS_PER_CHECK = 64;

/** Thrown through the learner's code to unwind it. It is not shown as an error. */
export class RunInterruption extends Error {}

let callsPerCheck = 1;
let uncheckedCallCount = 0;
let lastCheckMs = 0;

/** Skips calls only while they arrive within one millisecond, so a slow loop has every check. */
function isCheckDue(): boolean {
  uncheckedCallCount += 1;
  if (uncheckedCallCount < callsPerCheck) return false;
  const nowMs = Date.now();
  callsPerCheck = nowMs === lastCheckMs ? Math.min(2 * callsPerCheck, MAX_CALLS_PER_CHECK) : 1;
  uncheckedCallCount = 0;
  lastCheckMs = nowMs;
  return true;
}

/** Makes the next call of the guard check the limits. */
export function resetGuard(): void {
  callsPerCheck = 1;
}

/** Once a limit is exceeded every call throws, so a `catch` in a loop cannot resume the program. */
export function installGuard(
  findExceededLimit: FindExceededLimit,
  onExceeded: (limit: ExceededLimit) => void,
): void {
  let exceededLimit: ExceededLimit | undefined;

  function checkLimits(): void {
    if (!exceededLimit) {
      if (!isCheckDue()) return;
      exceededLimit = findExceededLimit();
      if (!exceededLimit) return;
      onExceeded(exceededLimit);
    }
    throw new RunInterruption(`run exceeded the limit "${exceededLimit}"`);
  }

  Object.defineProperty(self, GUARD_NAME, { value: checkLimits });
}
