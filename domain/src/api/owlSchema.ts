import { z } from 'zod';

import { idSchema } from '../content/idSchema';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_OWL_MESSAGE_LENGTH = 2000;
export const MAX_OWL_MESSAGE_COUNT = 12;
export const MAX_OWL_SOURCE_CODE_LENGTH = 4000;

export const owlMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string().trim().min(1).max(MAX_OWL_MESSAGE_LENGTH),
});

/** Identifies what is on the learner's screen. The server reads its text from its own packs. */
const owlReferenceSchema = z.object({
  lessonId: idSchema.optional(),
  stepId: idSchema.optional(),
  /** With `seed`, identifies a generated training task. */
  templateId: idSchema.optional(),
  seed: z.int32().optional(),
});

function endsWithQuestion(messages: OwlMessage[]): boolean {
  const lastMessage = messages.at(-1);
  return lastMessage?.role === 'user' && lastMessage.text.length <= MAX_QUESTION_LENGTH;
}

export const owlRequestSchema = owlReferenceSchema.extend({
  context: z.enum(['free', 'lesson']),
  /** True once the task's answer is checked, which ends hint mode. */
  isChecked: z.boolean().optional(),
  sourceCode: z.string().max(MAX_OWL_SOURCE_CODE_LENGTH).optional(),
  messages: z
    .array(owlMessageSchema)
    .max(MAX_OWL_MESSAGE_COUNT)
    .refine(
      endsWithQuestion,
      `expected a last message with role "user" and at most ${MAX_QUESTION_LENGTH} characters`,
    ),
});

export const owlReplySchema = z.object({
  text: z.string().trim().min(1),
  lessonIds: z.array(z.string()),
  followUpTopics: z.array(z.string()).default([]),
});

export type OwlMessage = z.infer<typeof owlMessageSchema>;
export type OwlReference = z.infer<typeof owlReferenceSchema>;
export type OwlRequest = z.infer<typeof owlRequestSchema>;
export type OwlReply = z.infer<typeof owlReplySchema>;
