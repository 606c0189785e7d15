import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { createBuildOptions } from './buildOptions';
import { runCommand, UsageError } from './runCommand';
import { loadQuizSections } from '../hub/loadQuizSections';
import { listTasks } from '../lessons/listTasks';
import { loadCourses } from '../lessons/loadCourses';
import { createBuildContext, listSelectedDiagnostics } from '../sources/buildContext';
import type { Diagnostic } from '../sources/diagnostics';
import { readText } from '../sources/files';
import { parseSource } from '../sources/SourceNode';
import { formatWorksheet } from '../worksheet/formatWorksheet';
import {
  gradeWorksheet,
  type WorksheetAnswers,
  worksheetAnswersSchema,
} from '../worksheet/gradeWorksheet';

function readAnswers(path: string): WorksheetAnswers {
  if (!existsSync(path)) {
    throw new UsageError(`--answers expected an existing file, received "${path}"`);
  }
  const diagnostics: Diagnostic[] = [];
  const answers = parseSource(path, readText(path), diagnostics).parseValue(worksheetAnswersSchema);
  if (!answers || diagnostics.length > 0) {
    throw new UsageError(
      diagnostics.map(({ line, message }) => `${path}:${line}: ${message}`).join('\n'),
    );
  }
  return answers;
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answers: { type: 'string' } },
  });
  if (positionals.length === 0) {
    throw new UsageError(
      'usage: npm run content:worksheet -- <course or posts file> [--answers <file.yaml>]',
    );
  }
  const context = createBuildContext(createBuildOptions(positionals));
  const lessons = [
    ...(await loadCourses(context)).flatMap((course) => course.lessons),
    ...(await loadQuizSections(context)),
  ];
  if (values.answers === undefined) {
    console.log(formatWorksheet(lessons));
  } else {
    const disagreements = gradeWorksheet(lessons, readAnswers(values.answers));
    const taskCount = listTasks(lessons).length;
    console.log(`${taskCount - disagreements.length} of ${taskCount} answers agree with the key.`);
    context.diagnostics.push(...disagreements);
  }
  return listSelectedDiagnostics(context);
});
