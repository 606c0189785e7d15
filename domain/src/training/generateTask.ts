import { generateNumericTask } from './generateNumericTask';
import { generateTableTask } from './generateTableTask';
import type { TrainingTemplate } from './templateSchema';
import type { Task } from '../content';
import { createRandom } from '../random';

/** The same template and seed give the same task in the app, the API and the compiler. */
export function generateTask(template: TrainingTemplate, seed: number): Task {
  const random = createRandom(seed);
  return template.kind === 'numeric'
    ? generateNumericTask(template, random)
    : generateTableTask(template, random);
}
