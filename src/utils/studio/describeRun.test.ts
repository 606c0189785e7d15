import { describeRun, describeUnsolvedRun } from './describeRun';

const NAME_ERROR = "NameError: name 'totl' is not defined";

function buildFailedRun(stderr, precedingBlocks = []) {
  return { status: 'error', output: [...precedingBlocks, { kind: 'stderr', text: stderr }] };
}

describe('describeRun', () => {
  it('repeats the message at the end of a traceback', () => {
    const run = buildFailedRun(
      `Traceback (most recent call last):\n  print(totl)\n${NAME_ERROR}\n`,
    );

    expect(describeRun(run).errorMessage).toBe(NAME_ERROR);
  });

  it('repeats a message that follows other output', () => {
    const run = buildFailedRun('no such table: owl', [{ kind: 'stdout', text: 'Rows changed: 1' }]);

    expect(describeRun(run).errorMessage).toBe('no such table: owl');
  });

  it('does not repeat a message that starts the output', () => {
    expect(describeRun(buildFailedRun(NAME_ERROR)).errorMessage).toBeUndefined();
  });

  it.each([
    [NAME_ERROR, 'spelling'],
    ['ReferenceError: totl is not defined', 'spelling'],
    ['ReferenceError: document is not defined', 'HTML'],
    ["ReferenceError: Can't find variable: document", 'HTML'],
    ['ReferenceError: useState is not defined', 'import'],
    ['Main.java:3: error: cannot find symbol\n  totl++;\n1 error', 'spelling'],
    ['Exception in thread "main" java.lang.OutOfMemoryError: Java heap space', 'out of memory'],
    ['MemoryError', 'out of memory'],
    ['RangeError: Invalid string length', 'out of memory'],
    ['RangeError: Array buffer allocation failed', 'out of memory'],
    ['RangeError: Invalid array length', 'too large'],
    ['no such column: Mars', 'single quotes'],
  ])('gives advice for %j', (stderr, expectedText) => {
    expect(describeRun(buildFailedRun(stderr)).detail).toContain(expectedText);
  });

  it('gives no advice for an unknown error', () => {
    expect(describeRun(buildFailedRun('Error: my own')).detail).toBeUndefined();
  });
});

describe('describeUnsolvedRun', () => {
  it('mentions brackets when the program called no command', () => {
    const run = { status: 'success', output: [], trace: { steps: [] } };

    expect(describeUnsolvedRun(run).detail).toContain('brackets');
  });
});
