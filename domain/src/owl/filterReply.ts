import { type CodeExercise, getAuthoredHint, isHintMode, type OwlFocus } from './owlFocus';
import type { OwlReply } from '../api';
import type { Catalogue } from '../content';
import { containsAnswer } from '../hints';

/** Shorter lines, such as `else:` or `</ul>`, are syntax that any hint may mention. */
const MIN_SOLUTION_LINE_LENGTH = 10;

const GENERIC_HINT = 'Read it again slowly. What do you already know that could help?';

function normalizeCode(code: string): string {
  return code
    .toLowerCase()
    .replace(/[\s;]/g, '')
    .replace(/['‘’“”]/g, '"');
}

/** Whether `text` quotes a line of the solution that the learner has not written yet. */
function containsSolution(text: string, { solution = '', sourceCode }: CodeExercise): boolean {
  const quotedCode = normalizeCode(text);
  const writtenCode = normalizeCode(sourceCode);
  return solution
    .split('\n')
    .map(normalizeCode)
    .filter((line) => line.length >= MIN_SOLUTION_LINE_LENGTH && !writtenCode.includes(line))
    .some((line) => quotedCode.includes(line));
}

function revealsAnswer(text: string, { task, exercise }: OwlFocus = {}): boolean {
  if (task) return containsAnswer(text, task);
  return exercise !== undefined && containsSolution(text, exercise);
}

/** Makes a reply safe to show: no answer in hint mode, and only lessons that `catalogue` has. */
export function filterReply(
  reply: OwlReply,
  catalogue: Catalogue,
  focus: OwlFocus | undefined,
): OwlReply {
  if (!isHintMode(focus)) {
    const lessonIds = [...new Set(reply.lessonIds)].filter(
      (lessonId) => lessonId !== focus?.lessonId && catalogue.findLesson(lessonId),
    );
    return { ...reply, lessonIds };
  }
  const text = revealsAnswer(reply.text, focus)
    ? getAuthoredHint(focus) || GENERIC_HINT
    : reply.text;
  // The title of a lesson or a topic could itself be the answer.
  return { text, lessonIds: [], followUpTopics: [] };
}
