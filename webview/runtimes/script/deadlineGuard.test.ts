import { afterEach, describe, expect, it, vi } from 'vitest';

import { GUARD_NAME, installGuard, resetGuard } from './deadlineGuard';

function createGuard() {
  vi.useFakeTimers();
  vi.stubGlobal('self', {});
  const findExceededLimit = vi.fn();
  installGuard(findExceededLimit, vi.fn());
  resetGuard();

  return function countChecks({ iterationCount, iterationMs }) {
    findExceededLimit.mockClear();
    for (let index = 0; index < iterationCount; index += 1) {
      vi.advanceTimersByTime(iterationMs);
      self[GUARD_NAME]();
    }
    return findExceededLimit.mock.calls.length;
  };
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe('the deadline guard', () => {
  it('checks the limits in every iteration of a slow loop', () => {
    const countChecks = createGuard();

    expect(countChecks({ iterationCount: 10, iterationMs: 500 })).toBe(10);
  });

  it('skips most checks in a tight loop', () => {
    const countChecks = createGuard();

    expect(countChecks({ iterationCount: 1000, iterationMs: 0 })).toBeLessThan(30);
  });

  it('checks the first call after a reset', () => {
    const countChecks = createGuard();
    countChecks({ iterationCount: 1000, iterationMs: 0 });

    resetGuard();

    expect(countChecks({ iterationCount: 1, iterationMs: 0 })).toBe(1);
  });
});
