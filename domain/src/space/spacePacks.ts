import { z } from 'zod';

import { idSchema, type PackDescriptor } from '../content';
import { planetNameSchema } from '../sky/skyPacks';

/** A picture is this much wider than its subject, which leaves room for a glow. */
export const PICTURE_TO_SUBJECT_RATIO = 1.2;

const imageUriSchema = z.string().startsWith('data:image/');

const illustratedSchema = z.object({
  fact: z.string(),
  lessonId: idSchema.optional(),
  imageUri: imageUriSchema,
});

/** Lengths are in metres. `x` and `y` arrange the objects around the centre of the zoom. */
const journeyObjectSchema = illustratedSchema.extend({
  name: z.string(),
  size: z.number().positive(),
  x: z.number(),
  y: z.number(),
});

const journeyPackSchema = z.object({
  backdropUri: imageUriSchema,
  /** Smallest first. */
  objects: z.array(journeyObjectSchema),
});

const planetSchema = illustratedSchema.extend({
  name: planetNameSchema,
  /** In astronomical units. */
  semiMajorAxis: z.number().positive(),
  /** In points on a phone. */
  pictureSize: z.number().positive(),
});

const orreryPackSchema = z.object({
  backdropUri: imageUriSchema,
  sunUri: imageUriSchema,
  /** Innermost first. */
  planets: z.array(planetSchema),
});

export type JourneyObject = z.infer<typeof journeyObjectSchema>;
export type JourneyPack = z.infer<typeof journeyPackSchema>;
export type Planet = z.infer<typeof planetSchema>;
export type OrreryPack = z.infer<typeof orreryPackSchema>;

export const JOURNEY_PACK: PackDescriptor<JourneyPack> = {
  id: 'scene-journey',
  schema: journeyPackSchema,
};

export const ORRERY_PACK: PackDescriptor<OrreryPack> = {
  id: 'scene-orrery',
  schema: orreryPackSchema,
};
