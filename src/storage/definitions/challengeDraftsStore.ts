import { z } from 'zod';

import { CELL_MARKS } from '../../utils/puzzles/cellMarks';
import type { StoreDefinition } from '../storeFormat';

const caseDraftSchema = z.object({
  step: z.enum(['Examine', 'Decide', 'Prove']),
  /** The most recently found clue is first. */
  clueNames: z.array(z.string()),
});

const challengeDraftsSchema = z.object({
  marksByPuzzleId: z.record(z.string(), z.array(z.enum(CELL_MARKS))),
  draftByCaseId: z.record(z.string(), caseDraftSchema.optional()),
});

export type CaseDraft = z.infer<typeof caseDraftSchema>;

/** The learner's puzzle boards and unfinished cases. They stay on this device. */
export const CHALLENGE_DRAFTS_STORE: StoreDefinition<z.infer<typeof challengeDraftsSchema>> = {
  key: 'tawny.challengeDrafts',
  schema: challengeDraftsSchema,
  initialState: { marksByPuzzleId: {}, draftByCaseId: {} },
  migrations: [],
};
