import { z } from 'zod';

import { recordValueSchema } from '../records';

/** The key of the only record in the `stats` table. */
export const TOTALS_KEY = 'totals';

const lessonRecordSchema = recordValueSchema.extend({
  state: z.enum(['available', 'done']),
  /** Under the pass mark in a done lesson when placement skipped it. */
  bestScore: z.number().min(0).max(1),
  completedAt: z.iso.datetime().optional(),
});

const statsRecordSchema = recordValueSchema.extend({
  xp: z.int().nonnegative(),
  feathers: z.int().nonnegative(),
});

/** Record tables by record type. Unknown types are kept for the app version that wrote them. */
export const progressSchema = z.looseObject({
  /** By lesson id. */
  lesson: z.record(z.string(), lessonRecordSchema),
  /** Passed studio lessons and solved adventure levels, by exercise id. */
  exercise: z.record(z.string(), recordValueSchema),
  /** By local date, as yyyy-MM-dd. */
  activeDate: z.record(z.iso.date(), recordValueSchema),
  /** By badge id. */
  badge: z.record(z.string(), recordValueSchema),
  stats: z.record(z.string(), statsRecordSchema),
});

export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = {
  lesson: {},
  exercise: {},
  activeDate: {},
  badge: {},
  stats: {},
};
