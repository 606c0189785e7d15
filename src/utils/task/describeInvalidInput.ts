import type { Task } from '@tawny/domain/content';
import { MAX_INPUT_LENGTH } from '@tawny/domain/grading';
import type { InvalidReason } from '@tawny/domain/grading';

export function describeInvalidInput(task: Task, reason: InvalidReason): string {
  switch (reason) {
    case 'empty':
      return task.type === 'estimate' ? 'Type a number first.' : 'Type your answer first.';
    case 'tooLong':
      return `That’s too long. Use at most ${MAX_INPUT_LENGTH} characters.`;
    case 'incomplete':
      return 'Finish your answer first.';
    case 'notANumber':
      return 'That isn’t a number. Use digits, such as 250.';
    case 'incompleteExponent':
      return 'The power of ten is missing. Add it, as in 5×10^6.';
    case 'ambiguousSeparator':
      return 'The commas or points are unclear. Use just one, for the decimals.';
    case 'unexpectedUnit':
      return task.type === 'estimate' && task.unit !== ''
        ? `Type just the number, in ${task.unit}.`
        : 'Type just the number, without a unit.';
    case 'notFinite':
      return 'That number is too large, or divides by zero.';
  }
}
