import { dequal } from 'dequal/lite';

import { getOutputText, type Program, type Run } from './run';
import type { OutputBlock } from './runSchemas';
import type { Expectation, SampleDatabase, StudioLesson, Table } from './studioPack';

export interface Mismatch {
  label?: string;
  expected: OutputBlock;
  actual: OutputBlock;
}

/** Adds to `code` the input and the checks that `lesson` runs it with. */
export function createLessonProgram(
  code: Pick<Program, 'language' | 'source'>,
  { stdin, expectation }: StudioLesson,
  database: SampleDatabase,
): Program {
  return {
    ...code,
    stdin: code.language === 'sql' ? database.script : stdin,
    domChecks: expectation.kind === 'dom' ? expectation.checks : undefined,
  };
}

/** Removes the differences that a learner cannot see: line ends and trailing white space. */
function normalizeOutput(text: string): string {
  const lines = text.normalize('NFC').split('\n');
  return lines
    .map((line) => line.trimEnd())
    .join('\n')
    .trimEnd();
}

function compareText(expectedText: string, actualText: string, label?: string): Mismatch[] {
  const expected = { kind: 'stdout', text: normalizeOutput(expectedText) } as const;
  const actual = { kind: 'stdout', text: normalizeOutput(actualText) } as const;
  return expected.text === actual.text ? [] : [{ label, expected, actual }];
}

/** Column names are not compared, because equivalent expressions get different ones. */
function compareLastTable(expected: Table, run: Run): Mismatch[] {
  const actual = run.output.filter((block) => block.kind === 'table').at(-1);
  if (!actual) {
    // The server prints a table as text, below a line of column names.
    const lines = expected.rows.map((row) => row.map((value) => value ?? 'NULL').join(' | '));
    return compareText(lines.join('\n'), getOutputText(run, 'stdout').replace(/^.*\n/, ''));
  }
  return dequal(expected.rows, actual.rows)
    ? []
    : [{ expected: { ...expected, kind: 'table' }, actual }];
}

export function listMismatches(expectation: Expectation, run: Run): Mismatch[] {
  switch (expectation.kind) {
    case 'stdout':
      return compareText(expectation.text, getOutputText(run, 'stdout'));
    case 'table':
      return compareLastTable(expectation, run);
    case 'dom':
      return expectation.checks.flatMap(({ expected, label }, index) =>
        compareText(expected, run.domValues?.[index] ?? '', label),
      );
  }
}

export function meetsExpectation(expectation: Expectation, run: Run): boolean {
  return run.status === 'success' && listMismatches(expectation, run).length === 0;
}
