import { type Grade, MAX_INPUT_LENGTH } from './grade';
import { gradeGap } from './gradeGap';
import { type ArrangementTask, gradeItems } from './gradeItems';
import { parseNumber } from './parseNumber';
import { isWithinTolerance } from './tolerance';
import type { EstimateTask, GapTask, TapTask, Task, TaskInput } from '../content';
import { normalizeText } from '../text';

function createGrade(isCorrect: boolean): Grade {
  return { status: isCorrect ? 'correct' : 'incorrect' };
}

function gradeTap(task: TapTask, input: TaskInput): Grade {
  if (task.options.some((option) => option === input)) return createGrade(input === task.answer);
  return { status: 'invalid', reason: input === '' ? 'empty' : 'incomplete' };
}

function gradeArrangement(task: ArrangementTask, input: TaskInput): Grade {
  const arrangedOptions = typeof input === 'string' ? [] : Object.values(input);
  const isComplete =
    arrangedOptions.length === task.answer.length &&
    task.options.every((option) => arrangedOptions.includes(option));
  if (!isComplete) return { status: 'invalid', reason: 'incomplete' };
  return createGrade(Object.values(gradeItems(task, input)).every(Boolean));
}

function gradeEstimate(task: EstimateTask, input: string, locale: string): Grade {
  const parsed = parseNumber(input, locale, task.unit);
  if ('reason' in parsed) return { status: 'invalid', reason: parsed.reason };
  return createGrade(isWithinTolerance(parsed.value, task.answer, task.tolerance));
}

function gradeText(task: EstimateTask | GapTask, input: TaskInput, locale: string): Grade {
  if (typeof input !== 'string') return { status: 'invalid', reason: 'incomplete' };
  if (input.length > MAX_INPUT_LENGTH) return { status: 'invalid', reason: 'tooLong' };
  if (normalizeText(input) === '') return { status: 'invalid', reason: 'empty' };
  return task.type === 'gap' ? gradeGap(task, input, locale) : gradeEstimate(task, input, locale);
}

/** `locale` is a BCP 47 tag. An `invalid` grade uses no attempt. */
export function gradeAnswer(task: Task, input: TaskInput, locale: string): Grade {
  switch (task.type) {
    case 'tap':
      return gradeTap(task, input);
    case 'sort':
    case 'timeline':
    case 'match':
      return gradeArrangement(task, input);
    case 'estimate':
    case 'gap':
      return gradeText(task, input, locale);
  }
}
