import { z } from 'zod';

import { sceneSchema } from './scene';
import type { TapTask } from '../content';
import { type Figure, figureSchema } from '../figures';

const quizSchema = z.object({ options: z.array(z.string()), answer: z.string() });

/** `z.compile` leaves any schema uncompiled that directly contains the recursive `figureSchema`. */
const postFigureSchema = z.custom<Figure>((figure) => figureSchema.safeParse(figure).success);

export const hubPostSchema = z.object({
  id: z.string(),
  /** Subject ids. The first is the one that the post's label names. */
  topics: z.array(z.string()),
  kind: z.enum(['fact', 'series', 'quiz']),
  seriesId: z.string().optional(),
  series: z.object({ title: z.string(), partNumber: z.int(), partCount: z.int() }).optional(),
  /** For a quiz, the question. */
  title: z.string(),
  /** For a quiz, the explanation that follows the answer. */
  body: z.string(),
  quiz: quizSchema.optional(),
  aiGenerated: z.boolean(),
  /** The local date, as yyyy-MM-dd, from which the post is shown. */
  publishedAt: z.string(),
  lessonId: z.string().optional(),
  scene: sceneSchema.optional(),
  /** Shown in the feed instead of `scene`, which remains the thumbnail. */
  figure: postFigureSchema.optional(),
});

/** The topic that every generated post has, after its subject. */
export const REQUESTED_TOPIC = 'requested';

export const generatedPostSchema = hubPostSchema
  .pick({ id: true, topics: true, kind: true, title: true, body: true, publishedAt: true })
  .extend({ aiGenerated: z.literal(true) });

export const dailyMomentSchema = z.object({
  date: z.string(),
  kind: z.enum(['image', 'number']),
  /** The display text of a moment of kind "number", such as "86 billion". */
  number: z.string().optional(),
  title: z.string(),
  body: z.string(),
  source: z.string(),
  lessonId: z.string().optional(),
  scene: sceneSchema,
});

export type HubPost = z.infer<typeof hubPostSchema>;
export type GeneratedPost = z.infer<typeof generatedPostSchema>;
export type DailyMoment = z.infer<typeof dailyMomentSchema>;

/** Returns the post's quiz as a task, so that it is shuffled, shown and graded like any other. */
export function createQuizTask({ quiz, title, body }: HubPost): TapTask | undefined {
  return (
    quiz && { ...quiz, type: 'tap', prompt: title, explanation: body, hint: '', optionFeedback: {} }
  );
}
