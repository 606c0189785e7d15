import type { CompiledLesson, CompiledStep } from '../lessons/compileLesson';
import type { Diagnostic, SourceLocation } from '../sources/diagnostics';
import { countWords, splitSentences } from '../sources/prose';

/** Shorter sentences, such as "Ignore air resistance.", recur legitimately. */
const MIN_SENTENCE_WORD_COUNT = 9;

export function listLongSentences(text: string): string[] {
  return splitSentences(text).filter((sentence) => countWords(sentence) >= MIN_SENTENCE_WORD_COUNT);
}

/** Texts that differ only in case, spacing, markup or final punctuation have the same key. */
export function createRepetitionKey(text: string): string {
  return text.toLowerCase().replace(/[\s*`]+|[.!?]$/g, '');
}

function listStepSentences({ body, reveal = '', task }: CompiledStep): string[] {
  const taskTexts = task ? [task.prompt, task.hint, task.explanation] : [];
  const feedback = task?.type === 'tap' ? Object.values(task.optionFeedback) : [];
  return [body, reveal, ...taskTexts, ...feedback].flatMap(listLongSentences);
}

/** Reports each prompt or long sentence that an earlier lesson also has. */
export function lintRepetition(lessons: CompiledLesson[]): Diagnostic[] {
  const firstLocations = new Map<string, SourceLocation>();
  const diagnostics: Diagnostic[] = [];
  for (const step of lessons.flatMap(({ steps }) => steps)) {
    const prompts = step.task ? [step.task.prompt] : [];
    for (const text of new Set([...prompts, ...listStepSentences(step)])) {
      const key = createRepetitionKey(text);
      const first = firstLocations.get(key) ?? step.location;
      firstLocations.set(key, first);
      if (first.file !== step.location.file) {
        const message = `steps.${step.id}: "${text}" repeats content/${first.file}:${first.line}`;
        diagnostics.push({ ...step.location, message });
      }
    }
  }
  return diagnostics;
}
