import { isHintMode } from '@tawny/domain/owl';

import type { ChatMessage } from './owlChats';
import type { OwlTarget } from './owlTarget';

export const EXAMPLE_QUESTIONS = [
  'Why is the sky blue?',
  'Do heavy things fall faster?',
  'Who invented writing?',
  'What is a black hole?',
];

/** Offered until the learner asks something, and once more after a task is checked. */
export function suggestQuestions(target: OwlTarget | undefined, messages: ChatMessage[]): string[] {
  if (target?.isChecked) {
    return messages.some(({ isAfterCheck }) => isAfterCheck) ? [] : ['Why is that?'];
  }
  if (messages.length > 0) return [];
  if (isHintMode(target)) return ['I’m still stuck', 'Where do I start?'];
  return target ? ['Explain it another way', 'Where is this used?'] : EXAMPLE_QUESTIONS;
}
