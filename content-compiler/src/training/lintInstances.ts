import type { Task } from '@tawny/domain/content';
import { generateTask, getFingerprint, type TrainingTemplate } from '@tawny/domain/training';

import { lintTask } from '../lint/lintTask';
import type { Diagnostic } from '../sources/diagnostics';
import { SourceError } from '../sources/SourceError';
import { parseSource } from '../sources/SourceNode';

export const INSTANCE_COUNT = 500;
const MIN_DISTINCT_TASK_COUNT = 20;

const TEXT_RULES: [RegExp, string][] = [
  [/\d\.0*[1-9]\d{4,}|\b(?:NaN|Infinity|undefined)\b/, 'is not a sensibly rounded number'],
  [/(?<![\d.,/:])\b1 (?!(?:gives|has|times|was)\b)[a-z]*[^\Wisu]s\b/, 'needs the singular'],
  [/\b[Aa] (?:8[\d,]*|1[18](?:,\d{3})*)(?!\d)/, 'needs the article "an"'],
  [/\[[a-z ]+\/[a-z ]+\]/, 'must directly follow a number'],
];

function listTextProblems(task: Task): string[] {
  const feedback = task.type === 'tap' ? Object.values(task.optionFeedback) : [];
  const text = [task.prompt, task.answer, task.explanation, task.options, feedback]
    .flat(2)
    .join('\n');
  return TEXT_RULES.flatMap(([pattern, cause]) => {
    const match = pattern.exec(text);
    return match ? `"${match[0]}" ${cause}` : [];
  });
}

/** Throws a `SourceError` for the first of the seeded instances that is not a valid task. */
export function lintInstances(template: TrainingTemplate): void {
  // An instance has no source of its own, so the task lint reports to an empty document.
  const diagnostics: Diagnostic[] = [];
  const node = parseSource(template.id, '', diagnostics);
  const lintedTasks = new Set<string>();
  const fingerprints = new Set<string>();

  for (let seed = 0; seed < INSTANCE_COUNT; seed += 1) {
    const task = generateTask(template, seed);
    const serializedTask = JSON.stringify([task.prompt, task.answer, task.options.toSorted()]);
    if (lintedTasks.has(serializedTask)) continue;
    lintedTasks.add(serializedTask);
    fingerprints.add(getFingerprint(task));

    lintTask(node, task);
    const problems = [...diagnostics.map(({ message }) => message), ...listTextProblems(task)];
    if (problems.length > 0) {
      const instance = `seed ${seed}: "${task.prompt}" with the answer "${task.answer}"`;
      throw new SourceError(problems.map((problem) => `${problem} (${instance})`));
    }
  }

  if (fingerprints.size < MIN_DISTINCT_TASK_COUNT) {
    throw new SourceError(
      `expected at least ${MIN_DISTINCT_TASK_COUNT} distinct tasks, received ${fingerprints.size}`,
    );
  }
}
