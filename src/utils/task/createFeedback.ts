import type { EstimateTask, Task } from '@tawny/domain/content';
import { attachUnit, formatExact } from '@tawny/domain/expressions';
import { gradeAnswer, gradeItems, isWithinTolerance, parseNumber } from '@tawny/domain/grading';
import type { ArrangementTask } from '@tawny/domain/grading';

import { readText } from './taskInput';
import type { CheckedAnswer } from '../lesson/lessonSession';

export const CORRECT_HEADLINES = [
  'That’s right!',
  'Exactly!',
  'Well done!',
  'You’ve got it!',
  'Spot on!',
  'Yes, that’s it!',
  'Nicely done!',
] as const;
const INCORRECT_HEADLINE = 'Not quite.';

/** The feedback for one answer, beside the task's explanation. */
interface Feedback {
  headline: string;
  misconception?: string;
  solution?: { label: string; lines: string[] };
}

function createEstimateFeedback(
  task: EstimateTask,
  { input, status }: CheckedAnswer,
  locale: string,
  correctHeadline: string,
): Feedback {
  const parsed = parseNumber(readText(input), locale, task.unit);
  if ('reason' in parsed) {
    throw new RangeError(`checked input "${readText(input)}" is invalid: ${parsed.reason}`);
  }
  if (isWithinTolerance(parsed.value, task.answer, 0)) {
    return { headline: correctHeadline };
  }
  const direction = parsed.value > task.answer ? 'high' : 'low';
  return {
    headline:
      status === 'correct' ? 'Close enough!' : `${INCORRECT_HEADLINE} That’s too ${direction}.`,
    solution: { label: 'Answer', lines: [attachUnit(formatExact(task.answer), task.unit)] },
  };
}

function createArrangementFeedback(task: ArrangementTask, { input }: CheckedAnswer): Feedback {
  const isCorrectByItem = gradeItems(task, input);
  const incorrectCount = Object.values(isCorrectByItem).filter((isCorrect) => !isCorrect).length;
  const headline = incorrectCount === 2 ? 'Nearly. Two are swapped.' : INCORRECT_HEADLINE;
  if (task.type === 'match') {
    const lines = task.answer
      .filter(([term]) => !isCorrectByItem[term])
      .map(([term, option]) => `${term} → ${option}`);
    return { headline, solution: { label: 'These belong together', lines } };
  }
  const lines = task.answer.map((option, index) => `${index + 1}. ${option}`);
  return { headline, solution: { label: 'Correct order', lines } };
}

/** Consecutive values of `seed` give different headlines for a correct answer. */
export function createFeedback(
  task: Task,
  answer: CheckedAnswer,
  locale: string,
  seed: number,
): Feedback {
  const correctHeadline =
    CORRECT_HEADLINES.at(seed % CORRECT_HEADLINES.length) ?? CORRECT_HEADLINES[0];
  if (task.type === 'estimate') {
    return createEstimateFeedback(task, answer, locale, correctHeadline);
  }
  const grade = gradeAnswer(task, answer.input, locale);
  if (grade.status === 'correct') {
    const solution = grade.correctSpelling
      ? { label: 'It’s spelled', lines: [grade.correctSpelling] }
      : undefined;
    return { headline: correctHeadline, solution };
  }
  if (task.type !== 'tap' && task.type !== 'gap') {
    return createArrangementFeedback(task, answer);
  }
  return {
    headline: INCORRECT_HEADLINE,
    misconception: task.type === 'tap' ? task.optionFeedback[readText(answer.input)] : undefined,
    solution: { label: 'Answer', lines: [task.answer] },
  };
}
