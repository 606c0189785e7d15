import { z } from 'zod';

import { recordValueSchema } from '../records';

/** The FSRS state of one lesson. Times are in milliseconds since the Unix epoch. */
const scheduleSchema = z.object({
  dueAt: z.int(),
  lastReviewAt: z.int(),
  stability: z.number().positive(),
  difficulty: z.number().min(1),
  reviewCount: z.int().nonnegative(),
  lapseCount: z.int().nonnegative(),
});

const reviewCardSchema = recordValueSchema.extend({
  ...scheduleSchema.shape,
  /** The task steps whose latest answer was incorrect. */
  missedStepIds: z.array(z.string()),
});

export const reviewsSchema = z.looseObject({
  /** By lesson id. */
  reviewCard: z.record(z.string(), reviewCardSchema),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type ReviewCard = z.infer<typeof reviewCardSchema>;
export type Reviews = z.infer<typeof reviewsSchema>;

export const EMPTY_REVIEWS: Reviews = { reviewCard: {} };
