import {
  MAX_OWL_MESSAGE_COUNT,
  MAX_OWL_MESSAGE_LENGTH,
  MAX_OWL_SOURCE_CODE_LENGTH,
} from '@tawny/domain/api';
import type { OwlMessage, OwlReference, OwlRequest } from '@tawny/domain/api';
import type { OwlFocus } from '@tawny/domain/owl';

/** The step, task or code exercise on the screen. */
export interface OwlTarget extends Omit<OwlFocus, 'lessonId'> {
  /** How the server finds the same step or task. A code exercise needs none. */
  reference?: OwlReference;
}

export function getFocus(target: OwlTarget | undefined): OwlFocus | undefined {
  return target && { ...target, lessonId: target.reference?.lessonId };
}

export function createOwlRequest(
  messages: OwlMessage[],
  target: OwlTarget | undefined,
): OwlRequest {
  // The server does not look up code exercises, so the instructions open the conversation.
  const instructions: OwlMessage[] =
    target?.exercise && target.body ? [{ role: 'user', text: `My exercise: ${target.body}` }] : [];
  const recentMessages = messages.slice(instructions.length - MAX_OWL_MESSAGE_COUNT);
  return {
    ...target?.reference,
    context: target ? 'lesson' : 'free',
    isChecked: target?.isChecked,
    sourceCode: target?.exercise?.sourceCode.slice(0, MAX_OWL_SOURCE_CODE_LENGTH),
    messages: [...instructions, ...recentMessages].map(({ role, text }) => ({
      role,
      text: text.slice(0, MAX_OWL_MESSAGE_LENGTH),
    })),
  };
}
