import type { StepMedia, Task } from '@tawny/domain/content';

import { getTaskNumber } from './getTaskNumber';
import { assignLetters } from './optionLetters';
import type { CompiledStep } from '../lessons/compileLesson';
import type { TitledLesson } from '../lessons/loadCourses';

export type WorksheetSection = Pick<TitledLesson, 'id' | 'title' | 'steps'>;

function formatMedia({ figure, formula, audioClips = [] }: StepMedia): string[] {
  const lines: string[] = [];
  if (figure) {
    lines.push(`[figure] ${[figure.alt, figure.caption].filter(Boolean).join(' | ')}`);
  }
  if (formula) {
    const symbols = formula.symbols.map(({ symbol, meaning }) => `${symbol}: ${meaning}`);
    lines.push(`[formula] ${[formula.alt, ...symbols].join(' | ')}`);
  }
  for (const clip of audioClips) {
    const speech = clip.kind === 'speech' ? ` (says “${clip.text}”)` : '';
    lines.push(`[audio] ${clip.label}${speech}: ${clip.alt}`);
  }
  return lines;
}

function formatInstruction(task: Task): string | undefined {
  switch (task.type) {
    case 'match':
      return task.answer.map(([term], index) => `${index + 1}) ${term}`).join('  ');
    case 'sort':
      return task.endLabels?.join(' → ');
    case 'timeline':
      return 'Earliest → Latest';
    case 'estimate':
      return `Unit: ${task.unit}`;
    default:
      return undefined;
  }
}

function formatStep(step: CompiledStep, section: WorksheetSection): string {
  const { id, title, body, reveal, media = {}, task } = step;
  const options = task ? [...assignLetters(task, section.id, id)] : [];
  const lines = [
    title,
    task?.prompt,
    body,
    ...formatMedia(media),
    reveal && `[reveal] ${reveal}`,
    task && formatInstruction(task),
    options.map(([letter, option]) => `${letter}) ${option}`).join('  '),
  ];
  const prefix = task ? `? ${getTaskNumber(section.steps, id)} (${task.type}):` : '-';
  return `${prefix} ${lines.filter(Boolean).join('\n  ')}`;
}

/** Formats lessons without step ids, answers, hints, feedback or explanations. */
export function formatWorksheet(lessons: WorksheetSection[]): string {
  return lessons
    .map((section) =>
      [
        `# ${section.id}: ${section.title}`,
        ...section.steps.map((step) => formatStep(step, section)),
      ].join('\n'),
    )
    .join('\n\n');
}
