import { getSeparators } from './parseDecimal';
import { CONTENT_LOCALE } from './parseNumber';
import type { Task, TaskInput } from '../content';

/** An input that `gradeAnswer` accepts in the same `locale`. */
export function getCorrectInput(task: Task, locale = CONTENT_LOCALE): TaskInput {
  switch (task.type) {
    case 'match':
      return Object.fromEntries(task.answer);
    case 'estimate':
      return String(task.answer).replace('.', getSeparators(locale).decimal);
    default:
      return task.answer;
  }
}
