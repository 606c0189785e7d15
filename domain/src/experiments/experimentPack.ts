import { z } from 'zod';

import type { PackDescriptor } from '../content';
import { figureModelSchema } from '../figures/figureSchema';
import { questionSchema } from '../puzzles/questionSchema';

/** The side of the square in which simulations and overlays draw. */
export const EXPERIMENT_VIEW_SIZE = 360;

/** Each is the id of a world and of its simulation. */
export const EXPERIMENT_IDS = [
  'galileo-ramp',
  'eratosthenes-shadows',
  'newton-prism',
  'double-slit',
  'mendel-peas',
  'gold-foil',
] as const;

/** The first slider is the independent variable, and `readouts` are the results table's columns. */
const experimentSchema = figureModelSchema.extend({
  id: z.enum(EXPERIMENT_IDS),
  alt: z.string(),
  /** Static apparatus and labels, shown over the simulation. */
  overlaySvg: z.string(),
  prediction: questionSchema,
  method: z.string(),
  action: z.string(),
  conclusion: questionSchema,
  explanation: z.string(),
});

export type Experiment = z.infer<typeof experimentSchema>;

export function describeExperimentPack(worldId: string): PackDescriptor<Experiment> {
  return { id: `scene-experiment-${worldId}`, schema: experimentSchema };
}
