import { z } from 'zod';

import { idSchema } from './idSchema';

const TINTS = [
  'red',
  'orange',
  'amber',
  'lime',
  'green',
  'teal',
  'cyan',
  'blue',
  'indigo',
  'purple',
  'pink',
  'slate',
] as const;

export const subjectSchema = z.object({
  id: idSchema,
  name: z.string(),
  icon: z.string(),
  order: z.int(),
  tint: z.enum(TINTS),
});

export const courseSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  title: z.string(),
  level: z.int().min(1).max(5),
  goal: z.string(),
  icon: z.string(),
  lessonIds: z.array(z.string()),
  /** Parallel to `lessonIds`, so that a trail needs no course pack. */
  lessonTitles: z.array(z.string()),
  /** Parallel to `lessonIds`: the estimated duration of each lesson. */
  lessonMinutes: z.array(z.number()),
});

export type Tint = (typeof TINTS)[number];
export type Subject = z.infer<typeof subjectSchema>;
export type Course = z.infer<typeof courseSchema>;
