import { owlMessageSchema } from '@tawny/domain/api';
import { z } from 'zod';

import type { OwlTarget } from './owlTarget';

const FREE_CHAT_ID = 'free';
const MAX_LESSON_CHAT_COUNT = 10;
const MAX_CHAT_MESSAGE_COUNT = 60;

const chatMessageSchema = z.object({
  role: owlMessageSchema.shape.role,
  text: z.string(),
  lessonLinks: z.array(z.string()),
  /** Where a reply was generated. */
  source: z.enum(['device', 'cloud']).optional(),
  isAfterCheck: z.boolean().optional(),
});

export const owlChatSchema = z.object({
  id: z.string(),
  context: z.enum(['free', 'lesson']),
  lessonId: z.string().optional(),
  stepId: z.string().optional(),
  messages: z.array(chatMessageSchema),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type OwlChat = z.infer<typeof owlChatSchema>;
export type ReplySource = NonNullable<ChatMessage['source']>;

export function getChatId(target: OwlTarget | undefined): string {
  return target ? JSON.stringify([target.reference ?? target.body]) : FREE_CHAT_ID;
}

/** Messages after a check can contain the answer, so they are hidden when the task is asked again. */
export function listMessages(chats: OwlChat[], target: OwlTarget | undefined): ChatMessage[] {
  const messages = chats.find(({ id }) => id === getChatId(target))?.messages ?? [];
  return target?.isChecked ? messages : messages.filter(({ isAfterCheck }) => !isAfterCheck);
}

/** Replaces the messages of one chat. Keeps the free chat and the most recent lesson chats. */
export function saveMessages(
  chats: OwlChat[],
  target: OwlTarget | undefined,
  messages: ChatMessage[],
): OwlChat[] {
  const chat: OwlChat = {
    id: getChatId(target),
    context: target ? 'lesson' : 'free',
    lessonId: target?.reference?.lessonId,
    stepId: target?.reference?.stepId,
    messages: messages.slice(-MAX_CHAT_MESSAGE_COUNT),
  };
  const updatedChats = [...chats.filter(({ id }) => id !== chat.id), chat];
  return [
    ...updatedChats.filter(({ context }) => context === 'free'),
    ...updatedChats.filter(({ context }) => context === 'lesson').slice(-MAX_LESSON_CHAT_COUNT),
  ];
}
