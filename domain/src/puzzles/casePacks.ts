import { z } from 'zod';

import { questionSchema } from './questionSchema';
import { idSchema, type PackDescriptor } from '../content';

/** The side of a case's square picture, in the units of clue positions. */
export const CASE_PICTURE_SIZE = 360;
/** A clue is found within this distance of its position. */
export const CLUE_RADIUS = 36;

const clueSchema = z.object({ name: z.string(), text: z.string(), x: z.number(), y: z.number() });

const caseSummarySchema = z.object({ id: idSchema, title: z.string() });

const caseSchema = z.object({
  id: idSchema,
  title: z.string(),
  brief: z.string(),
  alt: z.string(),
  imageUri: z.string(),
  clues: z.array(clueSchema),
  verdict: questionSchema,
  /** A follow-up that is answered with the clue whose name is `clue`. */
  proof: z.object({ prompt: z.string(), clue: z.string(), hint: z.string() }),
  explanation: z.string(),
  lessonId: idSchema,
});

export type Clue = z.infer<typeof clueSchema>;
export type CaseSummary = z.infer<typeof caseSummarySchema>;
export type DetectiveCase = z.infer<typeof caseSchema>;

export const CASE_INDEX_PACK: PackDescriptor<{ cases: CaseSummary[] }> = {
  id: 'scene-cases',
  schema: z.object({ cases: z.array(caseSummarySchema) }),
};

export function describeCasePack(caseId: string): PackDescriptor<DetectiveCase> {
  return { id: `scene-case-${caseId}`, schema: caseSchema };
}
