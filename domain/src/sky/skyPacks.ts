import { z } from 'zod';

import { idSchema, type PackDescriptor } from '../content';
import { textureImageSchema } from '../worlds';

export const planetNameSchema = z.enum([
  'Mercury',
  'Venus',
  'Earth',
  'Mars',
  'Jupiter',
  'Saturn',
  'Uranus',
  'Neptune',
]);
export const bodyNameSchema = z.enum([
  'Sun',
  'Moon',
  ...planetNameSchema.exclude(['Earth']).options,
]);

/** Clockwise from north, 45° apart. */
export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** A unit vector in the J2000 equatorial frame. */
const directionSchema = z.tuple([z.number(), z.number(), z.number()]);

const descriptionSchema = z.object({
  name: z.string(),
  summary: z.string(),
  fact: z.string().optional(),
  lessonId: idSchema.optional(),
});

const skyPackSchema = z.object({
  /** Brightest first. `colorIndex` is B−V. */
  stars: z.array(
    descriptionSchema.extend({
      direction: directionSchema,
      magnitude: z.number(),
      colorIndex: z.number(),
    }),
  ),
  constellations: z.array(descriptionSchema.extend({ direction: directionSchema })),
  lineSegments: z.array(z.tuple([directionSchema, directionSchema])),
  bodies: z.array(descriptionSchema.extend({ name: bodyNameSchema, colorIndex: z.number() })),
});

const labelSchema = z.object({
  name: z.string(),
  /** Absent for a body or a compass point, whose direction depends on the time. */
  direction: directionSchema.optional(),
  /** The label's cell in the atlas, in points. */
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  /** At a shorter focal length the label is hidden, because it would overlap another. */
  minFocalLength: z.number(),
});

const skyImagesPackSchema = z.object({
  /** Equirectangular, with right ascension from -180° to 180°. */
  milkyWay: textureImageSchema,
  labelAtlas: textureImageSchema,
  atlasSize: z.tuple([z.number(), z.number()]),
  labels: z.array(labelSchema),
});

const citySchema = z.object({
  name: z.string(),
  /** The country. */
  summary: z.string(),
  latitude: z.number(),
  longitude: z.number(),
});

export type PlanetName = z.infer<typeof planetNameSchema>;
export type BodyName = z.infer<typeof bodyNameSchema>;
export type SkyPack = z.infer<typeof skyPackSchema>;
export type SkyLabel = z.infer<typeof labelSchema>;
export type SkyImagesPack = z.infer<typeof skyImagesPackSchema>;
export type City = z.infer<typeof citySchema>;

export const SKY_PACK: PackDescriptor<SkyPack> = {
  id: 'scene-sky',
  schema: z.compile(skyPackSchema),
};

export const SKY_IMAGES_PACK: PackDescriptor<SkyImagesPack> = {
  id: 'scene-sky-images',
  schema: skyImagesPackSchema,
};

/** Largest first. */
export const CITIES_PACK: PackDescriptor<{ cities: City[] }> = {
  id: 'scene-sky-cities',
  schema: z.object({ cities: z.array(citySchema) }),
};
