import { getCorrectInput, gradeAnswer } from '@tawny/domain/grading';
import { expect, it } from 'vitest';

import { listTasks } from './listTasks';
import { createBuildOptions } from '../cli/buildOptions';
import { compileContent } from '../packs/compileContent';
import { formatDiagnostics } from '../sources/diagnostics';

const { packs, diagnostics } = await compileContent(createBuildOptions([]));
const lessons = packs
  .filter(({ id }) => id.startsWith('course-'))
  .flatMap(({ bytes }) => JSON.parse(bytes.toString()).lessons);

it('compiles content/ without problems', () => {
  expect(formatDiagnostics(diagnostics)).toEqual([]);
});

it.each(lessons)('grades the answer key of $id as correct', (lesson) => {
  const statuses = ['en-GB', 'de-DE'].flatMap((locale) =>
    listTasks([lesson]).map(
      (task) => gradeAnswer(task, getCorrectInput(task, locale), locale).status,
    ),
  );

  expect(new Set(statuses)).toEqual(new Set(['correct']));
});
