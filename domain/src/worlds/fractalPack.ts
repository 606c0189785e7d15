import { z } from 'zod';

import type { PackDescriptor } from '../content';

const complexSchema = z.tuple([z.number(), z.number()]);

const landmarkSchema = z.object({
  name: z.string(),
  center: complexSchema,
  magnification: z.number().positive(),
  /** The constant c of a Julia set. Absent for the Mandelbrot set. */
  juliaConstant: complexSchema.optional(),
});

export type Complex = z.infer<typeof complexSchema>;
export type FractalLandmark = z.infer<typeof landmarkSchema>;

export const FRACTAL_PACK: PackDescriptor<{ landmarks: FractalLandmark[] }> = {
  id: 'scene-fractal',
  schema: z.object({ landmarks: z.array(landmarkSchema) }),
};
