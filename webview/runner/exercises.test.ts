import { createLessonProgram, listLevels, meetsExpectation } from '@tawny/domain/studio';
import { describe, expect, it } from 'vitest';

import { readBuiltPack } from '../../dev/testing/builtContent';
import { setUpBrowser, setUpSharedRunner } from '../testing/setUpRunner';

const { tracks, database } = readBuiltPack('studio');
const levels = listLevels(readBuiltPack('adventure'));
const runProgram = setUpSharedRunner(await setUpBrowser());

it('has 10 lessons in each of 6 languages', () => {
  expect(tracks.map(({ lessons }) => lessons.length)).toEqual([10, 10, 10, 10, 10, 10]);
});

describe.each(tracks.filter(({ language }) => language !== 'java'))(
  'the $language track',
  ({ language, lessons, examples }) => {
    const runLesson = (lesson, source) =>
      runProgram(createLessonProgram({ language, source }, lesson, database));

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
      const program = { language, source, stdin: language === 'sql' ? database.script : stdin };

      expect(await runProgram(program)).toMatchObject({ status: 'success' });
    });
  },
);

describe('the code adventure', () => {
  const runLevel = ({ grid, start, goal }, source) =>
    runProgram({ language: 'python', source, levelMap: { grid, start, goal } });

  it('has 30 levels', () => {
    expect(levels).toHaveLength(30);
  });

  it.each(levels)('reaches the goal with the solution of $id', async (level) => {
    expect(await runLevel(level, level.solution)).toMatchObject({
      status: 'success',
      trace: { ending: 'goal' },
    });
  });

  it.each(levels)('runs the starter of $id without reaching the goal', async (level) => {
    const { status, trace } = await runLevel(level, level.starter);

    expect(status).toBe('success');
    expect(trace.ending).not.toBe('goal');
  });

  it('records the line of a command inside a function', async () => {
    const { trace } = await runLevel(levels[0], 'def walk():\n    move()\nwalk()\nturn_left()');

    expect(trace.steps.map(({ line }) => line)).toEqual([2, 4]);
  });
});
