import {
  type EstimateTask,
  GAP_MARKER,
  type GapTask,
  type Task,
  type TaskInput,
  type TimelineTask,
} from '@tawny/domain/content';
import { CONTENT_LOCALE, getCorrectInput, gradeAnswer } from '@tawny/domain/grading';
import { containsAnswer } from '@tawny/domain/hints';
import { stripInlineMarkup } from '@tawny/domain/text';

import { parseDateRange } from '../figures/diagrams/timeline/parseDate';
import { countWords } from '../sources/prose';
import type { SourceNode } from '../sources/SourceNode';
import { numberSchema } from '../sources/sourceSchemas';

const OPTION_COUNT_RANGES = {
  tap: [2, 5],
  sort: [3, 6],
  match: [3, 5],
  timeline: [3, 6],
  gap: [2, 6],
} as const;
const MAX_TYPED_WORD_COUNT = 3;
const LESSON_REFERENCE_PATTERN =
  /\b((previous|earlier|last|this) lesson|(previous|earlier) (question|figure|screen)|as (we|you) (just )?saw)\b/i;
const FIGURE_REFERENCE_PATTERN =
  /\b(this (diagram|chart)|the (figure|diagram|chart|graph|map|drawing) (above|below|shown))\b/i;
const POSITIONAL_OPTION_PATTERN = /\b(all|none|both) of the (above|below)\b/i;

function isCorrect(task: Task, input: TaskInput): boolean {
  return gradeAnswer(task, input, CONTENT_LOCALE).status === 'correct';
}

function lintOptions(node: SourceNode, task: Task): void {
  if (task.type === 'estimate' || (task.type === 'gap' && task.options.length === 0)) {
    return;
  }
  const options = task.options.map((option) => option.replace(/\s+/g, ' '));
  const [minCount, maxCount] = OPTION_COUNT_RANGES[task.type];
  const answerNode = node.getChild('answer');
  if (options.length < minCount || options.length > maxCount) {
    answerNode.reportProblem(
      `expected ${minCount} to ${maxCount} options in all, received ${options.length}`,
    );
  }
  options.forEach((option, index) => {
    if (options.indexOf(option) < index) {
      answerNode.reportProblem(`duplicate option "${option}"`);
    }
    if (POSITIONAL_OPTION_PATTERN.test(option)) {
      answerNode.reportProblem(`option "${option}" depends on an order, but options are shuffled`);
    }
  });
  const icons = node.getChild('icons').value;
  if (Array.isArray(icons) && icons.length !== options.length) {
    const cause = `expected ${options.length} icons, one for each option, received ${icons.length}`;
    node.getChild('icons').reportProblem(cause);
  }
}

function lintEstimate(node: SourceNode, { answer, prompt, unit }: EstimateTask): void {
  const isCalendarYear =
    /^(B?CE|BC|AD)$/.test(unit) ||
    /\b(what|which) year\b/i.test(prompt) ||
    (/^year$/i.test(unit) && answer > 1);
  if (answer === 0 || isCalendarYear) {
    const cause = `tolerance is relative, so ${answer === 0 ? 'zero' : 'a calendar year'} needs another task type`;
    node.getChild('answer').reportProblem(cause);
  }
}

function lintTimeline(node: SourceNode, { answer, dates }: TimelineTask): void {
  const labels = answer.map((event) => dates[event] ?? '');
  const years = labels.map((label) => parseDateRange(label)?.start);
  answer.forEach((event, index) => {
    const year = years[index] ?? Infinity;
    const conflictingLabel = labels
      .slice(0, index)
      .find(
        (label, otherIndex) => label === labels[index] || (years[otherIndex] ?? -Infinity) > year,
      );
    if (conflictingLabel) {
      const cause = `expected a date after "${conflictingLabel}", received "${labels[index]}"`;
      node.getChild('answer').getChild(event).reportProblem(cause);
    }
  });
}

function lintGap(node: SourceNode, task: GapTask): void {
  const markers = task.prompt.match(/_{3,}/g) ?? [];
  if (markers.join() !== GAP_MARKER) {
    const cause = `expected exactly one ${GAP_MARKER}, received ${markers.join(' and ') || 'none'}`;
    node.getChild('gap').reportProblem(cause);
  }
  for (const option of task.options) {
    if (option !== task.answer && isCorrect(task, option)) {
      node.getChild('wrong').reportProblem(`gradeAnswer accepts the wrong option "${option}"`);
    }
  }
  const answer = stripInlineMarkup(task.answer);
  if (task.options.length > 0 || numberSchema.safeParse(answer).success) {
    return;
  }
  if (countWords(answer) > MAX_TYPED_WORD_COUNT) {
    const cause = `a typed answer has at most ${MAX_TYPED_WORD_COUNT} words; add a word bank in "wrong"`;
    node.getChild('answer').reportProblem(cause);
  }
  if (!task.alternatives) {
    const cause = 'expected alternatives in "accept" ([] if none exist) or a word bank in "wrong"';
    node.getChild('answer').reportProblem(cause);
  }
}

/** Placement and review show a task outside its lesson. */
function lintReferences(node: SourceNode, task: Task): void {
  const text = `${task.prompt} ${node.getChild('text').value ?? ''}`;
  const reference =
    LESSON_REFERENCE_PATTERN.exec(text) ??
    (node.keys.includes('figure') ? null : FIGURE_REFERENCE_PATTERN.exec(text));
  if (reference) {
    const cause = `"${reference[0]}" refers to something outside the step; a task must stand alone`;
    node.getChild(task.type).reportProblem(cause);
  }
}

export function lintTask(node: SourceNode, task: Task): void {
  lintOptions(node, task);
  lintReferences(node, task);
  if (containsAnswer(task.hint, task)) {
    node.getChild('hint').reportProblem('the hint contains the answer');
  }
  if (!isCorrect(task, getCorrectInput(task))) {
    node.getChild('answer').reportProblem('gradeAnswer rejects this answer');
  }
  if (task.type === 'estimate') {
    lintEstimate(node, task);
  } else if (task.type === 'timeline') {
    lintTimeline(node, task);
  } else if (task.type === 'gap') {
    lintGap(node, task);
  }
}
