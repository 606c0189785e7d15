import { describe, expect, it } from 'vitest';

import { gridSchema } from './adventureSource';
import { databaseSourceSchema } from './databaseSource';
import { createTrackSchema } from './trackSource';
import { compileText } from '../sources/compileText';

const TRACK_SOURCE = `name: Python
description: Short programs.
icon: snake
tint: green
examples: [{ title: Hello, source: pass }]
lessons:
  python-print: { title: Print, explanation: Text., task: Print., hint: Look., starter: a, solution: b, output: 1 }`;

function parseYaml(text, schema) {
  return compileText({ file: 'test.yaml', text }, (root) => root.parseValue(schema));
}

describe('a level grid', () => {
  it('turns its markers into a start and a goal on the path', () => {
    expect(gridSchema.parse('#v\nN.\n')).toEqual({
      grid: ['#.', '..'],
      start: { x: 1, y: 0, heading: 2 },
      goal: { x: 0, y: 1 },
    });
  });

  it.each([
    ['>..', 'one nest'],
    ['><N', 'one start'],
    ['>.N\n##', 'equal length'],
    ['>xN', 'only the characters'],
    ['>..........N', 'at most 11 columns'],
  ])('refuses %j', (grid, expectedCause) => {
    expect(gridSchema.safeParse(grid).error.issues[0].message).toContain(expectedCause);
  });
});

describe('a track', () => {
  it.each([
    ['an id without the language', 'python-print', 'print', 'expected an id such as python-'],
    ['the expectation of another language', 'output: 1', 'output: 1, checks: []', 'unknown key'],
  ])('reports %s at its line', async (_description, original, replacement, expectedCause) => {
    const { diagnostics } = await parseYaml(
      TRACK_SOURCE.replace(original, replacement),
      createTrackSchema('python'),
    );

    expect(diagnostics).toMatchObject([
      { line: 7, message: expect.stringContaining(expectedCause) },
    ]);
  });
});

describe('the sample database', () => {
  it('escapes quotes and keeps NULL in its script', async () => {
    const source = "owls: { columns: { name: TEXT, age: INTEGER }, rows: [[Pel's, NULL]] }";

    const { result } = await parseYaml(source, databaseSourceSchema);

    expect(result.script).toContain("VALUES ('Pel''s',NULL)");
  });

  it('refuses a row with too few values', async () => {
    const source = 'owls: { columns: { name: TEXT, age: INTEGER }, rows: [[Luna]] }';

    const { diagnostics } = await parseYaml(source, databaseSourceSchema);

    expect(diagnostics[0].message).toContain('one value for each column');
  });
});
