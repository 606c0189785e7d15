import { idSchema } from '@tawny/domain/content';
import { getDistance } from '@tawny/domain/figures';
import { CASE_PICTURE_SIZE, type Clue, CLUE_RADIUS } from '@tawny/domain/puzzles';
import { z } from 'zod';

import {
  limitCharacters,
  limitWords,
  numberSchema,
  proseSchema,
} from '../../sources/sourceSchemas';
import { pictureSchema } from '../artwork/pictureSchema';
import { questionSourceSchema } from '../questionSource';
import { requireUnique } from '../requireUnique';

const MIN_CLUE_DISTANCE = 1.5 * CLUE_RADIUS;

const coordinateSchema = numberSchema.pipe(z.number().min(0).max(CASE_PICTURE_SIZE));

const clueSchema = z.strictObject({
  name: limitCharacters(20),
  x: coordinateSchema,
  y: coordinateSchema,
  text: limitWords(30),
});

function checkClueSpacing(clues: Clue[], context: z.RefinementCtx): void {
  clues.forEach((clue, index) => {
    const neighbor = clues
      .slice(0, index)
      .find((other) => getDistance(clue, other) < MIN_CLUE_DISTANCE);
    if (neighbor) {
      context.addIssue({
        code: 'custom',
        path: [index],
        message: `expected a distance of at least ${MIN_CLUE_DISTANCE} from "${neighbor.name}"`,
      });
    }
  });
}

export const caseSourceSchema = z
  .strictObject({
    title: limitCharacters(28),
    order: numberSchema,
    lesson: idSchema,
    brief: limitWords(40),
    alt: limitWords(40),
    picture: pictureSchema,
    clues: z
      .array(clueSchema)
      .min(3)
      .superRefine(requireUnique('name'))
      .superRefine(checkClueSpacing),
    verdict: questionSourceSchema,
    proof: z.strictObject({ prompt: limitWords(30), clue: proseSchema, hint: limitWords(25) }),
    explanation: limitWords(70),
  })
  .refine(({ clues, proof }) => clues.some(({ name }) => name === proof.clue), {
    path: ['proof', 'clue'],
    error: 'expected the name of one of the clues',
  });
