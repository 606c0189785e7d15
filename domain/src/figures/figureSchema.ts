import { z } from 'zod';

import type { SvgNode } from './svgElement';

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
  /** The names of the values 0, 1, 2… of a slider that steps through stages. */
  valueLabels: z.array(z.string()).optional(),
});

const svgNodeSchema: z.ZodType<SvgNode> = z.union([
  z.string(),
  z.object({
    name: z.string(),
    attributes: z.record(z.string(), z.string()),
    children: z.array(z.lazy(() => svgNodeSchema)),
  }),
]);

/** `svg` is the constant background; `overlayTemplate` holds what depends on the sliders. */
const interactiveFigureSchema = baseFigureSchema.extend({
  kind: z.literal('interactive'),
  sliders: z.array(sliderSchema).min(1).max(3),
  /** Evaluated in order, so each may use the sliders and the variables before it. */
  variables: z.array(z.object({ name: z.string(), expression: z.string() })),
  /** In drawing order. A string is finished markup; an element is input to `expandTemplate`. */
  overlayTemplate: z.array(svgNodeSchema),
  /** Markup by id of the icons, gradients and clip paths that the overlay may refer to. */
  definitions: z.record(z.string(), z.string()),
  overlayIdPrefix: z.string(),
  /** Advance widths in em, by font name and character, with which the overlay wraps its text. */
  characterWidths: z.record(z.string(), z.record(z.string(), z.number())),
  readouts: z.array(z.object({ label: z.string(), template: z.string() })),
});

export const figureModelSchema = interactiveFigureSchema.pick({
  sliders: true,
  variables: true,
  readouts: true,
});

export const figureSchema = z.discriminatedUnion('kind', [
  staticFigureSchema,
  interactiveFigureSchema,
]);

export type Figure = z.infer<typeof figureSchema>;
export type InteractiveFigure = z.infer<typeof interactiveFigureSchema>;
export type FigureSlider = z.infer<typeof sliderSchema>;
export type FigureModel = z.infer<typeof figureModelSchema>;
