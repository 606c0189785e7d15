import { convertServerRun, createLessonProgram, meetsExpectation } from '@tawny/domain/studio';
import { describe, expect, it } from 'vitest';

import { readBuiltPack } from '../../../dev/testing/builtContent';
import { setUpCodeRunner } from '../testing/sandboxFixtures';

const { tracks, database } = readBuiltPack('studio');
const { lessons, examples } = tracks.find(({ language }) => language === 'java');
const runner = setUpCodeRunner();

async function runLesson(lesson, source) {
  return convertServerRun(
    await runner.runProgram(createLessonProgram({ language: 'java', source }, lesson, database)),
  );
}

describe.concurrent('the Java track', () => {
  it.each(lessons)('passes the solution of $id', async (lesson) => {
    expect(await runLesson(lesson, lesson.solution)).toSatisfy((run) =>
      meetsExpectation(lesson.expectation, run),
    );
  });

  it.each(lessons)('does not pass the starter of $id', async (lesson) => {
    expect(meetsExpectation(lesson.expectation, await runLesson(lesson, lesson.starter))).toBe(
      false,
    );
  });

  it.each(examples)('runs the example $title', async ({ source, stdin }) => {
    expect(await runner.runProgram({ language: 'java', source, stdin })).toMatchObject({
      stderr: '',
      timedOut: false,
    });
  });
});
