import { z } from 'zod';

import { idSchema, type PackDescriptor } from '../content';
import { planetNameSchema } from '../sky/skyPacks';

/** A picture is this much wider than its subject, which leaves room for a glow. */
export const PICTURE_TO_SUBJECT_RATIO = 1.2;

const imageUriSchema = z.string().startsWith('data:image/');

const describedSchema = z.object({ fact: z.string(), lessonId: idSchema.optional() });

const journeyObjectSchema = describedSchema.extend({
  name: z.string(),
  /** In metres. */
  size: z.number().positive(),
  /** In metres along the line on which the objects stand in order of size. */
  position: z.number(),
  /** The argument of `describePicturesPack` for the pack that holds its picture. */
  picturesIndex: z.int(),
});

const journeyPackSchema = z.object({
  backdropUri: imageUriSchema,
  /** Smallest first. */
  objects: z.array(journeyObjectSchema),
});

const planetSchema = describedSchema.extend({
  imageUri: imageUriSchema,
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

const picturesPackSchema = z.record(z.string(), imageUriSchema);

/** Image URIs by object name. */
export function describePicturesPack(index: number): PackDescriptor<Record<string, string>> {
  return { id: `scene-journey-pictures-${index}`, schema: picturesPackSchema };
}

export const ORRERY_PACK: PackDescriptor<OrreryPack> = {
  id: 'scene-orrery',
  schema: orreryPackSchema,
};
