import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getCorrectInput, gradeAnswer } from '@tawny/domain/grading';
import { expect, it } from 'vitest';

import { listTasks } from './listTasks';
import { CONTENT_DIRECTORY } from '../cli/buildOptions';

function readBuiltPack(packId) {
  return JSON.parse(readFileSync(join(CONTENT_DIRECTORY, `dist/${packId}.pack`), 'utf8'));
}

const lessons = readBuiltPack('catalogue').courses.flatMap(
  ({ id }) => readBuiltPack(`course-${id}`).lessons,
);

it.each(lessons)('grades the answer key of $id as correct', (lesson) => {
  const statuses = ['en-GB', 'de-DE'].flatMap((locale) =>
    listTasks([lesson]).map(
      (task) => gradeAnswer(task, getCorrectInput(task, locale), locale).status,
    ),
  );

  expect(new Set(statuses)).toEqual(new Set(['correct']));
});
