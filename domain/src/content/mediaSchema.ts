import { z } from 'zod';

import { idSchema } from './idSchema';
import { figureSchema } from '../figures/figureSchema';

export const formulaSchema = z.object({
  /** SVG markup drawn in `currentColor`. It refers to the pack's glyphs with `<use href="#id">`. */
  body: z.string(),
  viewBox: z.string(),
  widthEm: z.number().positive(),
  heightEm: z.number().positive(),
  glyphIds: z.array(z.string()),
  /** The formula as it is read aloud. */
  alt: z.string(),
  symbols: z.array(z.object({ symbol: z.string(), meaning: z.string() })),
});

const baseAudioClipSchema = z.object({
  label: z.string(),
  /** The text alternative for a learner who cannot listen. */
  alt: z.string(),
});

const audioClipSchema = z.discriminatedUnion('kind', [
  baseAudioClipSchema.extend({ kind: z.literal('sound'), packId: idSchema, clipId: z.string() }),
  baseAudioClipSchema.extend({
    kind: z.literal('speech'),
    text: z.string(),
    /** A BCP 47 tag that selects the device's voice. */
    language: z.string(),
  }),
]);

/** Everything that one step's `mediaRef` resolves to. */
export const stepMediaSchema = z.object({
  figure: figureSchema.optional(),
  formula: formulaSchema.optional(),
  audioClips: z.array(audioClipSchema).optional(),
});

export type Formula = z.infer<typeof formulaSchema>;
export type AudioClip = z.infer<typeof audioClipSchema>;
export type StepMedia = z.infer<typeof stepMediaSchema>;
