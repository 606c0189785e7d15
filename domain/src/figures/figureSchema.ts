import { z } from 'zod';

const baseFigureSchema = z.object({
  /** The view box height. */
  height: z.number().positive(),
  /** A complete SVG document whose colours are palette tokens; see `applyFigurePalette`. */
  svg: z.string(),
  alt: z.string(),
  caption: z.string().optional(),
});

const staticFigureSchema = baseFigureSchema.extend({ kind: z.literal('static') });

const sliderSchema = z.object({
  /** The variable name in expressions. */
  name: z.string(),
  label: z.string(),
  min: z.number(),
  max: z.number(),
  step: z.number().positive(),
  initialValue: z.number(),
  unit: z.string(),
});

/** `svg` is the constant background; `overlayTemplate` holds what depends on the sliders. */
const interactiveFigureSchema = baseFigureSchema.extend({
  kind: z.literal('interactive'),
  sliders: z.array(sliderSchema).min(1).max(3),
  overlayTemplate: z.string(),
  readouts: z.array(z.object({ label: z.string(), template: z.string() })),
});

export const figureSchema = z.discriminatedUnion('kind', [
  staticFigureSchema,
  interactiveFigureSchema,
]);

export type Figure = z.infer<typeof figureSchema>;
export type StaticFigure = z.infer<typeof staticFigureSchema>;
export type InteractiveFigure = z.infer<typeof interactiveFigureSchema>;
export type FigureSlider = z.infer<typeof sliderSchema>;
