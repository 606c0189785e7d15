import { z } from 'zod';

import { idSchema, type PackDescriptor } from '../content';

/** The height of a scenery strip, whose width is `SCENERY_SIZE`. */
export const STRIP_HEIGHT = 400;

const timeEventSchema = z.object({
  year: z.int(),
  /** Absent when the year is certain. */
  dating: z.enum(['approximate', 'traditional']).optional(),
  subjectId: idSchema,
  region: z.string(),
  title: z.string(),
  text: z.string(),
});

const eraSchema = z.object({
  year: z.int(),
  color: z.string(),
  pointsPerYear: z.number().positive(),
  yearsPerTick: z.int().positive(),
});

const landmarkSchema = z.object({ year: z.int(), name: z.string(), imageUri: z.string() });

const timeScenerySchema = z.object({
  eras: z.array(eraSchema).min(2),
  /** From the farthest layer to the nearest. */
  layers: z.array(z.object({ speed: z.number(), imageUri: z.string() })),
  landmarks: z.array(landmarkSchema),
});

export type TimeEvent = z.infer<typeof timeEventSchema>;
export type TimeEra = z.infer<typeof eraSchema>;
export type TimeLandmark = z.infer<typeof landmarkSchema>;
export type TimeScenery = z.infer<typeof timeScenerySchema>;

/** The events ascend by year. */
export const TIME_EVENTS_PACK: PackDescriptor<{ events: TimeEvent[] }> = {
  id: 'time-events',
  schema: z.object({ events: z.array(timeEventSchema) }),
};

export const TIME_SCENERY_PACK: PackDescriptor<TimeScenery> = {
  id: 'time-scenery',
  schema: timeScenerySchema,
};
