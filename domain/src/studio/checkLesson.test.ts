import { describe, expect, it } from 'vitest';

import { listMismatches, meetsExpectation } from './checkLesson';

const TEXT_EXPECTATION = { kind: 'stdout', text: 'Good evening\n42\n' };
const TABLE_EXPECTATION = { kind: 'table', columns: ['kind', 'total'], rows: [['gas', '2']] };

const buildRun = (...output) => ({ status: 'success', output });
const buildText = (text) => ({ kind: 'stdout', text });

describe('meetsExpectation', () => {
  it.each([
    ['Good evening\n42', true],
    ['Good evening \r\n42\n\n', true],
    ['good evening\n42', false],
    [' Good evening\n42', false],
    ['Good evening\n42\n42', false],
  ])('for the output %j is %s', (text, expected) => {
    expect(meetsExpectation(TEXT_EXPECTATION, buildRun(buildText(text)))).toBe(expected);
  });

  it('is false when the program fails after the expected output', () => {
    const run = { ...buildRun(buildText(TEXT_EXPECTATION.text)), status: 'error' };

    expect(meetsExpectation(TEXT_EXPECTATION, run)).toBe(false);
  });

  it.each([
    ['other column names', [{ ...TABLE_EXPECTATION, columns: ['kind', 'count(1)'] }], true],
    ['the same rows as text from the server', [buildText('kind | total\ngas | 2\n')], true],
    ['a different last table', [TABLE_EXPECTATION, { ...TABLE_EXPECTATION, rows: [] }], false],
    ['no table', [], false],
  ])('judges a query result with %s', (_description, output, expected) => {
    expect(meetsExpectation(TABLE_EXPECTATION, buildRun(...output))).toBe(expected);
  });
});

describe('listMismatches', () => {
  it('lists only the DOM checks that failed', () => {
    const checks = [
      { label: 'At first', expected: '0' },
      { label: 'After a tap', expected: '1' },
    ];

    const mismatches = listMismatches(
      { kind: 'dom', checks },
      { ...buildRun(), domValues: ['0', '0'] },
    );

    expect(mismatches).toEqual([
      { label: 'After a tap', expected: buildText('1'), actual: buildText('0') },
    ]);
  });
});
