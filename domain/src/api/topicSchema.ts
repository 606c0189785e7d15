import { z } from 'zod';

import { generatedPostSchema } from '../hub/postSchema';

const MIN_TOPIC_LENGTH = 3;
const MAX_TOPIC_LENGTH = 60;
const MAX_TIME_ZONE_LENGTH = 64;
export const MAX_TOPIC_COUNT_PER_DAY = 5;

/** The messages are for learners: the form shows them. Lengths are in code points. */
export const topicTextSchema = z
  .string()
  .overwrite((text) =>
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
      .trim(),
  )
  .refine(
    (text) => [...text].length >= MIN_TOPIC_LENGTH,
    `Use at least ${MIN_TOPIC_LENGTH} characters.`,
  )
  .refine(
    (text) => [...text].length <= MAX_TOPIC_LENGTH,
    `Use at most ${MAX_TOPIC_LENGTH} characters.`,
  )
  .regex(/[\p{L}\p{N}]/u, 'Name the topic in words.');

export const topicRequestSchema = z.object({
  text: topicTextSchema,
  /** An IANA name or a UTC offset. It determines the calendar day of the daily limit. */
  timeZone: z.string().trim().min(1).max(MAX_TIME_ZONE_LENGTH).default('UTC'),
});

export const topicReplySchema = z.object({ posts: z.array(generatedPostSchema).min(1) });

export type TopicReply = z.infer<typeof topicReplySchema>;
