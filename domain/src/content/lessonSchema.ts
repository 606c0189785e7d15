import { z } from 'zod';

import { idSchema } from './idSchema';
import { taskSchema } from './taskSchema';

export const DEFAULT_FEATHER_REWARD = 10;

/** Text fields may hold `**bold**`, `*italic*` and `` `code` `` spans. */
const stepSchema = z.object({
  /** Unique within the lesson. */
  id: idSchema,
  kind: z.enum(['text', 'graphic', 'formula', 'audio', 'task']),
  title: z.string().optional(),
  /** In a task step: the context shown below the prompt, possibly empty. */
  body: z.string(),
  /** The answer to an unscored guess, hidden until the learner taps. */
  reveal: z.string().optional(),
  /** The name of an icon that illustrates a step without a figure. */
  icon: z.string().optional(),
  /** A key of the course pack's `media`. */
  mediaRef: z.string().optional(),
  task: taskSchema.optional(),
});

export const lessonSchema = z.object({
  /** Unique across the catalogue. */
  id: idSchema,
  courseId: idSchema,
  title: z.string(),
  takeaway: z.string(),
  keywords: z.array(z.string()),
  steps: z.array(stepSchema).min(1),
  featherReward: z.int().nonnegative(),
});

export type Step = z.infer<typeof stepSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
