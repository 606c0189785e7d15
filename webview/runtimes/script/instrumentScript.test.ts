import { runInNewContext } from 'node:vm';

import { describe, expect, it, vi } from 'vitest';

import { GUARD_NAME } from './deadlineGuard';
import { instrumentScript } from './instrumentScript';

describe.each([
  [
    'nested loops without braces',
    'let n = 0; for (const a of [1, 2]) for (const b in [1]) n++\nn',
    4,
  ],
  ['a labelled continue', 'let n = 0; outer: while (n < 2) { n++; for (;;) continue outer; } n', 4],
  ['a loop before else', 'let n = 0; if (true) do n++; while (n < 2); else n = 9; n', 2],
  ['curried arrows that return an object', '(a => b => ({ sum: a + b }))(1)(2).sum', 2],
  ['a strict function', '(function () { "use strict"\n return this === undefined })()', 1],
  ['a derived constructor', 'new (class extends Array { constructor() { super(3) } })().length', 1],
])('instrumentScript on %s', (_description, source, expectedCallCount) => {
  it('keeps the result', () => {
    expect(runInNewContext(instrumentScript(source), { [GUARD_NAME]: vi.fn() })).toBe(
      runInNewContext(source),
    );
  });

  it('calls the guard once per iteration or call', () => {
    const guard = vi.fn();

    runInNewContext(instrumentScript(source), { [GUARD_NAME]: guard });

    expect(guard).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('adds nothing on a second pass', () => {
    const instrumentedSource = instrumentScript(source);

    expect(instrumentScript(instrumentedSource)).toBe(instrumentedSource);
  });
});
