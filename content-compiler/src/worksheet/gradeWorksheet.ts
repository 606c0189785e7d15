import type { Task, TaskInput } from '@tawny/domain/content';
import { CONTENT_LOCALE, gradeAnswer } from '@tawny/domain/grading';
import { z } from 'zod';

import type { WorksheetSection } from './formatWorksheet';
import { getTaskNumber } from './getTaskNumber';
import { assignLetters } from './optionLetters';
import type { Diagnostic } from '../sources/diagnostics';

/** Answer by task number by lesson id. */
export const worksheetAnswersSchema = z.record(z.string(), z.record(z.string(), z.string()));

export type WorksheetAnswers = z.infer<typeof worksheetAnswersSchema>;

function parseInput(
  task: Task,
  answer: string,
  optionByLetter: Map<string, string>,
): TaskInput | undefined {
  if (optionByLetter.size === 0) {
    return answer;
  }
  const letters = [...answer.toLowerCase().replace(/[\s,]/g, '')];
  const options = letters.flatMap((letter) => optionByLetter.get(letter) ?? []);
  const isSingleChoice = task.type === 'tap' || task.type === 'gap';
  const expectedCount = isSingleChoice ? 1 : optionByLetter.size;
  if (letters.length !== expectedCount || options.length !== expectedCount) {
    return undefined;
  }
  if (task.type === 'match') {
    return Object.fromEntries(task.answer.map(([term], index) => [term, options[index] ?? '']));
  }
  return isSingleChoice ? options[0] : options;
}

function findDisagreement(
  task: Task,
  answer: string,
  optionByLetter: Map<string, string>,
): string | undefined {
  const input = parseInput(task, answer, optionByLetter);
  if (input === undefined) {
    return `expected the option letters of a ${task.type} task, received "${answer}"`;
  }
  const { status } = gradeAnswer(task, input, CONTENT_LOCALE);
  return status === 'correct'
    ? undefined
    : `${JSON.stringify(input)} is ${status}; the key is ${JSON.stringify(task.answer)}. ${task.explanation}`;
}

/** Returns a diagnostic for each task that is unanswered or whose answer disagrees with its key. */
export function gradeWorksheet(
  lessons: WorksheetSection[],
  answers: WorksheetAnswers,
): Diagnostic[] {
  return lessons.flatMap((lesson) => {
    const answerByTaskNumber = new Map(Object.entries(answers[lesson.id] ?? {}));
    return lesson.steps.flatMap(({ id, task, location }) => {
      if (!task) {
        return [];
      }
      const taskNumber = getTaskNumber(lesson.steps, id);
      const answer = answerByTaskNumber.get(String(taskNumber));
      const cause = answer
        ? findDisagreement(task, answer, assignLetters(task, lesson.id, id))
        : 'unanswered';
      return cause ? { ...location, message: `steps.${id} (task ${taskNumber}): ${cause}` } : [];
    });
  });
}
